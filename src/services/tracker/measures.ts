import { counted } from '@/services/text';
import type { Measure, Rating } from '@/types/tracker';

export const TOP_RATING = 5;
export const LONGEST_SLEEP = 16;

export const RATINGS: readonly Rating[] = ['mood', 'energy', 'stress'];
export const MEASURES: readonly Measure[] = [...RATINGS, 'sleepHours'];

export const MEASURE_NAMES: Record<Measure, string> = {
  mood: 'Mood',
  energy: 'Energy',
  stress: 'Stress',
  sleepHours: 'Sleep',
};

/** What each rating means, from 1 up. */
export const RATING_WORDS: Record<Rating, readonly string[]> = {
  mood: ['Very low', 'Low', 'Okay', 'Good', 'Very good'],
  energy: ['Worn out', 'Tired', 'Steady', 'Lively', 'Full of go'],
  stress: ['Calm', 'Settled', 'Uneasy', 'Tense', 'Very tense'],
};

/** To one decimal place. The nudge rounds up a half that floating point holds as a hair less. */
export function toTenth(value: number): number {
  return (Math.sign(value) * Math.round(Math.abs(value) * 10 + 1e-9)) / 10 || 0;
}

export function averageText(value: number): string {
  return toTenth(value).toFixed(1);
}

/** Such as "3.5 out of 5" or "8 hours". */
export function valueInWords(measure: Measure, value: number): string {
  const rounded = toTenth(value);
  return measure === 'sleepHours' ? counted(rounded, 'hour') : `${rounded} out of ${TOP_RATING}`;
}
