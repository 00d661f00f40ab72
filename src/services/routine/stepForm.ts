import { z } from 'zod';

import type { Plan } from '@/services/billing/plan';
import { lineOfText } from '@/services/text';
import type { RoutineStep } from '@/types/routine';

import { LONGEST_CATEGORY, NAME_THE_CATEGORY } from './categories';

/** Stands in the form for the category that is being named there. No saved id has a space. */
export const NEW_CATEGORY = 'new category';

export const CHOOSE_A_DAY = 'Choose at least one day.';

export const stepForm = z
  .object({
    label: lineOfText(30, 'Type a label for the step, such as Brush teeth.'),
    imagePath: z.string().nullable(),
    audioPath: z.string().nullable(),
    categoryId: z.string().nullable(),
    newCategory: lineOfText(LONGEST_CATEGORY),
    time: z.string().nullable(),
    weekdays: z.array(z.int()).min(1, CHOOSE_A_DAY),
    minutes: z.int().nullable(),
  })
  .refine(({ categoryId, newCategory }) => categoryId !== NEW_CATEGORY || newCategory !== '', {
    path: ['newCategory'],
    message: NAME_THE_CATEGORY,
  });

export type StepValues = z.infer<typeof stepForm>;

export function valuesOf(step: RoutineStep): StepValues {
  const { label, imagePath, audioPath, categoryId, time, weekdays, minutes } = step;
  return { label, imagePath, audioPath, categoryId, newCategory: '', time, weekdays, minutes };
}

/** From 0 for none: each minute up to ten, then in fives. A saved length always stays on offer. */
export function lengthsOnOffer(plan: Plan, saved: number | null): number[] {
  const usual = Array.from({ length: plan.longestStepMinutes + 1 }, (_, minutes) => minutes).filter(
    (minutes) => minutes <= 10 || minutes % 5 === 0,
  );
  return [...new Set([...usual, saved ?? 0])].sort((a, b) => a - b);
}
