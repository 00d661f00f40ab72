import { useMemo } from 'react';

import { accessTo, type BoardAccess } from '@/services/boards/access';
import { tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { usePlan } from './usePlan';
import { useBoards, useRecord } from './useRecord';

export interface EditedBoard extends BoardAccess {
  /** Undefined once it has been deleted. */
  board: Board | undefined;
  /** Undefined while they are read. */
  tiles: Tile[] | undefined;
}

/** A board as the parent sees it: hidden tiles too, and what the plan lets them change. */
export function useEditedBoard(boardId: string): EditedBoard {
  const plan = usePlan();
  const boards = useBoards();
  const tiles = useRecord(tilesRecord(boardId));
  return useMemo(
    () => ({
      board: boards.find(({ id }) => id === boardId),
      tiles,
      ...accessTo(plan, boards, boardId, tiles ?? []),
    }),
    [plan, boards, boardId, tiles],
  );
}
