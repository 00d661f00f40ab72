import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { useReadyBoard } from '@/hooks/useReadyBoard';
import type { ReadyBoard } from '@/services/words/readyBoards';
import { space } from '@/theme';

import { AddedMark } from './AddedMark';

const PICTURE = 44;

interface Props {
  ready: ReadyBoard;
  onPreview(): void;
}

export function ReadyBoardCard({ ready, onPreview }: Props): ReactNode {
  const { added, add } = useReadyBoard(ready);
  const { name, about, words, columns } = ready;
  // The top row is much the same on every board, so the first word of each later row stands for it.
  const glimpse = words.filter(({ position }) => position % columns === 0).slice(1, 5);

  return (
    <Card flush>
      <Row label={name} detail={`${about} ${words.length}\u00A0words.`} onPress={onPreview} />
      <View style={styles.foot}>
        <Pressable accessible={false} tabIndex={-1} onPress={onPreview} style={styles.pictures}>
          {glimpse.map(({ imagePath }) => (
            <Picture key={imagePath} path={imagePath} size={PICTURE} />
          ))}
        </Pressable>
        {added ? (
          <AddedMark />
        ) : (
          <Chip label="Add" name={`Add ${name}`} icon={Plus} onPress={add} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
  },
  // A picture that has no room wraps out of sight, and so is never cut in half.
  pictures: {
    flex: 1,
    height: PICTURE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    overflow: 'hidden',
  },
});
