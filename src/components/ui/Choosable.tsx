import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

type Props = Omit<PressableProps, 'onPress'> & { onPress(): void };

/** A `Pressable` that may be a radio, a checkbox or a switch, which the space bar must work. */
export function Choosable({ onPress, ...rest }: Props): ReactNode {
  const keyboard = {
    onKeyDown(event: { key?: string; repeat?: boolean; preventDefault(): void }) {
      // A button answers the space bar by itself.
      if (event.key !== ' ' || rest.role === 'button' || rest.disabled) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return <Pressable onPress={() => onPress()} {...keyboard} {...rest} />;
}
