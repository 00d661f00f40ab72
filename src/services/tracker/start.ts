import { localDate, monthOf } from '@/services/calendar';
import type { Reader } from '@/services/records/transaction';
import type { CheckIn, CheckInPlace } from '@/types/tracker';

import { suggestionsFrom, type Suggestions } from './entries';
import { formValues, type CheckInValues } from './form';
import { checkInsRecord, loggedMonths } from './records';

/** Months with no check-in are not counted, so a long break loses no suggestion. */
const MONTHS_OF_SUGGESTIONS = 3;

/** All that the form needs to open. */
export interface CheckInStart {
  original?: CheckIn;
  defaults: CheckInValues;
  suggestions: Suggestions;
}

export function startFrom(recent: CheckIn[], original?: CheckIn): CheckInStart {
  return {
    original,
    defaults: formValues(original, localDate()),
    suggestions: suggestionsFrom(recent),
  };
}

/** If the check-in at `place` has gone, the form is a new one, so a draft of it can be saved. */
export async function readStart(saved: Reader, place?: CheckInPlace): Promise<CheckInStart> {
  const read = (month: string): Promise<CheckIn[]> =>
    saved.read(checkInsRecord(month)).catch(() => []);
  const months = await loggedMonths(saved).catch(() => []);
  const recent = await Promise.all(months.slice(0, MONTHS_OF_SUGGESTIONS).map(read));
  const original = place && (await read(monthOf(place.date))).find(({ id }) => id === place.id);
  return startFrom(recent.flat(), original);
}
