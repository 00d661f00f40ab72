import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space, target, useTheme } from '@/theme';

import { Text } from './Text';

/** Progress of unknown length. It is as tall as the button whose place it may take. */
export function Waiting({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text role="status" aria-live="polite" tone="quiet" style={styles.label}>{`${label}…`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: target.parent,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
