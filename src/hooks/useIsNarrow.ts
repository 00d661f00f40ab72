import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';

/** Whether the window is too narrow for text that needs `width` at the usual size. */
export function useIsNarrow(width: number): boolean {
  const window = useWindowDimensions();
  return window.width < width * useTheme().fontScale * window.fontScale;
}
