import type { System } from '@/services/device/Device';
import { newId } from '@/services/ids';

import { pause, resume, SECOND_MS, timeLeft, type Countdown } from './countdown';

/**
 * Keeps the screen awake for a running countdown, until the function that it returns is called.
 * It hands over the countdown's next state once: when it is over, or when the clock is put back.
 */
export function watchCountdown(
  system: Pick<System, 'keepAwake' | 'onPresence'>,
  countdown: Countdown,
  onChange: (next: Countdown) => void,
): () => void {
  let lastSeen = countdown.since ?? Date.now();
  let timer = setTimeout(check, Math.min(SECOND_MS, countdown.leftMs));

  function check(): void {
    const now = Date.now();
    const left = timeLeft(countdown, now);
    if (now < lastSeen) return onChange(resume(pause(countdown, lastSeen), now));
    if (left === 0) return onChange(pause(countdown, now));
    lastSeen = now;
    timer = setTimeout(check, Math.min(SECOND_MS, left));
  }

  // A reason of its own, since the release of the watch before this one may arrive after it.
  const letSleep = system.keepAwake(`countdown-${newId()}`);
  const stopListening = system.onPresence((presence) => {
    clearTimeout(timer);
    // An end in the background would go unheard, so it waits for the child to come back.
    if (presence !== 'background') check();
  });

  return () => {
    clearTimeout(timer);
    stopListening();
    letSleep();
  };
}
