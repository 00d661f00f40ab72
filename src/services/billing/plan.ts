import type { Entitlement } from '@/types/family';
import type { RoutineStep } from '@/types/routine';
import type { Board, Tile } from '@/types/talk';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRUSTED_DAYS = 30;
const REFRESH_AFTER_DAYS = 7;

/** What a family may use. Whatever lies past a limit is kept, can be read and can be deleted. */
export interface Plan {
  premium: boolean;
  boards: number;
  tiles: number;
  steps: number;
  /** The lengths of the calm timer. */
  timerMinutes: readonly number[];
  longestStepMinutes: number;
  breathing: boolean;
  tracker: boolean;
}

export const DEMO: Plan = {
  premium: false,
  boards: 1,
  tiles: 20,
  steps: 5,
  timerMinutes: [1, 2, 3],
  longestStepMinutes: 3,
  breathing: false,
  tracker: false,
};

export const PREMIUM: Plan = {
  premium: true,
  boards: Infinity,
  tiles: Infinity,
  steps: Infinity,
  timerMinutes: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  longestStepMinutes: 60,
  breathing: true,
  tracker: true,
};

const daysSinceCheck = (cached: Entitlement, now: number): number =>
  (now - Date.parse(cached.lastCheckedAt)) / DAY_MS;

/** `expiresAt` plays no part: a subscription renews where the app cannot see it. */
export function planFor(cached: Entitlement | null, now: number): Plan {
  return cached?.isPremium && daysSinceCheck(cached, now) <= TRUSTED_DAYS ? PREMIUM : DEMO;
}

/** A paying family may not unlock for a month, so launch renews a cache that is getting old. */
export function isDueForRefresh(cached: Entitlement | null, now: number): boolean {
  return !!cached?.isPremium && daysSinceCheck(cached, now) > REFRESH_AFTER_DAYS;
}

export function hasRoom(
  plan: Plan,
  kind: 'boards' | 'tiles' | 'steps',
  present: number,
  adding = 1,
): boolean {
  return present + adding <= plan[kind];
}

/** A plan that limits tiles allows one board, so boards that fit have no other tiles beside them. */
export function hasRoomForBoards(
  plan: Plan,
  present: number,
  adding: { boards: number; tiles: number },
): boolean {
  return hasRoom(plan, 'boards', present, adding.boards) && hasRoom(plan, 'tiles', 0, adding.tiles);
}

/** The boards that Kid mode reaches and the parent edits: in the demo, the first tab. */
export function boardsInPlan(plan: Plan, boards: Board[]): Board[] {
  if (boards.length <= plan.boards) return boards;
  const tabs = boards.filter((board) => board.inTabs);
  return (tabs.length > 0 ? tabs : boards).slice(0, plan.boards);
}

/** The tiles of a board in the plan that the parent edits. Kid mode shows the others too. */
export function editableTiles(plan: Plan, tiles: Tile[]): Tile[] {
  return [...tiles].sort((a, b) => a.position - b.position).slice(0, plan.tiles);
}

/** The steps that Kid mode shows and the parent edits. */
export function stepsInPlan(plan: Plan, steps: RoutineStep[]): RoutineStep[] {
  return steps.slice(0, plan.steps);
}
