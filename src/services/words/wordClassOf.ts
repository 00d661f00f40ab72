import { libraryPath } from '@/services/pictures/paths';
import { pictureTopics, surePicture } from '@/services/pictures/search';
import { phraseOf } from '@/services/pictures/words';
import type { WordClass } from '@/services/talk/wordClasses';

import { READY_BOARDS } from './readyBoards';

/** The library's topics that are not lists of things. */
const TOPIC_CLASSES = new Map<string, WordClass>([
  ['First words', 'other'],
  ['Routines', 'actions'],
  ['Feelings', 'describing'],
  ['Senses', 'describing'],
  ['People', 'people'],
  ['Doing words', 'actions'],
  ['Describing words', 'describing'],
  ['Time', 'other'],
  ['Colours and shapes', 'describing'],
  ['Numbers and letters', 'other'],
]);

/** The ids of the pictures that differ from the rest of their topic. */
const EXCEPTIONS: [WordClass, ids: string][] = [
  ['people', 'i you he she it that we they mine prince princess father-christmas mrs-claus'],
  [
    'actions',
    `want go help can do get like look make open put turn close wait eat drink play hug tickle
     squeeze love cry breathe scream think sleep kiss wink celebrate dream cough sneeze throw-up
     cook feed-the-baby hold-hands make-the-bed unlock go-back`,
  ],
  [
    'describing',
    'more all some same different good bad again hurt hungry thirsty itchy dizzy strong heavy deaf',
  ],
  [
    'things',
    `break breakfast shoes coat bag bath shower pyjamas story bed toilet soap towel toothbrush
     toilet-paper shampoo lotion haircut headphones headscarf turban beard calendar alarm-clock clock
     timer sand-timer stopwatch`,
  ],
  [
    'social',
    'yes all-done my-turn your-turn hello goodbye please thank-you sorry ok dont-know well-done oops',
  ],
  ['negation', 'no not stop dont-like dont-touch go-away no-entry'],
  ['questions', 'what when where who why how question'],
];

let byPicture: Map<string, WordClass> | undefined;
let readyPictures: Map<string, string> | undefined;

export function wordClassOfPicture(path: string): WordClass | undefined {
  byPicture ??= new Map([
    ...pictureTopics().flatMap(({ name, pictures }) =>
      pictures.map((picture) => [picture.path, TOPIC_CLASSES.get(name) ?? 'things'] as const),
    ),
    ...EXCEPTIONS.flatMap(([wordClass, ids]) =>
      ids.split(/\s+/).map((id) => [libraryPath(id), wordClass] as const),
    ),
  ]);
  return byPicture.get(path);
}

/** The picture that a ready-made board gives this label, or else the library's sure match. */
export function knownPicture(label: string): string | null {
  readyPictures ??= new Map(
    READY_BOARDS.flatMap(({ words }) =>
      words.map((word) => [phraseOf(word.label), word.imagePath]),
    ),
  );
  return readyPictures.get(phraseOf(label)) ?? surePicture(label);
}

/** Undefined for a word that neither the ready-made boards nor the library know. */
export function wordClassOf(label: string): WordClass | undefined {
  const picture = knownPicture(label);
  return picture ? wordClassOfPicture(picture) : undefined;
}
