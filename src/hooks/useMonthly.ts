import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Held } from '@/services/records/records';
import type { SavedRecord } from '@/services/records/SavedRecord';

import { useBurrow, useBurrowState } from './useBurrow';

/** Years are read in helpings, so that a tap or a keystroke never waits for all of them. */
const MONTHS_AT_ONCE = 7;

export interface Monthly<T> {
  /** From the months that have been read so far. */
  items: T[];
  complete: boolean;
  /** Why a month is left out, if one is. */
  unavailable: Held['unavailable'];
}

/** What some monthly records hold between them, kept current. `months` must be memoised. */
export function useMonthly<T>(
  recordOf: (month: string) => SavedRecord<T[]>,
  months: string[] | undefined,
): Monthly<T> {
  const { records } = useBurrow();
  const wanted = useMemo(() => months?.map(recordOf), [months, recordOf]);

  useEffect(() => {
    const waiting = [...(wanted ?? [])];
    void (async () => {
      while (waiting.length > 0) await records.hold(...waiting.splice(0, MONTHS_AT_ONCE));
    })();
    return () => void waiting.splice(0);
  }, [records, wanted]);

  const read = useBurrowState(
    useShallow(({ held }) => wanted?.flatMap(({ key }) => held[key] ?? []) ?? []),
  );
  return {
    items: useMemo(() => read.flatMap(({ data }) => data as T[]), [read]),
    complete: read.length === wanted?.length,
    unavailable: read.find((month) => month.unavailable)?.unavailable,
  };
}
