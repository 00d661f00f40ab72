import { counted } from '@/services/text';
import type { CheckIn, Measure } from '@/types/tracker';

import { datesEnding, daysBefore, formatDate } from './dates';
import { averageOf, daysOf, daysWithin } from './days';
import { MEASURE_NAMES, MEASURES, toTenth, valueInWords } from './measures';

export const WEEK = 7;

export interface Trend {
  measure: Measure;
  average: number | null;
  /** How many days are behind the average. */
  days: number;
  /** Since the period before. Null unless both periods have an average. */
  change: number | null;
  /** Every day of the period, oldest first. A gap is null. */
  series: { date: string; value: number | null }[];
}

export interface Summary {
  length: number;
  daysLogged: number;
  trends: Trend[];
}

/** Covers the `length` days that end today, beside the same number of days before them. */
export function summarise(checkIns: CheckIn[], today: string, length: number): Summary {
  const days = daysOf(checkIns);
  const current = daysWithin(days, today, length);
  const earlier = daysWithin(days, daysBefore(today, length), length);
  const byDate = new Map(current.map((day) => [day.date, day]));
  const dates = datesEnding(today, length);

  const trends = MEASURES.map((measure): Trend => {
    const { value: average, count } = averageOf(current, measure);
    const before = averageOf(earlier, measure).value;
    return {
      measure,
      average,
      days: count,
      change: average === null || before === null ? null : average - before,
      series: dates.map((date) => ({ date, value: byDate.get(date)?.[measure] ?? null })),
    };
  });
  return { length, daysLogged: current.length, trends };
}

export function periodBefore(length: number): string {
  return length === WEEK ? 'the week before' : `the ${length} days before`;
}

function changeInWords({ measure, change, series }: Trend): string | null {
  if (change === null) return null;
  const before = periodBefore(series.length);
  const size = Math.abs(toTenth(change));
  if (size === 0) return `The same as ${before}`;
  const amount = measure === 'sleepHours' ? counted(size, 'hour') : size;
  return `${change > 0 ? 'Up' : 'Down'} ${amount} on ${before}`;
}

export function trendInWords(trend: Trend): string {
  const { measure, average, days } = trend;
  const name = MEASURE_NAMES[measure];
  if (average === null) return `${name}: not logged`;
  const level = `${name}: average ${valueInWords(measure, average)} over ${counted(days, 'day')}`;
  return [level, changeInWords(trend)].filter(Boolean).join('. ');
}

/** All that a chart shows, for a screen reader. Only a week is short enough to name its gaps. */
export function chartInWords({ measure, series, days }: Trend): string {
  const isWeek = series.length === WEEK;
  const points = series.flatMap(({ date, value }) => {
    if (value === null && !isWeek) return [];
    const day = formatDate(date, isWeek ? 'EEEE' : 'd MMMM');
    return `${day}: ${value === null ? 'not logged' : valueInWords(measure, value)}`;
  });
  const title = `${MEASURE_NAMES[measure]} chart, ${days} of ${series.length} days logged`;
  return [title, ...points].join('. ');
}
