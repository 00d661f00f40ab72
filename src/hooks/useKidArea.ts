import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, target } from '@/theme';

export interface KidArea {
  /** The room inside a kid screen, clear of notches and its own padding. */
  width: number;
  height: number;
  sideways: boolean;
  tablet: boolean;
  /** The padding around the screen and the gap between its parts. */
  gutter: number;
  /** The side of a button. */
  button: number;
}

/** Known before the first layout, so that a kid screen is drawn once, in place. */
export function useKidArea(): KidArea {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tablet = Math.min(frame.width, frame.height) >= 600;
  const gutter = tablet ? space.md : space.sm;
  return {
    width: frame.width - insets.left - insets.right - 2 * gutter,
    height: frame.height - insets.top - insets.bottom - 2 * gutter,
    sideways: frame.width > frame.height,
    tablet,
    gutter,
    button: tablet ? target.roomy : frame.height >= 700 && frame.width >= 375 ? 64 : target.kid,
  };
}
