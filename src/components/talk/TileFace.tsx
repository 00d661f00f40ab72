import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import type { Size } from '@/services/talk/grid';
import { tileColors } from '@/services/talk/tileColors';
import { radius, useTheme } from '@/theme';
import type { Tile } from '@/types/talk';

export interface TileFaceProps extends Size {
  tile: Pick<Tile, 'label' | 'imagePath' | 'color'> & Partial<Pick<Tile, 'linkBoardId'>>;
}

const edgeOf = ({ width, height }: Size): number => (Math.min(width, height) < 72 ? 2 : 3);

export function tileCorner({ width, height }: Size): number {
  return Math.min(radius.lg, Math.min(width, height) / 5);
}

/** The box of a tile, for a view that holds `TileContent`. */
export function tileBox(color: string, size: Size, highContrast: boolean): StyleProp<ViewStyle> {
  const { fill, border } = tileColors(color, highContrast);
  return [
    styles.box,
    {
      width: size.width,
      height: size.height,
      backgroundColor: fill,
      borderColor: border,
      borderWidth: edgeOf(size),
      borderRadius: tileCorner(size),
    },
  ];
}

export function TileContent({ tile, ...size }: TileFaceProps): ReactNode {
  const { highContrast, fontScale, colors } = useTheme();
  const { text, border, needsPlate } = tileColors(tile.color, highContrast);
  const inset = 2 * edgeOf(size) + 4;
  const width = size.width - inset;
  const height = size.height - inset;
  const fontSize = Math.max(12, Math.min(32, width / 4.4, height / 5.5));
  // The label gives way to the picture, which is what a child who cannot read goes by.
  const labelRoom = Math.max(
    Math.min(height * 0.4, Math.max(22, fontSize * fontScale * 1.3)),
    height - width,
  );
  const picture = tile.imagePath && (
    <Picture path={tile.imagePath} size={Math.floor((height - labelRoom) * 0.94)} />
  );

  return (
    <>
      {picture && needsPlate ? (
        <View style={[styles.plate, { backgroundColor: colors.card }]}>{picture}</View>
      ) : (
        picture
      )}
      <FittedLabel
        width={width}
        height={picture ? labelRoom : height}
        size={picture ? fontSize : fontSize * 1.5}
        color={text}
      >
        {tile.label}
      </FittedLabel>
      {!!tile.linkBoardId && (
        <View style={[styles.link, { backgroundColor: border }]}>
          <FolderOpen color={colors.card} size={Math.max(10, Math.min(24, width / 5))} />
        </View>
      )}
    </>
  );
}

/** A tile as it looks, with no behaviour: for previews and the editors. */
export function TileFace(props: TileFaceProps): ReactNode {
  const { highContrast } = useTheme();
  return (
    <View style={tileBox(props.tile.color, props, highContrast)}>
      <TileContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', gap: 2, overflow: 'hidden' },
  plate: { borderRadius: radius.sm },
  link: { position: 'absolute', top: 0, right: 0, padding: 3, borderBottomLeftRadius: radius.sm },
});
