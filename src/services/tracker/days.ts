import type { CheckIn, LoggedDay, Measure } from '@/types/tracker';

import { daysBefore } from './dates';

export interface Average {
  /** Null where there is nothing to average. */
  value: number | null;
  /** How many values are behind it. */
  count: number;
}

/** What was not logged is left out, and never counts as a zero. */
export function averageOf(logged: Record<Measure, number | null>[], measure: Measure): Average {
  const values = logged.flatMap((one) => one[measure] ?? []);
  const sum = values.reduce((total, value) => total + value, 0);
  return { value: values.length > 0 ? sum / values.length : null, count: values.length };
}

function latestFirst(a: CheckIn, b: CheckIn): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

/** Newest first. A day's ratings are averaged, and its sleep is the latest that was logged. */
export function daysOf(checkIns: CheckIn[]): LoggedDay[] {
  const byDate = new Map<string, CheckIn[]>();
  // Reversed, so that of two from the same moment the one saved last comes first.
  for (const checkIn of [...checkIns].reverse().sort(latestFirst)) {
    byDate.set(checkIn.date, [...(byDate.get(checkIn.date) ?? []), checkIn]);
  }
  return [...byDate].map(([date, ofDay]) => ({
    date,
    checkIns: ofDay,
    mood: averageOf(ofDay, 'mood').value,
    energy: averageOf(ofDay, 'energy').value,
    stress: averageOf(ofDay, 'stress').value,
    sleepHours: ofDay.find(({ sleepHours }) => sleepHours !== null)?.sleepHours ?? null,
  }));
}

export function sleepOn(date: string, checkIns: CheckIn[]): number | null {
  return daysOf(checkIns.filter((checkIn) => checkIn.date === date))[0]?.sleepHours ?? null;
}

/** The logged days among the `length` days that end on `last`. */
export function daysWithin(days: LoggedDay[], last: string, length: number): LoggedDay[] {
  const first = daysBefore(last, length - 1);
  return days.filter(({ date }) => date >= first && date <= last);
}
