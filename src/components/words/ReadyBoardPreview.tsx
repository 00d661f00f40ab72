import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { tileCorner } from '@/components/talk/TileFace';
import { Wrap } from '@/components/ui/Chip';
import { useBurrow } from '@/hooks/useBurrow';
import { usePageWidth } from '@/hooks/usePageWidth';
import { readyTiles } from '@/services/words/addReadyBoard';
import type { ReadyBoard } from '@/services/words/readyBoards';
import { space, useTheme } from '@/theme';

import { TileButton } from './TileButton';

const LEAST_HEIGHT = 66;

/** A ready-made board with every word in its place. A tap speaks the word. */
export function ReadyBoardPreview({ ready }: { ready: ReadyBoard }): ReactNode {
  const { voice } = useBurrow();
  const { colors } = useTheme();
  const tiles = useMemo(() => readyTiles(ready), [ready]);
  const room = usePageWidth();
  const gap = room / ready.columns < 80 ? space.xs : space.sm;
  const width = Math.floor((room + gap) / ready.columns - gap);
  const size = { width, height: Math.max(width, LEAST_HEIGHT) };

  return (
    <Wrap style={{ gap, justifyContent: 'center' }}>
      {Array.from({ length: ready.columns * ready.rows }, (_, slot) => {
        const tile = tiles.find(({ position }) => position === slot);
        return tile ? (
          <TileButton
            key={slot}
            name={tile.label}
            tile={tile}
            onPress={() => voice.say(tile)}
            {...size}
          />
        ) : (
          <View
            key={slot}
            style={{ ...size, borderRadius: tileCorner(size), backgroundColor: colors.gap }}
          />
        );
      })}
    </Wrap>
  );
}
