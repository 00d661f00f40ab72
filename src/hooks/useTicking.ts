import { useCallback, useEffect, useRef, useState } from 'react';

import { currentPlace } from '@/services/routine/day';
import { DOUBLE_TAP_MS, SETTLE_MS } from '@/services/routine/taps';
import { tickStep, untickStep } from '@/services/routine/ticks';

import { useBurrow } from './useBurrow';
import type { RoutineDay } from './useRoutineDay';
import { useSave } from './useSave';

export interface Ticking {
  doneIds: ReadonlySet<string>;
  /** The place of the current step, which is past the last one when the day is finished. */
  current: number;
  tick(stepId: string, isDone: boolean): void;
  /** Takes back the latest tick. */
  undo(): void;
}

export function useTicking({ date, steps, tickedIds }: RoutineDay): Ticking {
  const { device, voice, store } = useBurrow();
  const save = useSave();
  const [saving, setSaving] = useState<string[]>([]);
  const [settling, setSettling] = useState<string[]>([]);
  const undoneAt = useRef(0);

  useEffect(() => {
    if (settling.length === 0) return;
    const timer = setTimeout(() => setSettling([]), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  const tick = useCallback(
    (stepId: string, isDone: boolean) => {
      // A new array restarts the wait, so a run of taps stays on one step however long it is.
      if (isDone) return setSettling((ids) => (ids.length > 0 ? [...ids] : ids));
      undoneAt.current = 0;
      voice.chime();
      device.system.tapHaptic();
      const { timer, stopTimer } = store.getState();
      if (timer?.stepId === stepId) stopTimer();
      setSettling((ids) => [...ids, stepId]);
      setSaving((ids) => [...ids, stepId]);
      void save(tickStep(stepId, date)).then(() =>
        setSaving((ids) => ids.filter((id) => id !== stepId)),
      );
    },
    [date, device, save, store, voice],
  );

  const shownIds = new Set(steps.map(({ id }) => id));
  const done = [...tickedIds, ...saving].filter((id) => shownIds.has(id));
  const settled = done.filter((id) => !settling.includes(id));

  return {
    doneIds: new Set(done),
    current: currentPlace(steps, settled),
    tick,
    undo() {
      const latest = done.at(-1);
      const isRepeat = Math.abs(Date.now() - undoneAt.current) < DOUBLE_TAP_MS;
      undoneAt.current = Date.now();
      if (latest && !isRepeat) void save(untickStep(latest, date));
    },
  };
}
