import fc from 'fast-check';

import { DEMO, PREMIUM } from '@/services/billing/plan';
import { timeInWords } from '@/services/clock';
import { libraryAsset } from '@/services/pictures/paths';
import { createRecords } from '@/services/records/records';
import { addReadyRoutine } from '@/services/routine/addReady';
import { newStep } from '@/services/routine/blanks';
import { saveCategory } from '@/services/routine/categoryForm';
import { layOutSteps } from '@/services/routine/layout';
import { placeFor } from '@/services/routine/order';
import { READY_ROUTINES } from '@/services/routine/readyMade';
import { routineRecord } from '@/services/routine/records';
import { lengthsOnOffer, valuesOf } from '@/services/routine/stepForm';
import { moveStep, saveStep, skipStep } from '@/services/routine/steps';
import { daysInWords } from '@/services/routine/weekdays';

import { createFakeDisk } from '../../../test/fakeDisk';

const DAY = [
  ['morning', '07:00'],
  ['morning', null],
  ['morning', '08:00'],
  ['morning', null],
  ['night', '19:00'],
  ['night', null],
].map(([categoryId, time], position) =>
  newStep({ label: `Step ${position}`, categoryId, time, position }),
);

test.each([
  ['morning', null, 4],
  [null, null, 6],
  ['unused', null, 6],
  ['night', '06:00', 0],
  ['morning', '07:30', 2],
  ['morning', '08:00', 4],
  [null, '12:00', 4],
  ['morning', '20:00', 5],
  ['night', '20:00', 6],
])('a new step of %s at %s goes in at %i', (categoryId, time, place) => {
  expect(placeFor({ categoryId, time }, { categories: [], steps: DAY })).toBe(place);
});

test.each([
  [null, null, 4],
  ['unused', '08:30', 4],
  [null, '20:00', 6],
  ['night', null, 6],
])(
  'in a day that ends with Bedtime, a new step of %s at %s goes in at %i',
  (categoryId, time, place) => {
    const categories = [{ id: 'night', name: 'bedtime', color: '#EDE9FE' }];
    const steps = DAY.map((step) => ({ ...step, time: null }));
    expect(placeFor({ categoryId, time }, { categories, steps })).toBe(place);
  },
);

test.each([
  ['00:05', '12:05 am'],
  ['09:30', '9:30 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('%s is %s on a 12-hour clock', (time, words) => {
  expect(timeInWords(time, false)).toBe(words.replace(' ', '\u00A0'));
});

test('days are named in the order of the week', () => {
  expect(
    [
      [6, 0],
      [0, 3, 1],
      [5, 4, 3, 2, 1],
    ].map(daysInWords),
  ).toEqual(['Weekend', 'Mon, Wed, Sun', 'Weekdays']);
});

test('lengths follow the plan, and a saved one stays on offer', () => {
  expect(lengthsOnOffer(DEMO, 20)).toEqual([0, 1, 2, 3, 20]);
  expect(lengthsOnOffer(PREMIUM, null).at(-1)).toBe(PREMIUM.longestStepMinutes);
});

test.each(READY_ROUTINES)('$title fits the demo and has all its pictures', ({ steps }) => {
  expect(steps.length).toBeLessThanOrEqual(DEMO.steps);
  expect(steps.filter(({ imagePath }) => libraryAsset(imagePath) === undefined)).toEqual([]);
});

test.each([
  ['adding a step', 5, saveStep(undefined, valuesOf(DAY[0]), DEMO)],
  [
    'adding part of a ready-made routine',
    1,
    addReadyRoutine(READY_ROUTINES[1], 'replacingSample', DEMO),
  ],
  ['changing a read-only step', 6, saveStep(DAY[5].id, valuesOf(DAY[0]), DEMO)],
  [
    'setting a read-only step’s days by its category',
    6,
    saveCategory('night', { name: 'Night', color: '#EDE9FE', daySet: 'Weekend' }, DEMO),
  ],
  ['skipping a read-only step', 6, skipStep(DAY[5].id, '2027-03-01', DEMO)],
  ['taking a read-only step’s place', 6, moveStep(DAY[0].id, DAY[5].id, DEMO)],
])('the demo’s limit refuses %s', async (_, present, edit) => {
  const records = createRecords(createFakeDisk());
  const routine = { categories: [], steps: DAY.slice(0, present) };
  await records.commit((saved) => saved.write(routineRecord, routine));
  await expect(records.commit(edit)).rejects.toThrow(/demo/);
  expect(await records.look((saved) => saved.read(routineRecord))).toEqual(routine);
});

test('the cards fit their room, and each is large enough to tap', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100 }),
      fc.integer({ min: 300, max: 1300 }),
      fc.integer({ min: 160, max: 1000 }),
      fc.boolean(),
      (count, length, breadth, sideways) => {
        const room = sideways
          ? { width: length, height: breadth }
          : { width: breadth, height: length };
        const { shown, small, large } = layOutSteps(count, room, {
          sideways,
          tablet: false,
          gutter: 8,
        });
        const along = sideways ? 'width' : 'height';
        expect(large[along] + (shown - 1) * (small[along] + 8)).toBeLessThanOrEqual(length);
        expect(large[along]).toBeGreaterThan(small[along]);
        expect(small[along]).toBeGreaterThanOrEqual(72);
      },
    ),
  );
});
