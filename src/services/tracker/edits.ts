import { localDate, monthOf } from '@/services/calendar';
import { newId } from '@/services/ids';
import { Refusal } from '@/services/records/saveFailure';
import type { Edit } from '@/services/records/transaction';
import { tidy } from '@/services/text';
import type { CheckIn, CheckInPlace } from '@/types/tracker';

import { sleepOn } from './days';
import { ENTRY_LISTS, withTyped, type Suggestions } from './entries';
import { SLEEP_OF_THE_DAY, type CheckInValues } from './form';
import { MEASURES } from './measures';
import { checkInsRecord } from './records';

/** A month's record goes with its last check-in, so the keys alone say what is stored. */
export function deleteCheckIn({ id, date }: CheckInPlace): Edit {
  const record = checkInsRecord(monthOf(date));
  return (transaction) =>
    transaction.update(record, (checkIns) => {
      const others = checkIns.filter((checkIn) => checkIn.id !== id);
      return others.length > 0 ? others : record.empty;
    });
}

/** Adds a check-in, or saves over `original`, which moves if its date is now in another month. */
export function saveCheckIn(
  { typed, ...chosen }: CheckInValues,
  known: Suggestions,
  original?: CheckIn,
): Edit {
  return async (transaction) => {
    const values = { ...chosen };
    for (const list of ENTRY_LISTS) {
      values[list] = withTyped(list, chosen[list], typed[list], known[list]);
    }

    const isBlank =
      MEASURES.every((measure) => typeof values[measure] !== 'number') &&
      ENTRY_LISTS.every((list) => values[list].length === 0) &&
      tidy(values.notes) === '';
    if (isBlank) throw new Refusal('This check-in is empty. Choose or write at least one thing.');
    if (values.date > localDate() && values.date !== original?.date) {
      throw new Refusal('That day hasn’t come yet. Choose today or an earlier day.');
    }

    const month = monthOf(values.date);
    if (original && monthOf(original.date) !== month) await deleteCheckIn(original)(transaction);

    await transaction.update(checkInsRecord(month), (checkIns) => {
      const now = new Date().toISOString();
      const { date, sleepHours } = values;
      const saved: CheckIn = {
        ...values,
        id: original?.id ?? newId(),
        sleepHours: sleepHours === SLEEP_OF_THE_DAY ? sleepOn(date, checkIns) : sleepHours,
        createdAt: original?.createdAt ?? now,
        updatedAt: now,
      };
      return checkIns.some(({ id }) => id === saved.id)
        ? checkIns.map((checkIn) => (checkIn.id === saved.id ? saved : checkIn))
        : [...checkIns, saved];
    });
  };
}
