import { newId } from '@/services/ids';
import type { Board, Tile } from '@/types/talk';

import { WORD_CLASSES } from './wordClasses';

export function newBoard(details: Pick<Board, 'name' | 'position'> & Partial<Board>): Board {
  return {
    id: newId(),
    isSample: false,
    columns: 4,
    rows: 3,
    imagePath: null,
    inTabs: true,
    setId: null,
    ...details,
  };
}

export function newTile(
  details: Pick<Tile, 'boardId' | 'label' | 'position'> & Partial<Tile>,
): Tile {
  return {
    id: newId(),
    spokenAs: null,
    imagePath: null,
    audioPath: null,
    color: WORD_CLASSES.things.fill,
    hidden: false,
    linkBoardId: null,
    isSample: false,
    ...details,
  };
}
