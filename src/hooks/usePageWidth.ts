import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxWidth, space } from '@/theme';

/** The width of a parent screen's column of cards, known before the first layout. */
export function usePageWidth(widest: number = maxWidth.page): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(widest, width - left - right) - 2 * space.md;
}
