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

/** A new step goes in by its time or its category, which may be out of view. */
export function whereAdded(id: string, steps: RoutineStep[]): string {
  const place = steps.findIndex((step) => step.id === id);
  const before = steps[place - 1];
  return before ? `Added after “${before.label}”.` : 'Added at the start of the day.';
}
