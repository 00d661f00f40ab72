import { library, type LibraryPicture, type Term } from './library';
import { baseForms } from './words';

const CLOSENESS = { same: 1, inflected: 0.9, begun: 0.75 };

/** In "I want to go to the park" the park matters most, then "go", and the rest hardly at all. */
const FILLERS = 'a am an and at for have i im is it its me my need of the to want with you your';
const LIGHT_WORDS = 'can do feel get go in like more now off on please put some take time up';
const WEIGHTS = new Map<string, number>([
  ...FILLERS.split(' ').map((word) => [word, 0.1] as const),
  ...LIGHT_WORDS.split(' ').map((word) => [word, 0.3] as const),
]);

export const isLightWord = (word: string): boolean => WEIGHTS.has(word);

/** English puts the thing itself last: "chocolate cake" is a cake. */
const LATER_WORD_BONUS = 0.1;
const NAME_BONUS = 0.02;

/** The share of a score that depends on how much of the term was typed. */
const COVERAGE_SHARE = 0.7;

/** The library's words that a typed word may mean, closest first. */
function meanings(word: string, unfinished: boolean): [word: string, closeness: number][] {
  const begun = unfinished
    ? [
        ...[...library().byWord.keys()].filter((known) => known.startsWith(word)),
        // "jumpi" and "jumpin" are on their way to "jumping".
        ...baseForms(word.replace(/in?$/, 'ing')),
      ]
    : [];
  return [
    [word, CLOSENESS.same],
    ...baseForms(word).map((form): [string, number] => [form, CLOSENESS.inflected]),
    ...begun.map((form): [string, number] => [form, CLOSENESS.begun]),
  ];
}

function termsFor(word: string, unfinished: boolean): Map<Term, number> {
  const found = new Map<Term, number>();
  for (const [meaning, closeness] of meanings(word, unfinished)) {
    for (const term of library().byWord.get(meaning) ?? []) {
      if (!found.has(term)) found.set(term, closeness);
    }
  }
  return found;
}

/** Every picture that shares a word with those typed, best first, once for each matching term. */
export function rankPictures(words: string[]): LibraryPicture[] {
  const tallies = new Map<Term, { points: number; matched: number }>();

  [...new Set(words)].forEach((word, at, { length }) => {
    const weight = (WEIGHTS.get(word) ?? 1) * (1 + (LATER_WORD_BONUS * at) / length);
    for (const [term, closeness] of termsFor(word, word === words.at(-1))) {
      const { points, matched } = tallies.get(term) ?? { points: 0, matched: 0 };
      tallies.set(term, { points: points + weight * closeness, matched: matched + 1 });
    }
  });

  return [...tallies]
    .map(([term, { points, matched }]) => {
      const untyped = Math.max(0, 1 - matched / term.words.length);
      const fit = 1 - COVERAGE_SHARE * untyped + (term.isName ? NAME_BONUS : 0);
      return { term, score: points * fit };
    })
    .sort((a, b) => b.score - a.score || a.term.order - b.term.order)
    .map(({ term }) => term.picture);
}
