import { useCallback, useSyncExternalStore } from 'react';

import { isRunning, timeSpent, type Countdown } from '@/services/calm/countdown';

import { useBurrowState } from './useBurrow';

/** The timer's countdown, if it belongs to this step, or with null to Calm Down. */
export function useTimerOf(stepId: string | null): Countdown | undefined {
  return useBurrowState(({ timer }) => (timer?.stepId === stepId ? timer.countdown : undefined));
}

/** How many whole beats of a countdown have passed. It renders once a beat. */
export function useBeats(countdown: Countdown, beatMs: number): number {
  const subscribe = useCallback(
    (onBeat: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function beat(): void {
        timer = setTimeout(beat, beatMs - (timeSpent(countdown, Date.now()) % beatMs));
        onBeat();
      }
      if (isRunning(countdown)) beat();
      return () => clearTimeout(timer);
    },
    [countdown, beatMs],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.floor(timeSpent(countdown, Date.now()) / beatMs),
  );
}
