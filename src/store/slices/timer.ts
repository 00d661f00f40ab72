import {
  begin,
  isOver,
  isRunning,
  MINUTE_MS,
  pause,
  resume,
  type Countdown,
} from '@/services/calm/countdown';
import { watchCountdown } from '@/services/calm/watchCountdown';
import { profileRecord } from '@/services/family/records';
import { libraryPath } from '@/services/pictures/paths';
import { routineRecord } from '@/services/routine/records';
import { boardsRecord } from '@/services/talk/records';

import { savedData } from '../held';
import type { Slice } from '../types';

interface Timer {
  countdown: Countdown;
  /** The routine step that it times, or null for a break in Calm Down. */
  stepId: string | null;
}

export interface TimerSlice {
  /** There is one timer, and it runs on whichever screen is open. */
  timer: Timer | null;
  startTimer(minutes: number, stepId: string | null): void;
  pauseTimer(): void;
  resumeTimer(): void;
  stopTimer(): void;
  /** Drops a timer whose step, or whose whole family, has been deleted. */
  reviseTimer(): void;
}

export const timerSlice: Slice<TimerSlice> =
  ({ device, voice }) =>
  (set, get) => {
    let stopWatching: (() => void) | undefined;

    function run(timer: Timer | null): void {
      stopWatching?.();
      stopWatching = undefined;
      set({ timer });
      if (!timer) return;
      if (isRunning(timer.countdown)) {
        stopWatching = watchCountdown(device.system, timer.countdown, (countdown) =>
          run({ ...timer, countdown }),
        );
      } else if (isOver(timer.countdown)) {
        voice.chime();
        device.system.tapHaptic();
        get().tell('The timer has finished.', 'anyone', libraryPath('sand-timer'));
      }
    }

    function change(how: (countdown: Countdown, now: number) => Countdown): void {
      const { timer } = get();
      if (!timer || isOver(timer.countdown)) return;
      run({ ...timer, countdown: how(timer.countdown, Date.now()) });
    }

    return {
      timer: null,
      startTimer: (minutes, stepId) =>
        run({ stepId, countdown: begin(minutes * MINUTE_MS, Date.now()) }),
      pauseTimer: () => change(pause),
      resumeTimer: () => change(resume),
      stopTimer: () => run(null),
      reviseTimer() {
        const state = get();
        if (!state.timer) return;
        const { stepId } = state.timer;
        const hasOwner = stepId
          ? savedData(state, routineRecord).steps.some(({ id }) => id === stepId)
          : !!savedData(state, profileRecord) || savedData(state, boardsRecord).length > 0;
        if (!hasOwner) run(null);
      },
    };
  };
