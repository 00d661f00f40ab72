import { stepsInPlan, type Plan } from '@/services/billing/plan';
import type { RoutineStep } from '@/types/routine';

/** The weekday of a local date, 0 for Sunday. It is read in UTC, where no clock ever changes. */
export function weekdayOf(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

/** The steps that Kid mode shows on a local date. */
export function stepsOn(date: string, steps: RoutineStep[], plan: Plan): RoutineStep[] {
  const weekday = weekdayOf(date);
  return stepsInPlan(plan, steps).filter(
    (step) => step.weekdays.includes(weekday) && step.skippedOn !== date,
  );
}

/**
 * The place of the step after the last ticked one, so that a missed tick does not hold up the
 * day. It lies past the last step once the day is finished.
 */
export function currentPlace(steps: RoutineStep[], tickedIds: readonly string[]): number {
  const ticked = new Set(tickedIds);
  return steps.map(({ id }) => ticked.has(id)).lastIndexOf(true) + 1;
}

/** How long a step's timer runs. A length saved under premium is kept, and runs shorter without. */
export function minutesInPlan(plan: Plan, { minutes }: RoutineStep): number | null {
  return minutes && Math.min(minutes, plan.longestStepMinutes);
}

/** "HH:mm" in the form of the device's clock. */
export function timeInWords(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}
