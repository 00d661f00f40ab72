import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBurrowState } from '@/hooks/useBurrow';
import { makeStyles, maxWidth, radius, space, target } from '@/theme';

import { PictureToast } from './PictureToast';
import { Text } from './Text';

const LEAST_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

/** Shows whatever the store's `tell` last said, above a screen's footer. Taps pass through it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useBurrowState((state) => state.toast);
  const hideToast = useBurrowState((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, LEAST_MS + toast.text.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  if (toast.picture) return <PictureToast text={toast.text} picture={toast.picture} />;
  return (
    <View style={[styles.place, { bottom: bottom + target.parent + space.lg }]}>
      <View style={styles.toast}>
        <Text role="alert" tone="onPrimary">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: maxWidth.page - 2 * space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
}));
