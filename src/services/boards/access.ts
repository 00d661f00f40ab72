import { boardsInPlan, editableTiles, hasRoom, type Plan } from '@/services/billing/plan';
import { Refusal } from '@/services/records/saveFailure';
import type { Reader } from '@/services/records/transaction';
import { boardsRecord, MAX_SLOTS, tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { inSlotOrder } from './slots';

/** What the plan lets the parent do on one board. Deleting needs no leave. */
export interface BoardAccess {
  inPlan: boolean;
  /** The slots before this one can be changed. The read-only tiles, from it on, keep their order. */
  openSlots: number;
  canAddTile: boolean;
}

export function accessTo(plan: Plan, boards: Board[], boardId: string, tiles: Tile[]): BoardAccess {
  const inPlan = boardsInPlan(plan, boards).some(({ id }) => id === boardId);
  const firstReadOnly = inSlotOrder(tiles)[editableTiles(plan, tiles).length];
  return {
    inPlan,
    openSlots: inPlan ? (firstReadOnly?.position ?? MAX_SLOTS) : 0,
    canAddTile: inPlan && hasRoom(plan, 'tiles', tiles.length),
  };
}

export async function readAccess(saved: Reader, plan: Plan, boardId: string): Promise<BoardAccess> {
  const boards = await saved.read(boardsRecord);
  return accessTo(plan, boards, boardId, await saved.read(tilesRecord(boardId)));
}

/** For a form that was opened with Premium and is saved after it has ended. */
export function insistOnPlan(allowed: boolean): void {
  if (!allowed) {
    throw new Refusal('That was not saved, because it needs Premium. See Subscription to renew.');
  }
}
