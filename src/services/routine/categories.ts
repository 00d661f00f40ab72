import { z } from 'zod';

import { newId } from '@/services/ids';
import * as field from '@/services/records/fields';
import type { Edit } from '@/services/records/transaction';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { lineOfText } from '@/services/text';
import type { RoutineCategory } from '@/types/routine';

import { routineRecord } from './records';

export const LONGEST_CATEGORY = 30;
export const NAME_THE_CATEGORY = 'Type a name for the category, such as Bedtime.';

export type CategoryValues = Omit<RoutineCategory, 'id'>;

function namesake(name: string, categories: RoutineCategory[]): RoutineCategory | undefined {
  return categories.find((category) => category.name.toLowerCase() === name.toLowerCase());
}

export function categoryForm(others: RoutineCategory[]): z.ZodType<CategoryValues, CategoryValues> {
  return z.object({
    name: lineOfText(LONGEST_CATEGORY, NAME_THE_CATEGORY).refine(
      (name) => !namesake(name, others),
      'You already have a category with that name. Choose another.',
    ),
    color: field.color,
  });
}

export function unusedColor(categories: RoutineCategory[]): string {
  const free = Object.values(WORD_CLASSES).find(({ fill }) =>
    categories.every(({ color }) => color !== fill),
  );
  return (free ?? WORD_CLASSES.describing).fill;
}

/** The id of the category with this name, and the categories with it added if it was not there. */
export function findOrAdd(
  wanted: CategoryValues,
  categories: RoutineCategory[],
): { categoryId: string; categories: RoutineCategory[] } {
  const found = namesake(wanted.name, categories);
  if (found) return { categoryId: found.id, categories };
  const id = newId();
  return {
    categoryId: id,
    categories: [...categories, { id, name: wanted.name, color: wanted.color }],
  };
}

export function saveCategory(id: string | undefined, values: CategoryValues): Edit {
  return (transaction) =>
    transaction.update(routineRecord, ({ categories, steps }) => ({
      steps,
      categories: id
        ? categories.map((category) => (category.id === id ? { id, ...values } : category))
        : findOrAdd(values, categories).categories,
    }));
}

export function deleteCategory(id: string): Edit {
  return (transaction) =>
    transaction.update(routineRecord, ({ categories, steps }) => ({
      categories: categories.filter((category) => category.id !== id),
      steps: steps.map((step) => (step.categoryId === id ? { ...step, categoryId: null } : step)),
    }));
}
