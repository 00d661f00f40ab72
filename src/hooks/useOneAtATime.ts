import { useRef, useState } from 'react';

/** Wraps work so that a double tap starts it once. Also says whether it is under way. */
export function useOneAtATime<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): [start: (...args: Args) => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function start(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work(...args).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [start, busy];
}
