import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { pageContent, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Waiting } from '@/components/ui/Waiting';
import { FoundWordRow } from '@/components/words/FoundWordRow';
import { useBurrow } from '@/hooks/useBurrow';
import { useVocabulary } from '@/hooks/useVocabulary';
import { counted, tidy } from '@/services/text';
import { findWords, type PlacedWord } from '@/services/words/findWords';
import { space } from '@/theme';

/** A keystroke changes what the rows show, and builds none afresh. */
const keyByPlace = (_: PlacedWord, place: number): string => String(place);

const renderWord = ({ item }: { item: PlacedWord }): ReactElement => <FoundWordRow word={item} />;

export default function FindWordScreen(): ReactNode {
  const { unlockWatch } = useBurrow();
  const vocabulary = useVocabulary();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(tidy(typed));
  const found = useMemo(() => findWords(vocabulary?.words ?? [], query), [vocabulary, query]);
  const unread = vocabulary?.unread.length ?? 0;

  const nothing = query ? (
    <EmptyState
      picture="mascot-puzzled"
      title="No tile has that word"
      message="Try fewer letters, or add it to a board."
    />
  ) : (
    <EmptyState title="Which word?" message="Every board is searched, hidden tiles too." />
  );

  return (
    <Screen title="Find a word" scroll={false}>
      <FlatList
        data={found}
        keyExtractor={keyByPlace}
        renderItem={renderWord}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScroll={unlockWatch.noteActivity}
        contentContainerStyle={[pageContent, styles.spaced]}
        ListHeaderComponentStyle={styles.spaced}
        ListHeaderComponent={
          <>
            <Field
              label="Word"
              value={typed}
              onChangeText={setTyped}
              autoFocus
              autoCorrect={false}
              autoCapitalize="none"
              maxLength={100}
              enterKeyHint="search"
            />
            {unread > 0 && (
              <Notice
                warning
                text={`${counted(unread, 'board')} could not be searched. Close Dayburrow, open it and try again.`}
              />
            )}
            <Text role="status" aria-live="polite" size="small" tone="quiet">
              {found.length > 0 && `${counted(found.length, 'tile')} found`}
            </Text>
          </>
        }
        ListEmptyComponent={vocabulary || !query ? nothing : <Waiting label="Searching" />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { gap: space.sm } });
