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

/** On a phone held sideways, the picture is larger with its label beside it than beneath. */
const isFlat = ({ width, height }: Size): boolean => width > height * 2;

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
      flexDirection: isFlat(size) ? 'row' : 'column',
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
  const fontSize = Math.max(12, Math.min(32, width / 4.4, height / (isFlat(size) ? 3.4 : 5.5)));
  // The label gives way to the picture, which is what a child who cannot read goes by.
  const oneLine = Math.min(height * 0.4, Math.max(20, fontSize * fontScale * 1.3));
  const side = !tile.imagePath ? 0 : isFlat(size) ? height : Math.min(width, height - oneLine);
  const labelBox = isFlat(size)
    ? { width: Math.min(width - side, side ? side * 1.7 : width), height }
    : { width, height: height - side };
  const picture = tile.imagePath && (
    <Picture path={tile.imagePath} size={Math.floor(side * 0.94)} />
  );

  return (
    <>
      {picture && needsPlate ? (
        <View style={[styles.plate, { backgroundColor: colors.card }]}>{picture}</View>
      ) : (
        picture
      )}
      <FittedLabel {...labelBox} size={picture ? fontSize : fontSize * 1.5} color={text}>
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
