import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { CheckInList } from '@/components/tracker/CheckInList';
import { EntryChips } from '@/components/tracker/EntryChips';
import { LeftOutNotice } from '@/components/tracker/TrackerNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field, Labelled } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCheckIns } from '@/hooks/useCheckIns';
import { counted } from '@/services/text';
import { findCheckIns, tagsOf } from '@/services/tracker/search';

export default function CheckInSearchScreen(): ReactNode {
  const { items: checkIns, complete, unavailable } = useCheckIns(Infinity);
  const [typed, setTyped] = useState('');
  const [tags, setTags] = useState<string[]>([]);
  // The letter appears first, and the list catches up.
  const query = useDeferredValue(typed);
  const found = useMemo(() => findCheckIns(checkIns, query, tags), [checkIns, query, tags]);
  const allTags = useMemo(() => tagsOf(checkIns), [checkIns]);

  function clear(): void {
    setTyped('');
    setTags([]);
  }

  return (
    <Screen title="Search" scroll={false}>
      <CheckInList
        checkIns={found}
        header={
          <>
            <Field
              label="Search check-ins"
              placeholder="Any word you wrote"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              clearButtonMode="while-editing"
              value={typed}
              onChangeText={setTyped}
            />
            {allTags.length + tags.length > 0 && (
              <Labelled label="Filter by tag">
                <EntryChips
                  list="tags"
                  offered={allTags}
                  atFirst={4}
                  chosen={tags}
                  onChange={setTags}
                />
              </Labelled>
            )}
            <LeftOutNotice unavailable={unavailable} />
            <Text aria-live="polite" size="small" tone="quiet">
              {complete ? counted(found.length, 'check-in') : 'Looking through earlier months…'}
            </Text>
          </>
        }
        empty={
          complete && (
            <EmptyState
              picture="mascot-puzzled"
              title="Nothing found"
              message="Try another word, or fewer tags."
            >
              <Button label="Clear search" kind="secondary" onPress={clear} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
