import { timeInWords } from '@/services/clock';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import { daysInWords } from './weekdays';

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What the child sees under a step's label. */
export function timeAndCategory(
  step: RoutineStep,
  categories: RoutineCategory[],
  uses24HourClock: boolean,
): string {
  return dotted(
    step.time && timeInWords(step.time, uses24HourClock),
    categories.find(({ id }) => id === step.categoryId)?.name,
  );
}

export function daysAndLength({ weekdays, minutes }: RoutineStep): string {
  return dotted(daysInWords(weekdays), minutes !== null && `${minutes}\u00A0min`);
}
