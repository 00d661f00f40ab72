import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme, type TextSize } from '@/theme';

/** How far the app's size setting and the system's may enlarge text between them. */
const LARGEST_SCALE = 1.8;

export type Tone = 'text' | 'quiet' | 'primary' | 'onPrimary' | 'done' | 'danger';

interface Props extends TextProps {
  size?: TextSize;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  bold,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE / theme.fontScale}
      style={[
        theme.text(size, bold ? 'bold' : 'regular'),
        { color: theme.colors[tone] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
