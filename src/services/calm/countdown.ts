export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** A stretch of time, told by timestamps so that it needs no ticking to stay right. */
export interface Countdown {
  totalMs: number;
  /** What was left at `since`, or at the pause. */
  leftMs: number;
  /** When it last began to run. Null while it is paused or over. */
  since: number | null;
}

export function begin(totalMs: number, now: number): Countdown {
  return { totalMs, leftMs: totalMs, since: now };
}

export function timeLeft({ leftMs, since }: Countdown, now: number): number {
  'worklet';
  return since === null ? leftMs : Math.max(0, leftMs - Math.max(0, now - since));
}

export function timeSpent(countdown: Countdown, now: number): number {
  'worklet';
  return countdown.totalMs - timeLeft(countdown, now);
}

export function pause(countdown: Countdown, now: number): Countdown {
  return { ...countdown, leftMs: timeLeft(countdown, now), since: null };
}

export function resume(countdown: Countdown, now: number): Countdown {
  return isRunning(countdown) || isOver(countdown) ? countdown : { ...countdown, since: now };
}

export const isRunning = ({ since }: Countdown): boolean => since !== null;

export const isOver = ({ leftMs }: Countdown): boolean => leftMs === 0;

/** Such as "2:05". */
export function clockFace(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
