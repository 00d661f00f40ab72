import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChildPhoto } from '@/components/home/ChildPhoto';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { libraryPath } from '@/services/pictures/paths';
import { makeStyles, radius, space, useTheme } from '@/theme';

/** A small Kid Home with its lock ringed. */
export function LockTip(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tip}>
      <Text size="large" bold centered>
        Hold the small lock for 2 seconds
      </Text>
      <Text tone="quiet" centered>
        It is in the top corner of your child’s home screen. Then type your PIN to add words and
        steps.
      </Text>
      <View aria-hidden style={styles.phone}>
        <View style={styles.top}>
          <ChildPhoto path={null} size={40} />
          <View style={styles.ring}>
            <Lock color={colors.primary} size={22} />
          </View>
        </View>
        {(['talk', 'routine', 'calm'] as const).map((place) => (
          <View key={place} style={[styles.card, { backgroundColor: colors[place] }]}>
            <Picture path={libraryPath(`home-${place}`)} size={44} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tip: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  phone: {
    width: 180,
    gap: space.sm,
    padding: 12,
    borderRadius: radius.xl,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ring: {
    padding: space.sm,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  card: { alignItems: 'center', padding: space.sm, borderRadius: radius.md },
}));
