import { newId } from '@/services/ids';
import type { RoutineStep } from '@/types/routine';

import { EVERY_DAY } from './weekdays';

export function newStep(given: Partial<RoutineStep> = {}): RoutineStep {
  return {
    id: newId(),
    categoryId: null,
    label: '',
    imagePath: null,
    audioPath: null,
    time: null,
    weekdays: EVERY_DAY,
    minutes: null,
    skippedOn: null,
    position: 0,
    isSample: false,
    ...given,
  };
}
