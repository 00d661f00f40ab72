import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { pageContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { usePageWidth } from '@/hooks/usePageWidth';
import { pictureTopics, searchPictures, type PictureTopic } from '@/services/pictures/search';
import { space } from '@/theme';

import { PictureOption } from './PictureOption';

const LEAST_SIZE = 82;

interface TopicsProps {
  chosen: PictureTopic | undefined;
  onChoose(topic: PictureTopic): void;
}

const Topics = memo(function Topics({ chosen, onChoose }: TopicsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Topics"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.spaced}
    >
      {pictureTopics().map((topic) => (
        <Chip
          key={topic.name}
          role="radio"
          label={topic.name}
          selected={topic === chosen}
          onPress={() => onChoose(topic)}
        />
      ))}
    </ScrollView>
  );
});

interface Props {
  /** The search that it opens with. With none, it opens on the first topic. */
  opensWith: string;
  selected: string | null;
  onPick(path: string | null): void;
  onClose(): void;
}

export function PictureLibrary({ opensWith, selected, onPick, onClose }: Props): ReactNode {
  const [topic, setTopic] = useState(pictureTopics()[0]);
  const [typed, setTyped] = useState(opensWith);
  const query = useDeferredValue(typed.trim());
  const pictures = useMemo(() => (query ? searchPictures(query) : topic?.pictures), [query, topic]);

  const showTopic = useCallback((chosen: PictureTopic) => {
    setTopic(chosen);
    setTyped('');
  }, []);

  const room = usePageWidth() + space.sm;
  const columns = Math.floor(room / (LEAST_SIZE + space.sm));
  const size = Math.floor(room / columns - space.sm);

  return (
    <Sheet title="Picture library" onClose={onClose}>
      <FlatList
        key={columns}
        data={pictures}
        numColumns={columns}
        // By place, so that a keystroke changes what the cells show and builds none afresh.
        keyExtractor={(_, place) => String(place)}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageContent, styles.spaced]}
        columnWrapperStyle={styles.spaced}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <Field
              label="Search pictures"
              value={typed}
              onChangeText={setTyped}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              maxLength={100}
              selectTextOnFocus
            />
            <Topics chosen={query ? undefined : topic} onChoose={showTopic} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            picture="mascot-puzzled"
            title="No picture for that"
            message="Try a simpler word, or look through a topic."
          />
        }
        renderItem={({ item }) => (
          <PictureOption
            {...item}
            size={size}
            captioned
            selected={item.path === selected}
            onPick={onPick}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.sm },
  header: { gap: space.md, marginBottom: space.sm },
});
