import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxWidth, space } from '@/theme';

/** The width of a parent screen's column of cards, known before the first layout. */
export function usePageWidth(): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.min(maxWidth.page, width - left - right) - 2 * space.md;
}
