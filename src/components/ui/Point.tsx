import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import { Text } from './Text';

/** One point of a list: an icon beside a sentence. */
export function Point({ icon: Icon, children }: { icon: LucideIcon; children: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.point}>
      <Icon color={colors.primary} size={22} style={styles.icon} />
      <Text style={styles.words}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: 12 },
  icon: { flexShrink: 0 },
  words: { flex: 1, minWidth: 0 },
});
