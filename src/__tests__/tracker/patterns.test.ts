import { daysOf } from '@/services/tracker/days';
import { findPatterns } from '@/services/tracker/patterns';

import { checkIn, ticksOn } from '../../../test/checkIns';

// Day      mood  stress  sleep  steps  school  park
// 29 Dec   2     4       6      1      yes
// 30 Dec   3     4       7      4      yes
// 31 Dec   1.5   4.5     7.5    0      yes
// 1 Jan    4     2       9      4              yes
// 2 Jan    5     1       10     3              yes
// 3 Jan    3     3       9      2
const HISTORY = [
  checkIn('2026-12-29', { mood: 2, stress: 4, sleepHours: 6, tags: ['SCHOOL'], helps: ['music'] }),
  checkIn('2026-12-30', { mood: 3, stress: 4, sleepHours: 7, tags: ['School'], helps: ['Music'] }),
  checkIn('2026-12-31T08:00', { mood: 1, stress: 5, sleepHours: 12, challenges: ['noise'] }),
  checkIn('2026-12-31T20:00', {
    mood: 2,
    stress: 4,
    sleepHours: 7.5,
    tags: ['school'],
    challenges: ['noise'],
    helps: ['music'],
  }),
  checkIn('2027-01-01', { mood: 4, stress: 2, sleepHours: 9, tags: ['park'], helps: ['swing'] }),
  checkIn('2027-01-02', { mood: 5, stress: 1, sleepHours: 10, tags: ['park'] }),
  checkIn('2027-01-03', { mood: 3, stress: 3, sleepHours: 9, challenges: ['__proto__', 'noise'] }),
];

const TICKS = [
  ...ticksOn('2026-12-29', 1),
  ...ticksOn('2026-12-30', 4),
  ...ticksOn('2027-01-01', 4),
  ...ticksOn('2027-01-02', 3),
  ...ticksOn('2027-01-03', 2),
];

const patternsOf = (checkIns, ticks = []) => findPatterns(daysOf(checkIns), ticks);

const figures = (comparisons) =>
  comparisons.flatMap(({ noticed, contrasts }) => [
    noticed,
    ...contrasts.flatMap(({ measure, sides }) =>
      sides.map(
        ({ label, average, days }) => `${measure}, ${label}: ${average.toFixed(2)} × ${days}`,
      ),
    ),
  ]);

const onDays = (...days) => days.map((values, index) => checkIn(`2027-02-${10 + index}`, values));

describe('six days across the year’s end, one with two check-ins', () => {
  const patterns = patternsOf(HISTORY, TICKS);

  test('challenges and helps are counted in days, whatever their case', () => {
    expect(patterns.challenges).toEqual([
      { entry: 'noise', count: 2 },
      { entry: '__proto__', count: 1 },
    ]);
    expect(patterns.helps).toEqual([
      { entry: 'music', count: 3 },
      { entry: 'swing', count: 1 },
    ]);
  });

  test('a tag of three days is compared, and a tag of two is not', () => {
    expect(figures(patterns.tags)).toEqual([
      'On days tagged “school”, mood was lower and stress was higher.',
      'mood, With: 2.17 × 3',
      'mood, Without: 4.00 × 3',
      'stress, With: 4.17 × 3',
      'stress, Without: 2.00 × 3',
    ]);
  });

  test('sleep is parted at this child’s own middle', () => {
    expect(figures(patterns.sleep)).toEqual([
      'After longer sleep, mood was higher and stress was lower.',
      'mood, 9 hours or more: 4.00 × 3',
      'mood, Under 9 hours: 2.17 × 3',
      'stress, 9 hours or more: 2.00 × 3',
      'stress, Under 9 hours: 4.17 × 3',
    ]);
  });

  test('a day with no tick is among those with fewer steps done', () => {
    expect(figures(patterns.routine)).toEqual([
      'On days with more steps done, mood was higher and stress was lower.',
      'mood, 3 steps or more: 4.00 × 3',
      'mood, Under 3 steps: 2.17 × 3',
      'stress, 3 steps or more: 2.33 × 3',
      'stress, Under 3 steps: 3.83 × 3',
    ]);
  });
});

test('five days give no comparison, though they hold six check-ins', () => {
  expect(patternsOf(HISTORY.slice(1), TICKS)).toMatchObject({ tags: [], sleep: [], routine: [] });
});

test('days that are all alike give no comparison', () => {
  const alike = onDays(...Array(8).fill({ mood: 3, sleepHours: 8, tags: ['school'] }));
  expect(patternsOf(alike)).toMatchObject({ tags: [], sleep: [], routine: [] });
});

test('only days with a rating count towards its three, and a small gap is no finding', () => {
  const tags = ['bus'];
  const days = onDays(
    { tags, mood: 3, stress: 5 },
    { tags, mood: 3, stress: 5 },
    { tags, mood: 4 },
    { tags },
    { mood: 3, stress: 1 },
    { mood: 3, stress: 1 },
    { mood: 3, stress: 1 },
    { mood: 4 },
  );
  expect(figures(patternsOf(days).tags)).toEqual([
    'On days tagged “bus”, mood was about the same.',
    'mood, With: 3.33 × 3',
    'mood, Without: 3.25 × 4',
  ]);
});

test('equal nights stay on one side, and a night that was not logged is on neither', () => {
  const nights = [0, 7, 7.5, 8, 8, 8, 8, 8, 9, null];
  const days = onDays(
    ...nights.map((sleepHours, index) => ({ sleepHours, mood: index < 3 ? 2 : 4 })),
  );
  expect(figures(patternsOf(days).sleep).slice(1)).toEqual([
    'mood, 8 hours or more: 4.00 × 6',
    'mood, Under 8 hours: 2.00 × 3',
  ]);
});

test('the tag with the widest difference comes first', () => {
  const days = onDays(
    ...[5, 5, 5, 1, 1, 1, 1, 1].map((mood, index) => ({
      mood,
      tags: [...(index % 2 ? ['bus'] : []), ...(mood === 5 ? ['pool'] : [])],
    })),
  );
  expect(patternsOf(days).tags.map(({ noticed }) => noticed)).toEqual([
    'On days tagged “pool”, mood was higher.',
    'On days tagged “bus”, mood was lower.',
  ]);
});

test('mood and stress that lean the same way are said together', () => {
  const days = onDays(
    ...[7, 7, 7, 9, 9, 9].map((sleepHours) => ({ sleepHours, mood: 3, stress: 2 })),
  );
  expect(patternsOf(days).sleep).toMatchObject([
    { noticed: 'After longer sleep, mood and stress were about the same.' },
  ]);
});
