import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KidButton } from '@/components/kid/KidButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

interface Props {
  done: number;
  total: number;
  onUndo(): void;
}

export function DayProgress({ done, total, onUndo }: Props): ReactNode {
  const count = `${done} of ${total}`;
  return (
    <>
      <View style={styles.progress}>
        <Text aria-hidden size="small" bold centered numberOfLines={1} allowFontScaling={false}>
          {count}
        </Text>
        <ProgressBar label={`${count} done`} fraction={done / total} tone="done" />
      </View>
      <KidButton label="Undo" icon={Undo} disabled={done === 0} onPress={onUndo} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: space.xs },
});
