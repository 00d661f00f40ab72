import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, Wrap } from '@/components/ui/Chip';
import { distinct, entryKey, LIST_NAMES } from '@/services/tracker/entries';
import type { EntryList } from '@/types/tracker';

const MORE_EACH_TIME = 30;

interface Props {
  list: EntryList;
  offered: string[];
  /** How many are offered before the parent asks for more. */
  atFirst?: number;
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** Entries to switch on and off. One that is chosen is always shown, and none changes its place. */
export function EntryChips({ list, offered, atFirst = 7, chosen, onChange }: Props): ReactNode {
  const [limit, setLimit] = useState(atFirst);
  return (
    <Wrap role="group" aria-label={LIST_NAMES[list].title}>
      {distinct([...offered.slice(0, limit), ...chosen]).map((entry) => {
        const key = entryKey(entry);
        const others = chosen.filter((one) => entryKey(one) !== key);
        const selected = others.length < chosen.length;
        return (
          <Chip
            key={key}
            role="checkbox"
            label={entry}
            selected={selected}
            onPress={() => onChange(selected ? others : [...chosen, entry])}
          />
        );
      })}
      {offered.length > limit && (
        <Button
          label={`More ${list}`}
          kind="secondary"
          icon={Ellipsis}
          iconOnly
          onPress={() => setLimit(limit + MORE_EACH_TIME)}
        />
      )}
    </Wrap>
  );
}
