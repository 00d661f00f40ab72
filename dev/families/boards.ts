import { pictureTopics, surePicture } from '@/services/pictures/search';
import type { Edit } from '@/services/records/transaction';
import { newBoard, newTile } from '@/services/talk/blanks';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { WORD_CLASSES, type WordClass } from '@/services/talk/wordClasses';

import type { LivedIn } from './names';

type Outline = [name: string, wordClass: WordClass, labels: string[]];

const LARGE = { boards: 50, tiles: 2000 };
const SAMPLE_TILES = 12;

const listed = (words: string): string[] => words.split(', ');

const EVERYDAY: Outline[] = [
  [
    'Feelings',
    'describing',
    listed('happy, sad, angry, scared, tired, sick, excited, calm, worried, silly, bored, love'),
  ],
  [
    'Food',
    'things',
    listed(
      'apple, banana, orange, grapes, strawberry, carrot, bread, cheese, egg, pasta, pizza, rice, chips, sandwich, soup, cereal, biscuit, cake, ice cream, chocolate, water, milk, juice, snack',
    ),
  ],
  [
    'Play',
    'actions',
    listed(
      'play, my turn, your turn, again, wait, hug, ball, blocks, bubbles, swing, slide, puzzle, book, music, paint, tablet, train, car, bike, kite, dog, cat, rabbit, dinosaur, run, dance, swim, drum',
    ),
  ],
  [
    'Out and about',
    'people',
    listed(
      'park, home, school, shop, garden, beach, bus, hospital, mum, dad, brother, sister, baby, grandma, grandad, friend, teacher, doctor, coat, shoes, hat, sun, rain, snow',
    ),
  ],
];

/** Boards of library pictures that bring the large family up to its size. */
function manyMore(): Outline[] {
  const names = pictureTopics().flatMap(({ pictures }) => pictures.map(({ name }) => name));
  const boards = LARGE.boards - 1 - EVERYDAY.length;
  const tiles = LARGE.tiles - SAMPLE_TILES - EVERYDAY.flatMap(([, , labels]) => labels).length;
  const labels = [...names, ...names].slice(0, tiles);
  const edge = (board: number): number => Math.round((board * tiles) / boards);
  return Array.from({ length: boards }, (_, index) => [
    `Words ${index + 1}`,
    'things',
    labels.slice(edge(index), edge(index + 1)),
  ]);
}

export function growBoards(family: LivedIn): Edit {
  return async (transaction) => {
    const outlines = family === 'large' ? [...EVERYDAY, ...manyMore()] : EVERYDAY;
    for (const [index, [name, wordClass, labels]] of outlines.entries()) {
      const board = newBoard({
        name,
        position: index + 1,
        imagePath: surePicture(labels[0] ?? ''),
      });
      const color = WORD_CLASSES[wordClass].fill;
      await transaction.update(boardsRecord, (boards) => [...boards, board]);
      await transaction.write(
        tilesRecord(board.id),
        labels.map((label, position) =>
          newTile({ boardId: board.id, label, position, color, imagePath: surePicture(label) }),
        ),
      );
    }
  };
}
