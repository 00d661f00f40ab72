import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKidArea } from '@/hooks/useKidArea';
import { makeStyles, maxWidth, radius, space } from '@/theme';

import { FittedLabel } from './FittedLabel';
import { Picture } from './Picture';

/** News for a child who may not read. It lies in the top row, so no word or corner is hidden. */
export function PictureToast({ text, picture }: { text: string; picture: string }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width: row, button, gutter } = useKidArea();
  const width = Math.min(maxWidth.dialog, row - 2 * (button + space.sm));
  const inner = button - 3 * space.xs;
  return (
    <View
      accessible
      role="alert"
      style={[styles.toast, { top: top + gutter, width, height: button }]}
    >
      <Picture path={picture} size={inner} />
      <FittedLabel width={width - inner - space.md} height={inner} size={20}>
        {text}
      </FittedLabel>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.noticeTint,
    pointerEvents: 'none',
  },
}));
