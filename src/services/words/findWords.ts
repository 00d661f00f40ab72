import { inSlotOrder } from '@/services/boards/slots';
import { baseForms, splitWords } from '@/services/pictures/words';
import type { Reader } from '@/services/records/transaction';
import { tilesRecord } from '@/services/talk/records';
import { tidy } from '@/services/text';
import type { Board, Tile } from '@/types/talk';

const IRREGULAR_PLURALS = new Map([
  ['children', 'child'],
  ['feet', 'foot'],
  ['geese', 'goose'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['men', 'man'],
  ['mice', 'mouse'],
  ['people', 'person'],
  ['teeth', 'tooth'],
  ['women', 'woman'],
]);

/** One or two Latin letters lie inside too many words to be worth finding there. */
const TOO_SHORT = /^[a-z]{0,2}$/;

interface Phrase {
  /** Each word as it is written, followed by what it may be the plural of. */
  words: [written: string, ...singular: string[]][];
  unspaced: string;
}

export interface PlacedWord {
  tile: Tile;
  board: Board;
  /** The label, and the spoken text if there is one. */
  phrases: Phrase[];
}

export interface Vocabulary {
  words: PlacedWord[];
  /** The boards that could not be read, and so are not searched. */
  unread: Board[];
}

function readPhrase(text: string): Phrase {
  const split = splitWords(text);
  // A tile may be nothing but a sign, such as "?" or "+".
  const words = split.length > 0 ? split : [tidy(text)];
  return {
    words: words.map((word) => [word, IRREGULAR_PLURALS.get(word) ?? word, ...baseForms(word)]),
    unspaced: words.join(''),
  };
}

export async function readVocabulary(saved: Reader, boards: Board[]): Promise<Vocabulary> {
  const tiles = await Promise.all(
    boards.map(({ id }) => saved.read(tilesRecord(id)).catch(() => null)),
  );
  return {
    words: boards.flatMap((board, at) =>
      inSlotOrder(tiles[at] ?? []).map((tile) => ({
        tile,
        board,
        phrases: (tile.spokenAs ? [tile.label, tile.spokenAs] : [tile.label]).map(readPhrase),
      })),
    ),
    unread: boards.filter((_, at) => !tiles[at]),
  };
}

const holds = ({ words }: Phrase, forms: string[]): boolean =>
  words.some((word) => word.some((form) => forms.includes(form)));

const begins = ({ words }: Phrase, start: string): boolean =>
  words.some(([written]) => written.startsWith(start));

/** The ways in which a tile's phrase may answer what was typed, closest first. */
const MATCHES: ((phrase: Phrase, typed: Phrase) => boolean)[] = [
  (phrase, { unspaced }) => phrase.unspaced === unspaced,
  (phrase, { words }) =>
    phrase.words.length === words.length && words.every((word) => holds(phrase, word)),
  (phrase, { words }) => words.every((word) => holds(phrase, word)),
  (phrase, { words }) => words.every((word) => holds(phrase, word) || begins(phrase, word[0])),
  (phrase, { unspaced }) => phrase.unspaced.includes(unspaced) && !TOO_SHORT.test(unspaced),
];

/** The tiles that show or say what was typed: closest first, and then in the boards' order. */
export function findWords(words: PlacedWord[], query: string): PlacedWord[] {
  const typed = readPhrase(query);
  if (!typed.unspaced) return [];
  const found = MATCHES.map((): PlacedWord[] => []);
  for (const word of words) {
    const closeness = MATCHES.findIndex((matches) =>
      word.phrases.some((phrase) => matches(phrase, typed)),
    );
    if (closeness >= 0) found[closeness]?.push(word);
  }
  return found.flat();
}
