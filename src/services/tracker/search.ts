import { tidy } from '@/services/text';
import type { CheckIn } from '@/types/tracker';

import { ENTRY_LISTS, tally } from './entries';

/** Other marks are left, since in many scripts they are the vowels. */
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036F]|['‘’ʼ]/g;

function plain(text: string): string {
  return tidy(text).toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

interface Searchable {
  text: string;
  tags: string[];
}

/** Worked out once a check-in and not once a keystroke. It goes when the check-in does. */
const searchables = new WeakMap<CheckIn, Searchable>();

function searchableOf(checkIn: CheckIn): Searchable {
  const searchable = searchables.get(checkIn) ?? {
    text: plain([...ENTRY_LISTS.flatMap((list) => checkIn[list]), checkIn.notes].join(' ')),
    tags: checkIn.tags.map(plain),
  };
  searchables.set(checkIn, searchable);
  return searchable;
}

/** The check-ins that hold every word of the query and every one of the tags. */
export function findCheckIns(checkIns: CheckIn[], query: string, tags: string[]): CheckIn[] {
  const words = [...new Set(plain(query).split(/[ ,.#"“”]+/))];
  const wanted = tags.map(plain);
  return checkIns.filter((checkIn) => {
    const searchable = searchableOf(checkIn);
    return (
      wanted.every((tag) => searchable.tags.includes(tag)) &&
      words.every((word) => searchable.text.includes(word))
    );
  });
}

/** Every tag to filter by, most used first. */
export function tagsOf(checkIns: CheckIn[]): string[] {
  const used = checkIns.flatMap(({ tags }) => tags);
  return tally(used, plain).map(({ entry }) => entry);
}
