import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TileFace, type TileFaceProps } from '@/components/talk/TileFace';
import { pressedLook } from '@/theme';

interface Props extends TileFaceProps {
  name: string;
  disabled?: boolean;
  onPress(): void;
}

/** A tile that a parent can tap. */
export function TileButton({ name, disabled, onPress, ...face }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [pressed && pressedLook, disabled && styles.disabled]}
    >
      <TileFace {...face} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.35 } });
