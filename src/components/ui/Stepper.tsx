import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button } from './Button';
import { Labelled } from './Field';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  onChange(value: number): void;
}

/** Its buttons are named "<label>: less" and "<label>: more". */
export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: Props): ReactNode {
  // Rounded, so that steps of 0.1 do not drift.
  const change = (by: number): void =>
    onChange(Math.min(max, Math.max(min, Math.round((value + by) * 100) / 100)));
  return (
    <Labelled label={label} hint={hint}>
      <View style={styles.stepper}>
        <Button
          label={`${label}: less`}
          kind="secondary"
          icon={Minus}
          iconOnly
          disabled={value <= min}
          onPress={() => change(-step)}
        />
        <Text aria-live="polite" size="large" centered style={styles.value}>
          {format(value)}
        </Text>
        <Button
          label={`${label}: more`}
          kind="secondary"
          icon={Plus}
          iconOnly
          disabled={value >= max}
          onPress={() => change(step)}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
