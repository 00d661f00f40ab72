import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, pressedLook, radius, space, target, useTheme } from '@/theme';

import { Text, type Tone } from './Text';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

const TONES: Record<Kind, Tone> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  plain: 'primary',
};

interface Props {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: LucideIcon;
  /** Shows the icon alone. The label still names the button. */
  iconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  iconOnly,
  disabled,
  busy,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[TONES[kind]];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        iconOnly && styles.iconOnly,
        disabled && styles.disabled,
        pressed && pressedLook,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon color={color} size={iconOnly ? 24 : 20} />
      )}
      {!iconOnly && (
        <Text bold centered tone={TONES[kind]} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, edge, highContrast }) => ({
  button: {
    minHeight: target.parent,
    minWidth: target.parent,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: edge,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.tint,
    borderColor: highContrast ? colors.outline : colors.tint,
  },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  plain: {},
  iconOnly: { paddingHorizontal: 0 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
