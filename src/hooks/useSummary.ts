import { useMemo } from 'react';

import type { Held } from '@/services/records/records';
import { monthsEnding } from '@/services/tracker/dates';
import { checkInsRecord } from '@/services/tracker/records';
import { summarise, type Summary } from '@/services/tracker/summary';

import { useMonthly } from './useMonthly';
import { useToday } from './useToday';

/** The summary of the last `length` days, once all the months that it needs have been read. */
export function useSummary(length: number): { summary?: Summary } & Pick<Held, 'unavailable'> {
  const today = useToday();
  const months = useMemo(() => monthsEnding(today, 2 * length), [today, length]);
  const { items, complete, unavailable } = useMonthly(checkInsRecord, months);
  const summary = useMemo(
    () => (complete ? summarise(items, today, length) : undefined),
    [complete, items, today, length],
  );
  return { summary, unavailable };
}
