import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fitLabel } from '@/services/talk/labelFit';
import { useTheme } from '@/theme';
import { fontStyle } from '@/theme/fonts';

const LINE_HEIGHT = 1.2;

interface Props {
  children: string;
  width: number;
  /** The most height that the label may take from the picture above it. */
  height: number;
  /** Its size at a font scale of 1, given the room. */
  size: number;
  color?: string;
}

/** A label in a box that never grows: it shrinks, and is then cut after two lines. */
export function FittedLabel({ children, width, height, size, color }: Props): ReactNode {
  const theme = useTheme();
  const fit = fitLabel(children, width, Math.min(size * theme.fontScale, height / LINE_HEIGHT));
  const fontSize = Math.min(fit.fontSize, Math.floor(height / fit.lines / LINE_HEIGHT));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={fit.lines}
      style={[
        styles.label,
        fontStyle(theme.fontFamily, 'bold'),
        { width, fontSize, lineHeight: fontSize * LINE_HEIGHT, color: color ?? theme.colors.text },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'center', flexShrink: 0 } });
