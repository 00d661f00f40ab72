import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { pageContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { usePageWidth } from '@/hooks/usePageWidth';
import type { OfferedWord, Review } from '@/services/words/addMany';
import { space } from '@/theme';

import { ChangePicture } from './ChangePicture';
import { LeftOutNotes } from './LeftOutNotes';
import { OfferedTile } from './OfferedTile';

/** With less, the tick's target would cover the middle of its tile. */
const LEAST_CELL = 112;

interface Props extends Review {
  onToggle(word: OfferedWord): void;
  onPicture(word: OfferedWord, path: string | null): void;
}

/** The tiles that a list would make, for the parent to check before they are saved. */
export function WordReview({ offered, leftOut, onToggle, onPicture }: Props): ReactNode {
  const { unlockWatch } = useBurrow();
  const [changing, setChanging] = useState<OfferedWord | null>(null);
  const width = usePageWidth();
  const columns = Math.max(2, Math.floor(width / LEAST_CELL));

  function pick(path: string | null): void {
    if (changing) onPicture(changing, path);
    setChanging(null);
  }

  return (
    <>
      <FlatList
        key={columns}
        tabIndex={0}
        data={offered}
        numColumns={columns}
        keyExtractor={({ label }) => `word ${label}`}
        initialNumToRender={6}
        windowSize={5}
        onScroll={unlockWatch.noteActivity}
        contentContainerStyle={[pageContent, styles.close]}
        columnWrapperStyle={styles.close}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <LeftOutNotes leftOut={leftOut} />
            {offered.length > 0 && (
              <Text tone="quiet">Tap a tile to change its picture. Untick any you don’t want.</Text>
            )}
          </>
        }
        ListEmptyComponent={<EmptyState picture="mascot-puzzled" title="No new tiles to add" />}
        renderItem={({ item }) => (
          <OfferedTile
            word={item}
            size={Math.floor((width + space.xs) / columns) - space.xs}
            onChangePicture={() => setChanging(item)}
            onToggle={() => onToggle(item)}
          />
        )}
      />
      {changing && (
        <ChangePicture word={changing} onPick={pick} onClose={() => setChanging(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: { gap: space.xs },
  header: { gap: space.md, marginBottom: space.xs },
});
