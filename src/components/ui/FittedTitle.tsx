import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { fitLabel, LINE_HEIGHT } from '@/services/talk/labelFit';
import { maxWidth, space, target, useTheme } from '@/theme';

import { Text } from './Text';

interface Props {
  children: string;
  /** How many buttons share the header with it. */
  buttons: number;
}

/** A screen's title that shrinks to show every word whole, so the header never grows. */
export function FittedTitle({ children, buttons }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const wanted = useTheme().text('title').fontSize * fontScale;
  const taken = 2 * space.sm + buttons * (target.parent + space.xs);
  const room = { width: Math.min(width, maxWidth.page) - taken, height: target.parent };
  const { fontSize, lines } = fitLabel(children, room, wanted);
  return (
    <Text
      role="heading"
      bold
      allowFontScaling={false}
      numberOfLines={lines}
      style={{ flex: 1, minWidth: 0, fontSize, lineHeight: fontSize * LINE_HEIGHT }}
    >
      {children}
    </Text>
  );
}
