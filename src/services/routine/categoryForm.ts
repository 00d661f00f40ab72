import { z } from 'zod';

import type { Plan } from '@/services/billing/plan';
import * as field from '@/services/records/fields';
import type { Edit } from '@/services/records/transaction';
import { lineOfText } from '@/services/text';
import type { RoutineCategory } from '@/types/routine';

import {
  findOrAdd,
  LONGEST_CATEGORY,
  NAME_THE_CATEGORY,
  namesake,
  type CategoryValues,
} from './categories';
import { renumbered } from './order';
import { routineRecord } from './records';
import { editable } from './steps';
import { DAY_SETS } from './weekdays';

type FormValues = CategoryValues & {
  /** The label of the set of days that all its steps take. Null leaves each step its own. */
  daySet: string | null;
};

export function categoryForm(others: RoutineCategory[]): z.ZodType<FormValues, FormValues> {
  return z.object({
    name: lineOfText(LONGEST_CATEGORY, NAME_THE_CATEGORY).refine(
      (name) => !namesake(name, others),
      'You already have a category with that name. Choose another.',
    ),
    color: field.color,
    daySet: z.string().nullable(),
  });
}

export function saveCategory(
  id: string | undefined,
  { daySet, ...values }: FormValues,
  plan: Plan,
): Edit {
  const weekdays = DAY_SETS.find(({ label }) => label === daySet)?.days;
  return (transaction) =>
    transaction.update(routineRecord, ({ categories, steps }) => ({
      categories: id
        ? categories.map((category) => (category.id === id ? { id, ...values } : category))
        : findOrAdd(values, categories).categories,
      steps: steps.map((step) =>
        weekdays && step.categoryId === id
          ? { ...editable(step.id, steps, plan), weekdays, isSample: false }
          : step,
      ),
    }));
}

export function deleteCategory(id: string, { withSteps = false } = {}): Edit {
  return (transaction) =>
    transaction.update(routineRecord, ({ categories, steps }) => ({
      categories: categories.filter((category) => category.id !== id),
      steps: withSteps
        ? renumbered(steps.filter((step) => step.categoryId !== id))
        : steps.map((step) => (step.categoryId === id ? { ...step, categoryId: null } : step)),
    }));
}
