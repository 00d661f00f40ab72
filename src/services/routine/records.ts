import { z } from 'zod';

import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Routine, StepCompletion } from '@/types/routine';

export const TICKS_PREFIX = 'ticks.';

export const routineRecord: SavedRecord<Routine> = {
  key: 'routine',
  schema: z.object({
    categories: z.array(z.object({ id: field.id, name: field.text, color: field.color })),
    steps: z.array(
      z.object({
        id: field.id,
        categoryId: field.id.nullable(),
        label: field.text,
        imagePath: field.picture.nullable(),
        audioPath: field.mediaFile.nullable(),
        time: z.iso.time({ precision: -1 }).nullable(),
        weekdays: z.array(z.int().min(0).max(6)).min(1),
        minutes: z.int().min(1).nullable(),
        skippedOn: field.date.nullable(),
        position: field.position,
        isSample: z.boolean(),
      }),
    ),
  }),
  empty: { categories: [], steps: [] },
  paths: ({ steps }) => steps.flatMap((step) => [step.imagePath, step.audioPath]),
};

const ticksOfAMonth: Omit<SavedRecord<StepCompletion[]>, 'key'> = {
  schema: z.array(
    z.object({ id: field.id, stepId: field.id, date: field.date, completedAt: field.moment }),
  ),
  empty: [],
};

/** By month and not by day, because iOS rewrites all short values together on each save. */
export function ticksRecord(month: string): SavedRecord<StepCompletion[]> {
  return { ...ticksOfAMonth, key: TICKS_PREFIX + month };
}
