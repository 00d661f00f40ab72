import type { Presence } from '@/services/device/Device';

export const IDLE_MS = 5 * 60_000;
export const OUTING_GRACE_MS = 60_000;

export interface UnlockWatch {
  start(): void;
  stop(): void;
  noteActivity(): void;
  notePresence(presence: Presence): void;
  /** Runs long work, such as a recording or an import, during which the parent is not idle. */
  whileBusy<T>(work: () => Promise<T>): Promise<T>;
  /** Runs work that opens the camera, a picker, a prompt or the store's sheet. */
  duringOuting<T>(work: () => Promise<T>): Promise<T>;
}

/** Decides when the parent's unlock ends: in the background, or after five idle minutes. */
export function createUnlockWatch(promptsLeaveApp: boolean, lock: () => void): UnlockWatch {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = false;
  let lastActivity = 0;
  let busy = 0;
  let outings = 0;
  let leftAt: number | null = null;
  let inBackground = false;

  function noteActivity(): void {
    lastActivity = Date.now();
    clearTimeout(timer);
    if (watching) timer = setTimeout(() => (busy > 0 ? noteActivity() : lock()), IDLE_MS);
  }

  function leave(forAPrompt: boolean): void {
    if (promptsLeaveApp && forAPrompt) leftAt ??= Date.now();
    else lock();
  }

  // A clock that has gone backwards counts as too long.
  const isOver = (since: number, limit: number): boolean =>
    Date.now() < since || Date.now() - since > limit;

  return {
    start() {
      watching = true;
      leftAt = null;
      noteActivity();
      // The answer to a PIN or a finger can arrive just after the app has left the screen.
      if (inBackground) leave(true);
    },
    stop() {
      watching = false;
      clearTimeout(timer);
    },
    noteActivity,
    notePresence(presence) {
      inBackground = presence === 'background';
      if (!watching || presence === 'inactive') return;
      if (inBackground) return leave(outings > 0);
      // Timers stand still while the app is away, so the clock decides on its return.
      const stayedOut = leftAt !== null && isOver(leftAt, OUTING_GRACE_MS);
      leftAt = null;
      if (stayedOut || (busy === 0 && isOver(lastActivity, IDLE_MS))) lock();
    },
    async whileBusy(work) {
      busy += 1;
      try {
        return await work();
      } finally {
        busy -= 1;
        noteActivity();
      }
    },
    async duringOuting(work) {
      outings += 1;
      try {
        return await work();
      } finally {
        outings -= 1;
        noteActivity();
      }
    },
  };
}
