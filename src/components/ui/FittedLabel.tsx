import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fitLabel, LINE_HEIGHT } from '@/services/talk/labelFit';
import { useTheme } from '@/theme';
import { fontStyle } from '@/theme/fonts';

import { LiveText } from './Text';

interface Props {
  children: string;
  width: number;
  /** The most height that the label may take from the picture above it. */
  height: number;
  /** Its size at a font scale of 1, given the room. */
  size: number;
  color?: string;
  align?: 'center' | 'left';
  /** A screen reader says a status when it changes, and an alert as it appears too. */
  live?: 'status' | 'alert';
}

/** A label in a box that never grows: it shrinks, and is then cut after two lines. */
export function FittedLabel({
  children,
  width,
  height,
  size,
  color,
  align = 'center',
  live,
}: Props): ReactNode {
  const theme = useTheme();
  const { fontSize, lines } = fitLabel(children, { width, height }, size * theme.fontScale);
  const Base = live ? LiveText : Text;
  return (
    <Base
      role={live}
      aria-live={live && 'polite'}
      allowFontScaling={false}
      numberOfLines={lines}
      style={[
        styles.label,
        fontStyle(theme.fontFamily, 'bold'),
        {
          width,
          textAlign: align,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          color: color ?? theme.colors.text,
        },
      ]}
    >
      {children}
    </Base>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
