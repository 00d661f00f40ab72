import { newId } from '@/services/ids';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import type { RoutineCategory } from '@/types/routine';

export const LONGEST_CATEGORY = 30;
export const NAME_THE_CATEGORY = 'Type a name for the category, such as Bedtime.';

export type CategoryValues = Omit<RoutineCategory, 'id'>;

export function namesake(name: string, categories: RoutineCategory[]): RoutineCategory | undefined {
  return categories.find((category) => category.name.toLowerCase() === name.toLowerCase());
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
