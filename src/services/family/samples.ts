import { newId } from '@/services/ids';
import { libraryPath } from '@/services/pictures/paths';
import { newStep } from '@/services/routine/blanks';
import { newBoard, newTile } from '@/services/talk/blanks';
import { WORD_CLASSES, type WordClass } from '@/services/talk/wordClasses';
import type { Routine } from '@/types/routine';
import type { Board, Tile } from '@/types/talk';

const SAMPLE_WORDS: [label: string, WordClass][] = [
  ['I', 'people'],
  ['want', 'actions'],
  ['more', 'describing'],
  ['juice', 'things'],
  ['yes', 'social'],
  ['go', 'actions'],
  ['help', 'actions'],
  ['toilet', 'things'],
  ['no', 'negation'],
  ['stop', 'negation'],
  ['all done', 'social'],
  ['hurt', 'describing'],
];

const SAMPLE_STEPS = ['Wake up', 'Get dressed', 'Breakfast', 'Brush teeth'];

const pictureOf = (label: string): string => libraryPath(label.toLowerCase().replace(' ', '-'));

export function sampleBoard(): { board: Board; tiles: Tile[] } {
  const board = newBoard({
    name: 'My words',
    position: 0,
    isSample: true,
    imagePath: libraryPath('home-talk'),
  });
  const tiles = SAMPLE_WORDS.map(([label, wordClass], position) =>
    newTile({
      boardId: board.id,
      label,
      position,
      imagePath: pictureOf(label),
      color: WORD_CLASSES[wordClass].fill,
      isSample: true,
    }),
  );
  return { board, tiles };
}

/** Four steps, which leaves a demo family one of its own to add. */
export function sampleRoutine(): Routine {
  const morning = { id: newId(), name: 'Morning', color: WORD_CLASSES.people.fill };
  return {
    categories: [morning],
    steps: SAMPLE_STEPS.map((label, position) =>
      newStep({
        categoryId: morning.id,
        label,
        imagePath: pictureOf(label),
        position,
        isSample: true,
      }),
    ),
  };
}
