import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space, target, useTheme } from '@/theme';

/** Takes the place of an Add button, at the same height, so that nothing shifts. */
export function AddedMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.mark}>
      <CircleCheck color={colors.done} size={20} />
      <Text bold tone="done">
        Added
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { minHeight: target.parent, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
