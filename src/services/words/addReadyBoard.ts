import { hasRoomForBoards, type Plan } from '@/services/billing/plan';
import { addBoards } from '@/services/boards/edits';
import { Refusal } from '@/services/records/saveFailure';
import type { Edit } from '@/services/records/transaction';
import { newBoard, newTile } from '@/services/talk/blanks';
import { boardsRecord } from '@/services/talk/records';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import type { Board, Tile } from '@/types/talk';

import type { ReadyBoard } from './readyBoards';
import { wordClassOfPicture } from './wordClassOf';

export function readyTiles({ id, words }: ReadyBoard): Tile[] {
  return words.map((word) =>
    newTile({
      ...word,
      boardId: id,
      color: WORD_CLASSES[wordClassOfPicture(word.imagePath) ?? 'things'].fill,
    }),
  );
}

export function fitsPlan({ words }: ReadyBoard, plan: Plan, boards: Board[]): boolean {
  return hasRoomForBoards(plan, boards.length, { boards: 1, tiles: words.length });
}

/** Two tabs of one name could not be told apart, so the second becomes "Play 2". */
function unusedName(wanted: string, boards: Board[]): string {
  const taken = new Set(boards.map(({ name }) => name.toLowerCase()));
  let name = wanted;
  for (let copy = 2; taken.has(name.toLowerCase()); copy++) name = `${wanted} ${copy}`;
  return name;
}

/** Does nothing for a board that the family has already. */
export function addReadyBoard(ready: ReadyBoard, plan: Plan): Edit {
  return async (transaction) => {
    const { id, columns, rows, imagePath } = ready;
    const boards = await transaction.read(boardsRecord);
    if (boards.some((board) => board.id === id)) return;
    if (!fitsPlan(ready, plan, boards)) {
      throw new Refusal('The free demo has no room for that board. Subscribe to add it.');
    }
    const name = unusedName(ready.name, boards);
    const board = newBoard({ id, name, position: boards.length, columns, rows, imagePath });
    await addBoards([{ board, tiles: readyTiles(ready) }])(transaction);
  };
}
