import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { tileCorner, TileFace } from '@/components/talk/TileFace';
import { describePlace } from '@/services/boards/slots';
import type { Size } from '@/services/talk/grid';
import { makeStyles, pressedLook, radius, useTheme } from '@/theme';
import type { Tile } from '@/types/talk';

/** How far the ring round a marked tile reaches beyond it. */
export const RING = 6;
/** A grey that no kind of word has. */
const HIDDEN_FILL = '#D4D4D8';

interface Props extends Size {
  position: number;
  tile: Tile | undefined;
  columns: number;
  readOnly: boolean;
  marked: boolean;
  onOpen(position: number, tile: Tile | undefined): void;
}

/** One slot of the editor's grid: a tile to change or drag, or a gap to fill. */
export const SlotCell = memo(function SlotCell({
  position,
  tile,
  columns,
  readOnly,
  marked,
  onOpen,
  ...size
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const place = describePlace(position, columns);
  const borderRadius = tileCorner(size);
  const gap = [styles.gap, size, { borderRadius }];
  if (!tile && readOnly) return <View style={gap} />;

  const Badge = readOnly ? Lock : tile?.audioPath ? Mic : null;
  const name = [tile?.label, tile?.hidden && 'hidden', readOnly && 'read-only'].filter(Boolean);
  return (
    <Sortable.Handle mode={tile && !readOnly ? 'draggable' : 'non-draggable'}>
      <Pressable
        role="button"
        aria-label={tile ? name.join(', ') : `Gap in ${place}`}
        accessibilityHint={tile ? `In ${place}` : 'Adds a tile here'}
        accessibilityState={{ selected: marked }}
        onPress={() => onOpen(position, tile)}
        style={({ pressed }) => [tile ? size : [gap, styles.open], pressed && pressedLook]}
      >
        {marked && <View style={[styles.ring, { borderRadius: borderRadius + RING }]} />}
        {tile ? (
          <View style={styles.face}>
            <TileFace tile={tile.hidden ? { ...tile, color: HIDDEN_FILL } : tile} {...size} />
          </View>
        ) : (
          <Plus color={colors.quiet} size={20} />
        )}
        {(tile?.hidden || Badge) && (
          <View style={styles.badge}>
            {tile?.hidden && <EyeOff color={colors.card} size={14} />}
            {Badge && <Badge color={colors.card} size={14} />}
          </View>
        )}
      </Pressable>
    </Sortable.Handle>
  );
});

const useStyles = makeStyles(({ colors, edge }) => ({
  gap: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.gap },
  // A mouse would otherwise pick up the picture in place of the tile.
  face: { pointerEvents: 'none' },
  open: { borderWidth: edge, borderStyle: 'dashed', borderColor: colors.outline },
  ring: { position: 'absolute', inset: -RING, borderWidth: 4, borderColor: colors.primary },
  badge: {
    position: 'absolute',
    top: -2,
    left: -2,
    flexDirection: 'row',
    gap: 4,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
