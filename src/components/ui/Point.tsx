import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, useTheme } from '@/theme';

import { Text } from './Text';

const ICON = 22;

/** One point of a list: an icon beside a sentence. */
export function Point({ icon: Icon, children }: { icon: LucideIcon; children: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.point}>
      <Icon color={colors.primary} size={ICON} style={styles.icon} />
      <Text style={styles.words}>{children}</Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  point: { flexDirection: 'row', gap: 12 },
  icon: { flexShrink: 0, marginTop: Math.max(0, theme.text('body').lineHeight - ICON) / 2 },
  words: { flex: 1, minWidth: 0 },
}));
