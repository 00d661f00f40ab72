import type { TouchAids } from '@/types/family';

/** The lengths that a timed aid may have, and the one it starts with, in milliseconds. */
export interface AidRange {
  min: number;
  max: number;
  step: number;
  usual: number;
}

export const HOLD: AidRange = { min: 200, max: 2000, step: 100, usual: 500 };
export const REPEATS: AidRange = { min: 1000, max: 5000, step: 500, usual: 1500 };

/** A tile cannot both wait for a hold and speak at a touch, so each turns the other off. */
export function holdToSelect(on: boolean): Partial<TouchAids> {
  return on ? { holdMs: HOLD.usual, selectOnTouch: false } : { holdMs: 0 };
}

export function selectOnTouch(on: boolean): Partial<TouchAids> {
  return on ? { selectOnTouch: true, holdMs: 0 } : { selectOnTouch: false };
}

export function ignoreRepeats(on: boolean): Partial<TouchAids> {
  return { ignoreRepeatsMs: on ? REPEATS.usual : 0 };
}
