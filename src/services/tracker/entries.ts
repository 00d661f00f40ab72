import { tidy } from '@/services/text';
import type { CheckIn, EntryList } from '@/types/tracker';

import { daysOf } from './days';

export const ENTRY_LISTS: readonly EntryList[] = ['tags', 'challenges', 'helps'];

export const LIST_NAMES: Record<EntryList, { title: string; one: string }> = {
  tags: { title: 'Tags', one: 'tag' },
  challenges: { title: 'Challenges', one: 'challenge' },
  helps: { title: 'Helps', one: 'help' },
};

export type Suggestions = Record<EntryList, string[]>;

const STARTERS: Suggestions = {
  tags: ['school', 'home day', 'outdoors', 'therapy', 'visitors', 'unwell'],
  challenges: ['loud noise', 'change of plan', 'waiting', 'mealtime', 'bedtime'],
  helps: ['quiet time', 'a cuddle', 'music', 'moving about', 'a snack'],
};

/** How many suggestions are there for being common. The rest are there for being recent. */
const FAVOURITES = 4;

/** Entries that differ only in letter case or spaces are one entry. */
export function entryKey(entry: string): string {
  return tidy(entry).toLowerCase();
}

/** Keeps the first spelling of each entry. */
export function distinct(entries: string[]): string[] {
  const spellings = new Map<string, string>();
  for (const entry of new Set(entries)) {
    const key = entryKey(entry);
    if (!spellings.has(key)) spellings.set(key, entry);
  }
  return [...spellings.values()];
}

export interface Tally {
  entry: string;
  count: number;
}

/** Most frequent first. A tie keeps the order, and an entry the spelling, that came first. */
export function tally(entries: string[], keyOf = entryKey): Tally[] {
  // Years of entries are a few spellings many times over, so each key is worked out once.
  const bySpelling = new Map<string, number>();
  for (const entry of entries) bySpelling.set(entry, (bySpelling.get(entry) ?? 0) + 1);

  const byKey = new Map<string, Tally>();
  for (const [entry, count] of bySpelling) {
    const key = keyOf(entry);
    const soFar = byKey.get(key) ?? { entry, count: 0 };
    byKey.set(key, { ...soFar, count: soFar.count + count });
  }
  return [...byKey.values()].sort((a, b) => b.count - a.count);
}

export function suggestionsFrom(checkIns: CheckIn[]): Suggestions {
  const latestFirst = daysOf(checkIns).flatMap((day) => day.checkIns);
  function suggest(list: EntryList): string[] {
    const used = latestFirst.flatMap((checkIn) => checkIn[list]);
    const favourites = tally(used).slice(0, FAVOURITES);
    return distinct([...favourites.map(({ entry }) => entry), ...used, ...STARTERS[list]]);
  }
  return { tags: suggest('tags'), challenges: suggest('challenges'), helps: suggest('helps') };
}

/** The entries in a box's text. Tags are often typed several at once, or with a hash. */
export function typedEntries(list: EntryList, text: string): string[] {
  const parts = list === 'tags' ? tidy(text).split(/(?:^|,| )#(?=\p{L})|,/u) : [text];
  return parts.map(tidy).filter(Boolean);
}

/** Adds a box's text to a list. An entry that has been used before keeps its spelling. */
export function withTyped(
  list: EntryList,
  chosen: string[],
  text: string,
  known: string[],
): string[] {
  const spellings = new Map(known.map((entry) => [entryKey(entry), entry]));
  const added = typedEntries(list, text).map((entry) => spellings.get(entryKey(entry)) ?? entry);
  return distinct([...chosen, ...added]);
}
