import { hasRoom, stepsInPlan, type Plan } from '@/services/billing/plan';
import { newId } from '@/services/ids';
import { Refusal } from '@/services/records/saveFailure';
import type { Edit } from '@/services/records/transaction';
import type { RoutineStep } from '@/types/routine';

import { newStep } from './blanks';
import { findOrAdd, unusedColor } from './categories';
import { insertedAt, placeFor, renumbered } from './order';
import { routineRecord } from './records';
import { NEW_CATEGORY, type StepValues } from './stepForm';

export function needRoom(plan: Plan, present: number, adding: number): void {
  if (hasRoom(plan, 'steps', present, adding)) return;
  throw new Refusal(
    `The demo has room for ${plan.steps} steps. Delete a step or subscribe to add more.`,
  );
}

export function editable(id: string, steps: RoutineStep[], plan: Plan): RoutineStep {
  const found = stepsInPlan(plan, steps).find((step) => step.id === id);
  if (found) return found;
  throw new Refusal('That step cannot be changed in the demo. Subscribe to change it.');
}

function changeSteps(change: (steps: RoutineStep[]) => RoutineStep[]): Edit {
  return (transaction) =>
    transaction.update(routineRecord, (routine) => ({ ...routine, steps: change(routine.steps) }));
}

const withChanges = (
  target: RoutineStep,
  changes: Partial<RoutineStep>,
  steps: RoutineStep[],
): RoutineStep[] => steps.map((step) => (step === target ? { ...step, ...changes } : step));

/** With no id it adds a step. A saved sample is the family's own, and is never replaced. */
export function saveStep(
  id: string | undefined,
  { newCategory, ...values }: StepValues,
  plan: Plan,
  idIfNew: string = newId(),
): Edit {
  return (transaction) =>
    transaction.update(routineRecord, ({ categories: present, steps }) => {
      const { categoryId, categories } =
        values.categoryId === NEW_CATEGORY
          ? findOrAdd({ name: newCategory, color: unusedColor(present) }, present)
          : { categoryId: values.categoryId, categories: present };
      const changes = {
        ...values,
        categoryId,
        imagePath: transaction.claim(values.imagePath),
        audioPath: transaction.claim(values.audioPath),
        isSample: false,
      };
      if (id) return { categories, steps: withChanges(editable(id, steps, plan), changes, steps) };
      needRoom(plan, steps.length, 1);
      const place = placeFor(changes, { categories, steps });
      return { categories, steps: insertedAt(place, newStep({ ...changes, id: idIfNew }), steps) };
    });
}

export function deleteStep(id: string): Edit {
  return changeSteps((steps) => renumbered(steps.filter((step) => step.id !== id)));
}

/** Puts a step in the place of another, which moves along to make room. */
export function moveStep(id: string, targetId: string, plan: Plan): Edit {
  return changeSteps((steps) => {
    const moved = editable(id, steps, plan);
    const others = steps.filter((step) => step !== moved);
    return insertedAt(steps.indexOf(editable(targetId, steps, plan)), moved, others);
  });
}

/** Leaves a step out on one date. Null brings it back. */
export function skipStep(id: string, skippedOn: string | null, plan: Plan): Edit {
  return changeSteps((steps) => withChanges(editable(id, steps, plan), { skippedOn }, steps));
}
