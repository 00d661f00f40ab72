import { MAX_SLOTS } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { placeOf } from './slots';

/** A draggable slot is costly to mount, so the editor shows a long board a page at a time. */
const MOST_SLOTS = 60;
const MOST_ROWS = 12;

export interface Slot {
  key: string;
  position: number;
  /** Undefined for a gap. */
  tile: Tile | undefined;
}

export interface EditorPage {
  /** Counted from 0, as is `firstRow`. */
  page: number;
  pages: number;
  firstRow: number;
  rows: number;
  allRows: number;
  slots: Slot[];
}

const rowsPerPage = (columns: number): number =>
  Math.min(MOST_ROWS, Math.floor(MOST_SLOTS / columns));

export function pageOf(slot: number, columns: number): number {
  return Math.floor(placeOf(slot, columns).row / rowsPerPage(columns));
}

/** The slots of one page. The board always ends with a gap, to tap or to drag onto. */
export function editorPage(
  { columns, rows: shownAtOnce }: Pick<Board, 'columns' | 'rows'>,
  tiles: readonly Tile[],
  wanted: number,
): EditorPage {
  const bySlot = new Map(tiles.map((tile) => [tile.position, tile]));
  const lastSlot = Math.min(MAX_SLOTS - 1, Math.max(-1, ...bySlot.keys()) + 1);
  const allRows = Math.max(shownAtOnce, placeOf(lastSlot, columns).row + 1);
  const pages = Math.ceil(allRows / rowsPerPage(columns));
  const page = Math.min(wanted, pages - 1);
  const firstRow = page * rowsPerPage(columns);
  const rows = Math.min(rowsPerPage(columns), allRows - firstRow);

  const slots = Array.from({ length: rows * columns }, (_, index) => firstRow * columns + index)
    .filter((position) => position < MAX_SLOTS)
    .map((position) => {
      const tile = bySlot.get(position);
      return { key: tile?.id ?? `gap ${position}`, position, tile };
    });
  return { page, pages, firstRow, rows, allRows, slots };
}
