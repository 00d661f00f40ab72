import type { Board, Tile } from '@/types/talk';

const MIN_TILE = 56;
/** The tallest that a tile may be for its width before the page gains a row. */
const TALLEST = 1.6;

export interface Size {
  width: number;
  height: number;
}

export interface Grid {
  tile: Size;
  gap: number;
  rowsPerPage: number;
}

/**
 * Divides an area into a board's slots. The tiles themselves play no part, so adding, hiding or
 * deleting one never moves another by a pixel.
 */
export function gridFor({ columns, rows }: Pick<Board, 'columns' | 'rows'>, area: Size): Grid {
  const cell = area.width / columns;
  const gap = cell < 48 ? 2 : cell < 72 ? 4 : 8;
  const width = (area.width - gap * (columns - 1)) / columns;
  const rowsOf = (height: number): number => (area.height + gap) / (height + gap);

  const most = Math.floor(rowsOf(Math.min(width, MIN_TILE)));
  const fewest = Math.ceil(rowsOf(width * TALLEST));
  const rowsPerPage = Math.max(1, Math.min(most, Math.max(rows, fewest)));
  const height = (area.height - gap * (rowsPerPage - 1)) / rowsPerPage;
  return { tile: { width, height }, gap, rowsPerPage };
}

/** The pages that hold a tile, in order. Paging skips the empty ones. */
export function pagesInUse(tiles: readonly Tile[], slotsPerPage: number): number[] {
  const pages = new Set(tiles.map(({ position }) => Math.floor(position / slotsPerPage)));
  return [...pages].sort((a, b) => a - b);
}
