import { useMemo } from 'react';

import type { Held } from '@/services/records/records';
import { ticksRecord } from '@/services/routine/records';
import { monthsEnding } from '@/services/tracker/dates';
import { daysOf, daysWithin } from '@/services/tracker/days';
import { findPatterns, type Patterns } from '@/services/tracker/patterns';
import { checkInsRecord } from '@/services/tracker/records';

import { useMonthly } from './useMonthly';
import { useToday } from './useToday';

interface Found extends Pick<Held, 'unavailable'> {
  patterns?: Patterns & { daysLogged: number };
}

/** The patterns of the last `length` days, once all the months that they need have been read. */
export function usePatterns(length: number): Found {
  const today = useToday();
  const months = useMemo(() => monthsEnding(today, length), [today, length]);
  const checkIns = useMonthly(checkInsRecord, months);
  const ticks = useMonthly(ticksRecord, months);
  const complete = checkIns.complete && ticks.complete;

  const patterns = useMemo(() => {
    if (!complete) return undefined;
    const days = daysWithin(daysOf(checkIns.items), today, length);
    // A month of ticks that could not be read would pass for a month with no steps done.
    const found = findPatterns(days, ticks.unavailable ? [] : ticks.items);
    return { ...found, daysLogged: days.length };
  }, [complete, checkIns.items, ticks.items, ticks.unavailable, today, length]);
  return { patterns, unavailable: checkIns.unavailable ?? ticks.unavailable };
}
