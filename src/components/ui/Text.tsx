import { Children, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps } from 'react-native';

import { useTheme, type TextSize } from '@/theme';

/** How far the app's size setting and the system's may enlarge text between them. */
const LARGEST_SCALE = 1.8;
/** An alert that changes faster than this is a countdown, and is announced only once. */
const TICK_MS = 1500;

export type Tone = 'text' | 'quiet' | 'primary' | 'onPrimary' | 'done' | 'danger';

interface Props extends TextProps {
  size?: TextSize;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

/** Neither phone honours `aria-live` on text, so this tells the screen reader itself. */
export function LiveText(props: TextProps): ReactNode {
  const words = Children.toArray(props.children)
    .filter((part) => typeof part !== 'object')
    .join('')
    .trim();
  // An alert or a status is news as it appears. Anything else is news when it changes.
  const isAlert = props.role === 'alert';
  const last = useRef({ words: isAlert || props.role === 'status' ? '' : words, at: 0 });
  useEffect(() => {
    if (words === last.current.words) return;
    const isCountingDown = isAlert && Math.abs(Date.now() - last.current.at) < TICK_MS;
    if (words && !isCountingDown) AccessibilityInfo.announceForAccessibility(words);
    last.current = { words, at: words ? Date.now() : 0 };
  }, [words, isAlert]);
  return <NativeText {...props} />;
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
  const Base = rest['aria-live'] && rest['aria-live'] !== 'off' ? LiveText : NativeText;
  return (
    <Base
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
