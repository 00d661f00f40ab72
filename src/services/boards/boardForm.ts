import { z } from 'zod';

import { hasRoom, type Plan } from '@/services/billing/plan';
import type { Edit } from '@/services/records/transaction';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { lineOfText } from '@/services/text';
import type { Board } from '@/types/talk';

import { insistOnPlan, readAccess } from './access';
import { addBoards } from './edits';
import { refit } from './slots';
import { roomFor } from './tileForm';

/** With more columns than this, a tile on a small phone is too small for a child's finger. */
export const PHONE_COLUMNS = 5;

export type BoardValues = Pick<Board, 'name' | 'columns' | 'rows' | 'imagePath' | 'inTabs'>;

export function boardForm(board: Board): z.ZodType<BoardValues, BoardValues> {
  return z.object({
    name: lineOfText(roomFor(30, board.name), 'Type a name for this board.'),
    columns: z.int(),
    rows: z.int(),
    imagePath: z.string().nullable(),
    inTabs: z.boolean(),
  });
}

export function boardValues({ name, columns, rows, imagePath, inTabs }: Board): BoardValues {
  return { name, columns, rows, imagePath, inTabs };
}

export function createBoard(blank: Board, values: BoardValues, plan: Plan): Edit {
  return async (transaction) => {
    insistOnPlan(hasRoom(plan, 'boards', (await transaction.read(boardsRecord)).length));
    await addBoards([{ board: { ...blank, ...values }, tiles: [] }])(transaction);
  };
}

export function changeBoard({ id }: Board, values: BoardValues, plan: Plan): Edit {
  return async (transaction) => {
    insistOnPlan((await readAccess(transaction, plan, id)).inPlan);
    const boards = await transaction.read(boardsRecord);
    const { columns } = boards.find((board) => board.id === id) ?? values;
    await transaction.write(
      boardsRecord,
      boards.map((board) => (board.id === id ? { ...board, ...values } : board)),
    );
    await transaction.update(tilesRecord(id), (tiles) =>
      columns === values.columns ? tiles : refit(tiles, columns, values.columns).tiles,
    );
  };
}
