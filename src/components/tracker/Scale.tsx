import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choosable } from '@/components/ui/Choosable';
import { Text } from '@/components/ui/Text';
import { makeStyles, pressedLook, radius, space, target } from '@/theme';

/** Half the gap between two steps. It is part of each one's target, so five fit a small phone. */
const RIM = 2;

interface ScaleProps {
  label: string;
  /** The choice in words. */
  chosen: string | undefined;
  children: ReactNode;
  beneath?: ReactNode;
}

/** A labelled run of steps, of which the parent chooses one or none. */
export function Scale({ label, chosen, children, beneath }: ScaleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      <View style={styles.heading}>
        <Text bold>{label}</Text>
        <Text size="small" bold={!!chosen} tone={chosen ? 'primary' : 'quiet'}>
          {chosen ?? 'Not chosen'}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {children}
      </View>
      {beneath}
    </View>
  );
}

interface StepProps {
  name: string;
  role?: 'radio' | 'checkbox';
  /** How many steps share a row. */
  across: number;
  selected: boolean;
  disabled?: boolean;
  children: ReactNode;
  onPress(): void;
}

export function ScaleStep({
  name,
  role = 'radio',
  across,
  selected,
  disabled,
  children,
  onPress,
}: StepProps): ReactNode {
  const styles = useStyles();
  return (
    <Choosable
      role={role}
      aria-label={name}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.step,
        // Rounded down, or the last step of a row may wrap by a fraction of a point.
        { width: `${Math.floor(1000 / across - 0.5) / 10}%` },
        disabled && styles.disabled,
        pressed && pressedLook,
      ]}
    >
      <View style={[styles.face, selected && styles.selected]}>{children}</View>
    </Choosable>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  scale: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  steps: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -RIM },
  step: { padding: RIM },
  face: {
    minHeight: target.parent - 2 * RIM,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
