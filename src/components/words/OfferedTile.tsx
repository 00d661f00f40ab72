import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choosable } from '@/components/ui/Choosable';
import type { OfferedWord } from '@/services/words/addMany';
import { makeStyles, pressedLook, radius, space, target, useTheme } from '@/theme';

import { TileButton } from './TileButton';

/** How far the tick stands out from the tile's corner. */
const OVERHANG = space.sm;

interface Props {
  word: OfferedWord;
  size: number;
  onChangePicture(): void;
  onToggle(): void;
}

export function OfferedTile({ word, size, onChangePicture, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, ticked } = word;
  return (
    <View style={styles.cell}>
      <TileButton
        name={`Change picture: ${label}`}
        tile={word}
        width={size - OVERHANG}
        height={size}
        disabled={!ticked}
        onPress={onChangePicture}
      />
      <Choosable
        role="checkbox"
        aria-label={label}
        aria-checked={ticked}
        onPress={onToggle}
        style={({ pressed }) => [styles.corner, pressed && pressedLook]}
      >
        <View style={[styles.box, ticked && styles.ticked]}>
          {ticked && <Check color={colors.onPrimary} size={18} strokeWidth={3} />}
        </View>
      </Choosable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { paddingTop: OVERHANG, paddingEnd: OVERHANG },
  corner: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: target.parent,
    height: target.parent,
    alignItems: 'flex-end',
  },
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.card, backgroundColor: colors.primary },
}));
