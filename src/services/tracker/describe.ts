import type { CheckIn } from '@/types/tracker';

import { ENTRY_LISTS, LIST_NAMES } from './entries';
import { MEASURE_NAMES, MEASURES, valueInWords } from './measures';

/** All that a check-in holds, for a screen reader. */
export function describeCheckIn(checkIn: CheckIn): string {
  const measures = MEASURES.map((measure) => {
    const value = checkIn[measure];
    return value !== null && `${MEASURE_NAMES[measure]} ${valueInWords(measure, value)}`;
  });
  const lists = ENTRY_LISTS.map(
    (list) => checkIn[list].length > 0 && `${LIST_NAMES[list].title}: ${checkIn[list].join(', ')}`,
  );
  return [...measures, ...lists, checkIn.notes].filter(Boolean).join('. ');
}
