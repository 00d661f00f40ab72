import { encode } from '@/services/records/SavedRecord';
import { newStep } from '@/services/routine/blanks';
import { routineRecord } from '@/services/routine/records';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import type { App } from './app';

/** Opens a family at Kid Home, with these steps in place of its own. */
export async function openWithSteps(
  app: App,
  query: string,
  steps: Partial<RoutineStep>[],
  categories: RoutineCategory[] = [],
) {
  const routine = {
    categories,
    steps: steps.map((step, position) => newStep({ ...step, position })),
  };
  await app.open(query);
  await app.storeValue(query, routineRecord.key, encode(routineRecord, routine));
  await app.open(query);
}
