import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Choosable } from '@/components/ui/Choosable';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import { makeStyles, pressedLook, radius, useTheme } from '@/theme';

const INSET = 12;
const CAPTION = 30;

interface Props {
  /** Null stands for no picture. */
  path: string | null;
  name: string;
  size: number;
  /** Shows the name beneath the picture. */
  captioned?: boolean;
  selected: boolean;
  onPick(path: string | null): void;
}

/** Its name is "Picture: <name>". */
export const PictureOption = memo(function PictureOption({
  path,
  name,
  size,
  captioned,
  selected,
  onPick,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Choosable
      role="radio"
      aria-label={`Picture: ${name}`}
      aria-checked={selected}
      onPress={() => onPick(path)}
      style={({ pressed }) => [
        styles.option,
        { width: size, height: captioned ? size + INSET : size },
        selected && styles.selected,
        pressed && pressedLook,
      ]}
    >
      {path ? (
        <Picture path={path} size={size - (captioned ? CAPTION : INSET)} />
      ) : (
        <ImageOff color={colors.quiet} size={24} />
      )}
      {(captioned || !path) && (
        <FittedLabel width={size - INSET} height={CAPTION} size={12}>
          {name}
        </FittedLabel>
      )}
      {selected && (
        <View style={styles.tick}>
          <Check color={colors.onPrimary} size={14} strokeWidth={3} />
        </View>
      )}
    </Choosable>
  );
});

const useStyles = makeStyles(({ colors, edge }) => ({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: edge,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 3, borderColor: colors.primary },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 1,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.primary,
  },
}));
