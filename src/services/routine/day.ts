import { stepsInPlan, type Plan } from '@/services/billing/plan';
import type { RoutineStep } from '@/types/routine';

import { afterLast } from './order';

/** The weekday of a local date, 0 for Sunday. It is read in UTC, where no clock ever changes. */
export function weekdayOf(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function stepsOfWeekday(weekday: number, steps: RoutineStep[], plan: Plan): RoutineStep[] {
  return stepsInPlan(plan, steps).filter((step) => step.weekdays.includes(weekday));
}

/** The steps that Kid mode shows on a local date. */
export function stepsOn(date: string, steps: RoutineStep[], plan: Plan): RoutineStep[] {
  return stepsOfWeekday(weekdayOf(date), steps, plan).filter((step) => step.skippedOn !== date);
}

/**
 * The place of the step after the last ticked one, so that a missed tick does not hold up the
 * day. It lies past the last step once the day is finished.
 */
export function currentPlace(steps: RoutineStep[], tickedIds: readonly string[]): number {
  const ticked = new Set(tickedIds);
  return afterLast(steps, ({ id }) => ticked.has(id));
}

/** How long a step's timer runs. A length saved under premium is kept, and runs shorter without. */
export function minutesInPlan(plan: Plan, { minutes }: RoutineStep): number | null {
  return minutes && Math.min(minutes, plan.longestStepMinutes);
}
