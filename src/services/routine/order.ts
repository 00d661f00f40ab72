import type { RoutineStep } from '@/types/routine';

export function renumbered(steps: RoutineStep[]): RoutineStep[] {
  return steps.map((step, position) => (step.position === position ? step : { ...step, position }));
}

export function insertedAt(
  place: number,
  added: RoutineStep[],
  steps: RoutineStep[],
): RoutineStep[] {
  return renumbered([...steps.slice(0, place), ...added, ...steps.slice(place)]);
}

/** The place after the last step that passes a test, which is 0 where none does. */
export function afterLast(steps: RoutineStep[], test: (step: RoutineStep) => boolean): number {
  return steps.map(test).lastIndexOf(true) + 1;
}

/** A new step follows its category's last step, as nearly as its time allows. */
export function placeFor(
  { categoryId, time }: Pick<RoutineStep, 'categoryId' | 'time'>,
  steps: RoutineStep[],
): number {
  const byCategory =
    afterLast(steps, (step) => !!categoryId && step.categoryId === categoryId) || steps.length;
  if (!time) return byCategory;
  const firstLater = steps.findIndex((step) => !!step.time && step.time > time);
  const sooner = firstLater < 0 ? steps : steps.slice(0, firstLater);
  const earliest = afterLast(sooner, (step) => !!step.time);
  return Math.max(earliest, Math.min(sooner.length, byCategory));
}
