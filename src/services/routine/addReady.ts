import { hasRoom, type Plan } from '@/services/billing/plan';
import type { Edit } from '@/services/records/transaction';
import type { Routine, RoutineStep } from '@/types/routine';

import { newStep } from './blanks';
import { findOrAdd, namesake } from './categories';
import { afterCategory, endOfDaytime, insertedAt } from './order';
import { MORNING, READY_ROUTINES, readySample, type ReadyRoutine } from './readyMade';
import { routineRecord } from './records';
import { needRoom } from './steps';

export type Way = 'alongside' | 'replacingSample';

/** For each of its steps, the one with that label or picture that its category already has. */
function twinsOf(ready: ReadyRoutine, { categories, steps }: Routine): (RoutineStep | undefined)[] {
  const category = namesake(ready.category.name, categories);
  const present = steps.filter(({ categoryId }) => categoryId === category?.id);
  return ready.steps.map(({ label, imagePath }) =>
    present.find(
      (step) => step.label.toLowerCase() === label.toLowerCase() || step.imagePath === imagePath,
    ),
  );
}

export function stepsLacking(ready: ReadyRoutine, routine: Routine): number {
  return twinsOf(ready, routine).filter((twin) => !twin).length;
}

/** The sample is among them only for a family that has none of it left. */
export function routinesOnOffer(routine: Routine): ReadyRoutine[] {
  if (routine.steps.some((step) => step.isSample)) return READY_ROUTINES;
  return [...READY_ROUTINES, ...readySample().filter((ready) => stepsLacking(ready, routine) > 0)];
}

/** A category goes with the sample only if nothing else was in it. */
function withoutSample({ categories, steps }: Routine): Routine {
  const own = steps.filter((step) => !step.isSample);
  const isUsed = (id: string, by: RoutineStep[]): boolean =>
    by.some((step) => step.categoryId === id);
  return {
    categories: categories.filter(({ id }) => isUsed(id, own) || !isUsed(id, steps)),
    steps: own,
  };
}

/** The ways in which the whole of a ready-made routine fits. */
export function waysToAdd(ready: ReadyRoutine, routine: Routine, plan: Plan): Record<Way, boolean> {
  const fitsIn = (kept: Routine): boolean =>
    hasRoom(plan, 'steps', kept.steps.length, stepsLacking(ready, kept));
  const twins = twinsOf(ready, routine);
  const hasOtherSample = routine.steps.some((step) => step.isSample && !twins.includes(step));
  return {
    alongside: fitsIn(routine),
    replacingSample: hasOtherSample && fitsIn(withoutSample(routine)),
  };
}

function placeInDay({ category: { name }, follows }: ReadyRoutine, routine: Routine): number {
  const after = (category: string): number =>
    afterCategory(namesake(category, routine.categories)?.id, routine.steps);
  if (name === MORNING) return 0;
  return after(name) || (follows && after(follows)) || endOfDaytime(routine);
}

/** The steps that are there stay, ticks and all, and those that are lacking go in between them. */
function withReady(ready: ReadyRoutine, routine: Routine): Routine {
  const { categoryId, categories } = findOrAdd(ready.category, routine.categories);
  const twins = twinsOf(ready, routine);
  const firstTwin = twins.find(Boolean);
  let { steps } = routine;
  let next = firstTwin ? steps.indexOf(firstTwin) : placeInDay(ready, routine);

  for (const [index, wanted] of ready.steps.entries()) {
    const twin = twins[index];
    if (twin) {
      next = steps.findIndex(({ id }) => id === twin.id) + 1;
      steps = steps.map((step) =>
        step.id === twin.id && step.isSample ? { ...step, ...wanted } : step,
      );
    } else {
      steps = insertedAt(next++, newStep({ ...wanted, categoryId }), steps);
    }
  }
  return { categories, steps };
}

export function addReadyRoutine(ready: ReadyRoutine, way: Way, plan: Plan): Edit {
  return (transaction) =>
    transaction.update(routineRecord, (saved) => {
      const kept = way === 'replacingSample' ? withoutSample(saved) : saved;
      needRoom(plan, kept.steps.length, stepsLacking(ready, kept));
      return withReady(ready, kept);
    });
}
