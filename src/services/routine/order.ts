import type { Routine, RoutineStep } from '@/types/routine';

import { namesake } from './categories';

export const BEDTIME = 'Bedtime';
/** From this time on, a step may well come after those of Bedtime. */
const NIGHTFALL = '19:00';

export function renumbered(steps: RoutineStep[]): RoutineStep[] {
  return steps.map((step, position) => (step.position === position ? step : { ...step, position }));
}

export function insertedAt(place: number, added: RoutineStep, steps: RoutineStep[]): RoutineStep[] {
  return renumbered([...steps.slice(0, place), added, ...steps.slice(place)]);
}

/** The place after the last step that passes a test, which is 0 where none does. */
export function afterLast(steps: RoutineStep[], test: (step: RoutineStep) => boolean): number {
  return steps.map(test).lastIndexOf(true) + 1;
}

/** The place after a category's last step, which is 0 where it has none. */
export function afterCategory(categoryId: string | null | undefined, steps: RoutineStep[]): number {
  return categoryId ? afterLast(steps, (step) => step.categoryId === categoryId) : 0;
}

/** The end of the list, but ahead of any Bedtime steps that close it. */
export function endOfDaytime({ categories, steps }: Routine): number {
  const bedtime = namesake(BEDTIME, categories);
  return afterLast(steps, ({ categoryId }) => categoryId !== bedtime?.id);
}

/** A new step follows its category's last step, as nearly as its time allows. */
export function placeFor(
  { categoryId, time }: Pick<RoutineStep, 'categoryId' | 'time'>,
  routine: Routine,
): number {
  const { steps } = routine;
  const end = time && time >= NIGHTFALL ? steps.length : endOfDaytime(routine);
  const byCategory = afterCategory(categoryId, steps) || end;
  if (!time) return byCategory;
  const firstLater = steps.findIndex((step) => !!step.time && step.time > time);
  const sooner = firstLater < 0 ? steps : steps.slice(0, firstLater);
  const earliest = afterLast(sooner, (step) => !!step.time);
  return Math.max(earliest, Math.min(sooner.length, byCategory));
}
