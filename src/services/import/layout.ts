import { MAX_COLUMNS, MAX_ROWS } from '@/services/talk/records';

import { holdTo } from './limits';
import type { ObfBoard, ObfButton } from './schema';

const MOST_COLUMNS_WITHOUT_GRID = 6;

interface Cell {
  button: ObfButton;
  row: number;
  column: number;
}

export interface Layout {
  columns: number;
  rows: number;
  slots: { button: ObfButton; position: number }[];
  /** Buttons that the file describes and gives no place. */
  unplaced: number;
}

const between = (least: number, value: number | undefined, most: number): number =>
  Math.min(most, Math.max(least, Math.floor(value ?? 0), 1));

function cellsInGrid({ buttons, grid }: ObfBoard): Cell[] {
  // Where buttons share an id, each mention of it takes the next of them.
  const byId = new Map<string | undefined, ObfButton[]>();
  for (const button of buttons) {
    if (!byId.get(button.id)?.push(button)) byId.set(button.id, [button]);
  }
  byId.delete(undefined);
  return (grid?.order ?? []).flatMap((ids, row) =>
    ids.flatMap((id, column) => {
      const sharing = byId.get(id) ?? [];
      const button = sharing.length > 1 ? sharing.shift() : sharing[0];
      return button ? [{ button, row, column }] : [];
    }),
  );
}

/** For a board that places its buttons by coordinates, or not at all. */
function cellsInReadingOrder({ buttons, grid }: ObfBoard): Cell[] {
  const square = Math.min(MOST_COLUMNS_WITHOUT_GRID, Math.ceil(Math.sqrt(buttons.length)));
  const columns = between(1, grid?.columns || square, MAX_COLUMNS);
  return [...buttons]
    .sort((a, b) => (a.top ?? 0) - (b.top ?? 0) || (a.left ?? 0) - (b.left ?? 0))
    .map((button, at) => ({ button, row: Math.floor(at / columns), column: at % columns }));
}

export function layOut(board: ObfBoard): Layout {
  holdTo('buttons', board.buttons.length);
  const order = board.grid?.order ?? [];
  const inGrid = cellsInGrid(board);
  const cells = inGrid.length > 0 ? inGrid : cellsInReadingOrder(board);
  holdTo('slots', cells.length);

  const usedColumns = Math.max(0, ...cells.map(({ column }) => column + 1));
  const usedRows = Math.max(0, ...cells.map(({ row }) => row + 1));
  holdTo('columns', usedColumns);
  const columns = between(usedColumns, board.grid?.columns || order[0]?.length, MAX_COLUMNS);
  holdTo('slots', usedRows * columns);

  return {
    columns,
    rows: between(usedRows, board.grid?.rows || order.length, MAX_ROWS),
    slots: cells.map(({ button, row, column }) => ({ button, position: row * columns + column })),
    unplaced: board.buttons.length - new Set(cells.map(({ button }) => button)).size,
  };
}
