import { useMemo, useState } from 'react';

import { gridFor, pagesInUse, type Grid } from '@/services/talk/grid';
import type { Board, Tile } from '@/types/talk';

import { useKidArea } from './useKidArea';

export interface TalkLayout {
  stripHeight: number;
  grid: Grid;
  pages: number[];
  page: number;
  turnTo(page: number): void;
}

/** Shares Talk's room between the rows of controls and the grid, and keeps the open page. */
export function useTalkLayout(board: Board | undefined, tiles: Tile[] | undefined): TalkLayout {
  const { width, height, sideways, tablet, gutter, button } = useKidArea();
  const [turned, setTurned] = useState<{ boardId?: string; page: number }>({ page: 0 });
  const { id: boardId, columns = 1, rows = 1 } = board ?? {};
  // A board always opens on its first page, so that the way to a word is always the same.
  if (turned.boardId !== boardId && turned.page !== 0) setTurned({ page: 0 });

  const stripHeight = tablet ? 112 : sideways ? 68 : Math.round(button * 1.45);
  const gridHeight = height - stripHeight - gutter - (sideways ? 1 : 2) * (button + gutter);
  const grid = useMemo(
    () => gridFor({ columns, rows }, { width, height: gridHeight }),
    [columns, rows, width, gridHeight],
  );

  const pages = pagesInUse(tiles ?? [], columns * grid.rowsPerPage);
  const page = pages.includes(turned.page) ? turned.page : (pages[0] ?? 0);
  return { stripHeight, grid, pages, page, turnTo: (to) => setTurned({ boardId, page: to }) };
}
