import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useReadyBoard } from '@/hooks/useReadyBoard';
import type { ReadyBoard } from '@/services/words/readyBoards';
import { space } from '@/theme';

import { AddedMark } from './AddedMark';

/** Adds a ready-made board or, once the family has it, opens their copy. */
export function ReadyBoardAction({ ready }: { ready: ReadyBoard }): ReactNode {
  const navigation = useNavigation();
  const { added, add } = useReadyBoard(ready);
  if (!added) return <Button label="Add this board" icon={Plus} onPress={add} />;
  return (
    <View style={styles.added}>
      <AddedMark />
      <Button
        label="Open it"
        kind="secondary"
        style={styles.open}
        onPress={() => navigation.navigate('Board', { boardId: ready.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  added: { flexDirection: 'row', gap: space.md },
  open: { flex: 1 },
});
