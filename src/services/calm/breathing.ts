import { begin, timeLeft, type Countdown } from './countdown';

export const PHASE_MS = 4000;
export const PHASES = ['Breathe in', 'Hold', 'Breathe out', 'Hold'] as const;
export const CYCLES = { min: 1, max: 10 } as const;

const CYCLE_MS = PHASES.length * PHASE_MS;

export function beginBreathing(cycles: number, now: number): Countdown {
  return begin(cycles * CYCLE_MS, now);
}

/** Nobody can pick up halfway through a held breath, so a pause goes back to its start. */
export function pauseBreathing(breathing: Countdown, now: number): Countdown {
  const leftMs = Math.ceil(timeLeft(breathing, now) / CYCLE_MS) * CYCLE_MS;
  return { ...breathing, leftMs, since: null };
}

export interface Pose {
  /** The guide's place on the square, from 0 to 1 from its top left corner. */
  x: number;
  y: number;
  /** How full the lungs are, from 0 to 1. */
  fullness: number;
}

/** The guide climbs with the breath in, crosses the top, sinks with the breath out and returns. */
export function poseAt(spentMs: number): Pose {
  'worklet';
  const phase = Math.floor(spentMs / PHASE_MS) % 4;
  const along = (spentMs % PHASE_MS) / PHASE_MS;
  const eased = (1 - Math.cos(along * Math.PI)) / 2;
  if (phase === 0) return { x: 0, y: 1 - along, fullness: eased };
  if (phase === 1) return { x: along, y: 0, fullness: 1 };
  if (phase === 2) return { x: 1, y: along, fullness: 1 - eased };
  return { x: 1 - along, y: 1, fullness: 0 };
}
