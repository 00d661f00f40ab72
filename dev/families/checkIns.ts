import { isWeekend } from 'date-fns/isWeekend';

import { localDate, monthOf } from '@/services/calendar';
import type { Edit } from '@/services/records/transaction';
import { datesEnding, daysBefore } from '@/services/tracker/dates';
import { checkInsRecord } from '@/services/tracker/records';
import type { CheckIn } from '@/types/tracker';

import type { LivedIn } from './names';

const DAYS_LIVED: Record<LivedIn, number> = { premium: 95, large: 5 * 365 };

const CHALLENGES = ['loud noise', 'change of plan', 'getting dressed', 'waiting', 'hair washing'];
const HELPS = ['quiet time', 'the swing', 'a cuddle', 'ear defenders', 'music', 'a warm bath'];

const GOOD_NOTES = [
  'Asked for more juice with three tiles, all alone.',
  'Sat with us in the café for a whole drink.',
  'Shoes on by the second try.',
  'Laughed all the way home on the bus.',
];
const HARD_NOTES = [
  'The hand dryer was too much. We left early.',
  'Awake at four and never quite settled.',
  'Tapped “hurt”, but we couldn’t find where.',
];

/** Numbers from 0 to 1 that look random and are the same on every run. */
function dice(): () => number {
  let state = 2718;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const rating = (level: number): number => Math.min(5, Math.max(1, Math.round(level)));

/** Sleep and time outdoors go with better days, and school with tenser ones. */
function liveDay(date: string, roll: () => number): CheckIn[] {
  // Squared, so that the first of a list is a clear favourite.
  const pick = (from: string[]): string[] =>
    from.slice(Math.floor(roll() ** 2 * from.length)).slice(0, 1);
  const wobble = (): number => (roll() - 0.5) * 1.4;
  const at = (hour: number): Pick<CheckIn, 'id' | 'date' | 'createdAt' | 'updatedAt'> => {
    const moment = new Date(`${date}T12:00`);
    moment.setHours(hour, Math.floor(roll() * 60));
    return {
      id: `${date}-${hour}`,
      date,
      createdAt: moment.toISOString(),
      updatedAt: moment.toISOString(),
    };
  };

  const school = !isWeekend(`${date}T12:00`);
  const had = { school, outdoors: roll() < 0.35, therapy: roll() < 0.15, visitors: roll() < 0.1 };
  const sleepHours = 6.5 + Math.floor(roll() * 9) / 2;
  const ease = (sleepHours - 8.5) * 0.35;
  const mood = rating(3.1 + ease + (had.outdoors ? 0.9 : 0) + wobble());
  const stress = rating(2 - ease + (school ? 0.9 : 0) + (had.visitors ? 0.8 : 0) + wobble());

  const evening: CheckIn = {
    ...at(19),
    mood,
    energy: rating(3.2 + ease + wobble()),
    stress,
    sleepHours,
    tags: Object.entries(had).flatMap(([tag, happened]) => (happened ? tag : [])),
    challenges: pick(CHALLENGES).filter(() => stress >= 3),
    helps: pick(HELPS).filter(() => stress >= 2),
    notes: roll() < 0.25 ? pick(mood >= 3 ? GOOD_NOTES : HARD_NOTES).join() : '',
  };
  if (roll() > 0.15) return [evening];
  const morning = {
    ...at(8),
    mood: rating(mood + wobble()),
    stress: null,
    challenges: [],
    helps: [],
    notes: '',
  };
  return [{ ...evening, ...morning }, evening];
}

/** Up to yesterday, which leaves today's check-in to be made. */
export function growCheckIns(family: LivedIn): Edit {
  return async (transaction) => {
    const roll = dice();
    // Newest first, so that both families have the same recent gaps.
    const dates = datesEnding(daysBefore(localDate(), 1), DAYS_LIVED[family]).reverse();
    for (const month of new Set(dates.map(monthOf))) {
      const checkIns = dates
        .filter((date) => monthOf(date) === month)
        .flatMap((date) => (roll() > 0.83 ? [] : liveDay(date, roll)));
      if (checkIns.length > 0) await transaction.write(checkInsRecord(month), checkIns);
    }
  };
}
