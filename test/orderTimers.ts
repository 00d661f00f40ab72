/**
 * Jest's clock gives a timer of no delay a millisecond more when it is set during a tick, so a
 * later one can overtake it. Reanimated's work rides on such timers and must run in order.
 */
export function keepTimersInOrder() {
  const { setTimeout: set, clearTimeout: clear } = globalThis;
  const waiting = new Map<ReturnType<typeof set>, () => void>();

  function cancel(timer: ReturnType<typeof set>) {
    waiting.delete(timer);
    clear(timer);
  }

  function schedule(work: (...args: unknown[]) => void, ms?: number, ...args: unknown[]) {
    if (ms) return set(work, ms, ...args);
    const timer = set(() => {
      for (const [next, run] of waiting) {
        cancel(next);
        run();
        if (next === timer) return;
      }
    });
    waiting.set(timer, () => work(...args));
    return timer;
  }

  Object.assign(globalThis, {
    setTimeout: Object.assign(schedule, set),
    clearTimeout: Object.assign(cancel, clear),
  });
}
