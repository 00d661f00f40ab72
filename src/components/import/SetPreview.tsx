import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tileCorner, TileFace } from '@/components/talk/TileFace';
import { Text } from '@/components/ui/Text';
import { usePageWidth } from '@/hooks/usePageWidth';
import type { FilledBoard } from '@/services/import/readBoards';
import { counted } from '@/services/text';
import { space, useTheme } from '@/theme';

const SMALLEST_CELL = 58;
const LARGEST_CELL = 124;
const TILE_HEIGHT = 84;
/** Few enough that the summary beneath is in sight on most phones. */
const MOST_ROWS = 2;

const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** The name of a set's first board, over as much of its top corner as fits. */
export function SetPreview({ board, tiles }: FilledBoard): ReactNode {
  const { colors } = useTheme();
  const room = usePageWidth() + space.xs;
  const columns = Math.min(board.columns, Math.floor(room / SMALLEST_CELL));
  const rows = Math.min(board.rows, MOST_ROWS);
  const size = { width: Math.min(LARGEST_CELL, room / columns) - space.xs, height: TILE_HEIGHT };
  const gap = { ...size, borderRadius: tileCorner(size), backgroundColor: colors.gap };
  const shown = new Map(tiles.filter(({ hidden }) => !hidden).map((tile) => [tile.position, tile]));

  return (
    <View style={styles.preview}>
      <Text role="heading" aria-level={2} size="large" bold style={styles.name}>
        {board.name}
      </Text>
      {upTo(rows).map((row) => (
        <View key={row} style={styles.row}>
          {upTo(columns).map((column) => {
            const tile = shown.get(row * board.columns + column);
            return tile ? (
              <TileFace key={column} tile={tile} {...size} />
            ) : (
              <View key={column} style={gap} />
            );
          })}
        </View>
      ))}
      {(columns < board.columns || rows < board.rows) && (
        <Text size="small" tone="quiet">
          {`Part of a board of ${counted(board.columns, 'column')} and ${counted(board.rows, 'row')}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.xs },
  name: { marginBottom: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
});
