import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { makeStyles, radius, space } from '@/theme';

interface Props {
  label: string;
  amount: string;
  /** What a screen reader says. */
  name: string;
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function AmountBar({ label, amount, name, fraction, color }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={name} style={styles.bar}>
      <View style={styles.words}>
        <Text size="small" style={styles.label}>
          {label}
        </Text>
        <Text size="small" bold>
          {amount}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.gap },
}));
