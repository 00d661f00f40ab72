import { boardsInPlan, hasRoom, type Plan } from '@/services/billing/plan';
import { sampleBoard } from '@/services/family/samples';
import type { Edit, Reader } from '@/services/records/transaction';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { insistOnPlan } from './access';
import { addBoards, addTiles } from './edits';
import { freeSlots } from './slots';

export interface MissingSamples {
  /** Where they would go: their own board, or the demo's only one. */
  board: Board;
  isNewBoard: boolean;
  tiles: Tile[];
  fit: boolean;
}

export async function findMissingSamples(saved: Reader, plan: Plan): Promise<MissingSamples> {
  const samples = sampleBoard();
  const boards = await saved.read(boardsRecord);
  const board = boardsInPlan(plan, boards).find(
    ({ isSample }) => isSample || !hasRoom(plan, 'boards', boards.length),
  );
  if (!board) return { ...samples, isNewBoard: true, fit: true };

  const present = await saved.read(tilesRecord(board.id));
  const labels = new Set(present.map(({ label }) => label.toLowerCase()));
  const tiles = samples.tiles.filter(({ label }) => !labels.has(label.toLowerCase()));
  const fit = hasRoom(plan, 'tiles', present.length, tiles.length);
  return { board, isNewBoard: false, tiles, fit };
}

/** Each missing word goes back to its old slot if that is free. No word that is there moves. */
export function restoreSamples(plan: Plan): Edit {
  return async (transaction) => {
    const { board, isNewBoard, tiles, fit } = await findMissingSamples(transaction, plan);
    insistOnPlan(fit);
    if (isNewBoard) return addBoards([{ board, tiles }])(transaction);

    const present = await transaction.read(tilesRecord(board.id));
    const free = new Set(freeSlots(present));
    const home = tiles.filter(({ position }) => free.has(position));
    const displaced = tiles.filter(({ position }) => !free.has(position));
    await transaction.write(tilesRecord(board.id), [
      ...present,
      ...home.map((tile) => ({ ...tile, boardId: board.id })),
    ]);
    await addTiles(board.id, displaced)(transaction);
  };
}
