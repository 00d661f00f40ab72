import { subDays } from 'date-fns/subDays';

import { localDate, monthOf } from '@/services/calendar';
import { libraryPath } from '@/services/pictures/paths';
import type { Edit } from '@/services/records/transaction';
import { newStep } from '@/services/routine/blanks';
import { routineRecord, ticksRecord } from '@/services/routine/records';
import { WEEKDAYS, WEEKEND } from '@/services/routine/weekdays';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import type { RoutineCategory, RoutineStep, StepCompletion } from '@/types/routine';

import type { LivedIn } from './names';

const SIZES = { premium: { steps: 15, days: 90 }, large: { steps: 100, days: 5 * 365 } };
const MOST_TICKS_A_DAY = 20;

const CATEGORIES: RoutineCategory[] = [
  { id: 'morning', name: 'Morning', color: WORD_CLASSES.people.fill },
  { id: 'daytime', name: 'Daytime', color: WORD_CLASSES.describing.fill },
  { id: 'bedtime', name: 'Bedtime', color: WORD_CLASSES.questions.fill },
];

type Habit = [label: string, picture: string, categoryId: string, more?: Partial<RoutineStep>];

const HABITS: Habit[] = [
  ['Wake up', 'wake-up', 'morning', { time: '07:00' }],
  ['Get dressed', 'get-dressed', 'morning', { minutes: 10 }],
  ['Breakfast', 'breakfast', 'morning', { time: '07:30' }],
  ['Brush teeth', 'brush-teeth', 'morning', { minutes: 2 }],
  ['Shoes on', 'shoes', 'morning'],
  ['School', 'school', 'daytime', { time: '08:30', weekdays: WEEKDAYS }],
  ['Park', 'park', 'daytime', { time: '10:00', weekdays: WEEKEND }],
  ['Wash hands', 'wash-hands', 'daytime', { minutes: 1 }],
  ['Swimming', 'swim', 'daytime', { time: '16:00', weekdays: [1] }],
  ['Tidy up', 'tidy-up', 'daytime', { minutes: 5 }],
  ['Dinner', 'dinner', 'daytime', { time: '17:30' }],
  ['Bath', 'bath', 'bedtime', { time: '18:30', minutes: 15 }],
  ['Pyjamas', 'pyjamas', 'bedtime'],
  ['Story', 'story', 'bedtime'],
  ['Bed', 'bed', 'bedtime', { time: '19:30' }],
];

function stepsUpTo(count: number): RoutineStep[] {
  const rounds = Array.from({ length: Math.ceil(count / HABITS.length) }, (_, round) =>
    HABITS.map(([label, picture, categoryId, more], index): RoutineStep => {
      const position = round * HABITS.length + index;
      return newStep({
        id: `step-${position}`,
        categoryId,
        label: round === 0 ? label : `${label} ${round + 1}`,
        imagePath: libraryPath(picture),
        position,
        ...more,
      });
    }),
  );
  return rounds.flat().slice(0, count);
}

/** The ticks of each month, up to yesterday. About one step in nine is missed. */
function ticksByMonth(steps: RoutineStep[], days: number): Map<string, StepCompletion[]> {
  const months = new Map<string, StepCompletion[]>();
  for (let ago = days; ago > 0; ago--) {
    const day = subDays(Date.now(), ago);
    const date = localDate(day);
    const weekday = day.getDay();
    const ticks = months.get(monthOf(date)) ?? [];
    months.set(monthOf(date), ticks);
    const done = steps
      .filter(({ weekdays, position }) => weekdays.includes(weekday) && (position + ago) % 9 > 0)
      .slice(0, MOST_TICKS_A_DAY);
    for (const { id, position, time } of done) {
      const completedAt = `${date}T${time ?? '12:00'}:00Z`;
      ticks.push({ id: `tick-${ago}-${position}`, stepId: id, date, completedAt });
    }
  }
  return months;
}

export function growRoutine(family: LivedIn): Edit {
  return async (transaction) => {
    const steps = stepsUpTo(SIZES[family].steps);
    await transaction.write(routineRecord, { categories: CATEGORIES, steps });
    for (const [month, ticks] of ticksByMonth(steps, SIZES[family].days)) {
      await transaction.replace(ticksRecord(month), ticks);
    }
  };
}
