import { useMemo } from 'react';

import { boardsInPlan } from '@/services/billing/plan';
import { sampleBoard } from '@/services/family/samples';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { useBurrowState } from './useBurrow';
import { usePlan } from './usePlan';
import { useBoards, useRecord } from './useRecord';

export interface TalkBoard {
  tabs: Board[];
  /** The ids of the open tab and of each board opened from it. */
  trail: string[];
  board: Board | undefined;
  /** The tiles to show, undefined while they are read. A link here always leads somewhere. */
  tiles: Tile[] | undefined;
}

export function useTalkBoard(): TalkBoard {
  const plan = usePlan();
  const boards = useBoards();
  const boardTrail = useBurrowState((state) => state.boardTrail);

  const { reachable, tabs, trail, board } = useMemo(() => {
    const inPlan = boardsInPlan(plan, boards);
    const reachable = new Map(inPlan.map((board) => [board.id, board]));
    const inTabs = inPlan.filter((board) => board.inTabs);
    const tabs = inTabs.length > 0 ? inTabs : inPlan.slice(0, 1);
    const stillLeads =
      tabs.some(({ id }) => id === boardTrail[0]) && boardTrail.every((id) => reachable.has(id));
    const trail = stillLeads ? boardTrail : tabs.slice(0, 1).map(({ id }) => id);
    return { reachable, tabs, trail, board: reachable.get(trail.at(-1) ?? '') };
  }, [plan, boards, boardTrail]);

  const record = tilesRecord(board?.id ?? '');
  const saved = useRecord(record);
  const unreadable = useBurrowState(
    ({ held }) => !!held[board ? record.key : boardsRecord.key]?.unavailable,
  );

  return useMemo(() => {
    // While the family's own words cannot be read, the child still has the first twelve.
    if (unreadable) return { tabs, trail, ...sampleBoard() };
    const tiles = saved
      ?.filter((tile) => !tile.hidden)
      .map((tile) =>
        tile.linkBoardId && (!reachable.has(tile.linkBoardId) || tile.linkBoardId === tile.boardId)
          ? { ...tile, linkBoardId: null }
          : tile,
      );
    return { tabs, trail, board, tiles };
  }, [unreadable, saved, reachable, tabs, trail, board]);
}
