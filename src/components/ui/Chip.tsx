import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { makeStyles, pressedLook, radius, space, target, useTheme } from '@/theme';

import { Choosable } from './Choosable';
import { Labelled } from './Field';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What a screen reader says, where the label is a short form. */
  name?: string;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: LucideIcon;
  onPress(): void;
}

export function Chip({
  label,
  name,
  role = 'button',
  selected = false,
  icon: Icon,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Choosable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && pressedLook]}
    >
      {Icon && <Icon color={colors[tone]} size={18} style={styles.icon} />}
      <Text tone={tone} style={styles.label}>
        {label}
      </Text>
    </Choosable>
  );
}

/** Lays chips or small buttons in a row that wraps. */
export function Wrap({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.wrap, style]} {...rest} />;
}

interface ChoiceProps<T> {
  label: string;
  hint?: string;
  options: readonly { value: T; label: string; name?: string }[];
  value: T;
  onChange(value: T): void;
}

/** One of a few, as labelled radio chips. */
export function Choice<T>({ label, hint, options, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <Labelled label={label} hint={hint}>
      <Wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            name={option.name}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Wrap>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: target.parent,
    minWidth: target.parent,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: edge,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
