import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { localDate, monthOf } from '@/services/calendar';
import { localTime, timeInWords } from '@/services/clock';
import type { CheckIn } from '@/types/tracker';

export function daysBefore(date: string, count: number): string {
  return localDate(addDays(parseISO(date), -count));
}

/** A run of dates, oldest first. */
export function datesEnding(last: string, length: number): string[] {
  return Array.from({ length }, (_, index) => daysBefore(last, length - 1 - index));
}

/** The months that a run of dates touches, newest first. */
export function monthsEnding(last: string, length: number): string[] {
  return [...new Set(datesEnding(last, length).map(monthOf))].reverse();
}

export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function dayName(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === daysBefore(today, 1)) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** The hour at which a backdated check-in was written says nothing about its day. */
export function timeOf({ date, createdAt }: CheckIn, uses24HourClock: boolean): string {
  const written = new Date(createdAt);
  if (localDate(written) !== date) return 'Added on another day';
  return timeInWords(localTime(written), uses24HourClock);
}
