import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { KidPress } from '@/components/kid/KidPress';
import type { Grid, Size } from '@/services/talk/grid';
import { useTheme } from '@/theme';
import type { TouchAids } from '@/types/family';
import type { Tile } from '@/types/talk';

import { tileBox, TileContent, tileCorner } from './TileFace';

interface SlotProps extends Size {
  tile: Tile | undefined;
  left: number;
  top: number;
  aids: TouchAids;
  onChoose(tile: Tile): void;
}

const TileSlot = memo(function TileSlot({
  tile,
  left,
  top,
  aids,
  onChoose,
  ...size
}: SlotProps): ReactNode {
  const { colors, highContrast } = useTheme();
  const look = tile
    ? tileBox(tile.color, size, highContrast)
    : { ...size, borderRadius: tileCorner(size), backgroundColor: colors.gap };
  return (
    <KidPress
      label={tile?.label ?? null}
      identity={tile?.id}
      accessibilityHint={tile?.linkBoardId ? 'Opens another board' : undefined}
      aids={aids}
      onPress={() => tile && onChoose(tile)}
      style={[look, { position: 'absolute', left, top }]}
    >
      {tile && <TileContent tile={tile} {...size} />}
    </KidPress>
  );
});

interface Props {
  tiles: readonly Tile[];
  columns: number;
  grid: Grid;
  page: number;
  aids: TouchAids;
  onChoose(tile: Tile): void;
}

/**
 * One page of a board. Slots are keyed by place and not by tile, so that a thumb resting on one
 * keeps its view through a change of board: Android sends all other fingers to that view.
 */
export const TileGrid = memo(function TileGrid({
  tiles,
  columns,
  grid,
  page,
  aids,
  onChoose,
}: Props): ReactNode {
  const { tile: size, gap, rowsPerPage } = grid;
  const slots = columns * rowsPerPage;
  const byPosition = new Map(tiles.map((tile) => [tile.position, tile]));
  return (
    <View style={{ height: rowsPerPage * (size.height + gap) - gap }}>
      {Array.from({ length: slots }, (_, slot) => (
        <TileSlot
          key={slot}
          tile={byPosition.get(page * slots + slot)}
          left={(slot % columns) * (size.width + gap)}
          top={Math.floor(slot / columns) * (size.height + gap)}
          aids={aids}
          onChoose={onChoose}
          {...size}
        />
      ))}
    </View>
  );
});
