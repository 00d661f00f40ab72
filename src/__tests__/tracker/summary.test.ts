import { datesEnding, dayName, monthsEnding, timeOf } from '@/services/tracker/dates';
import { averageText } from '@/services/tracker/measures';
import { chartInWords, summarise, trendInWords } from '@/services/tracker/summary';

import { checkIn } from '../../../test/checkIns';

const trendsOf = (summary) => Object.fromEntries(summary.trends.map((one) => [one.measure, one]));

describe('the week of 28 December to 3 January', () => {
  const history = [
    checkIn('2026-12-20', { mood: 5, sleepHours: 16 }),
    checkIn('2026-12-21', { mood: 2, stress: 4, sleepHours: 7 }),
    checkIn('2026-12-27', { mood: 3, stress: 5, sleepHours: 8 }),
    checkIn('2026-12-28', { mood: 5, energy: 4, stress: 1, sleepHours: 10 }),
    checkIn('2026-12-31T21:00', { mood: 3 }),
    checkIn('2026-12-31T07:00', { mood: 1, stress: 5, sleepHours: 6 }),
    checkIn('2026-12-31T13:00', { mood: 2, stress: 2, sleepHours: 6.5 }),
    checkIn('2027-01-01', { notes: 'A quiet one' }),
    checkIn('2027-01-03', { mood: 4, energy: 1, sleepHours: 0 }),
    checkIn('2027-01-04', { mood: 1, sleepHours: 16 }),
  ];
  const summary = summarise(history, '2027-01-03', 7);
  const { mood, energy, stress, sleepHours } = trendsOf(summary);

  test('ratings are averaged within each day, then over the days that have one', () => {
    expect(summary.daysLogged).toBe(4);
    // (5 + (1 + 2 + 3) / 3 + 4) / 3. Averaging the five check-ins would give 3.
    expect(mood).toMatchObject({ average: expect.closeTo(3.6667, 4), days: 3 });
    expect(energy).toMatchObject({ average: 2.5, days: 2 });
    // (1 + (5 + 2) / 2) / 2
    expect(stress).toMatchObject({ average: 2.25, days: 2 });
  });

  test('sleep counts once a day, from the latest check-in that has it, and none is a value', () => {
    // (10 + 6.5 + 0) / 3
    expect(sleepHours).toMatchObject({ average: 5.5, days: 3 });
  });

  test('the change is from the seven days before, and absent where they have nothing', () => {
    expect(mood.change).toBeCloseTo(1.1667, 4);
    expect([energy.change, stress.change, sleepHours.change]).toEqual([null, -2.25, -2]);
    expect(summary.trends.map(trendInWords)).toEqual([
      'Mood: average 3.7 out of 5 over 3 days. Up 1.2 on the week before',
      'Energy: average 2.5 out of 5 over 2 days',
      'Stress: average 2.3 out of 5 over 2 days. Down 2.3 on the week before',
      'Sleep: average 5.5 hours over 3 days. Down 2 hours on the week before',
    ]);
  });

  test('a day with no value is a gap, in the chart and in its text', () => {
    expect(mood.series.map(({ value }) => value)).toEqual([5, null, null, 2, null, null, 4]);
    expect(chartInWords(sleepHours)).toBe(
      'Sleep chart, 3 of 7 days logged. Monday: 10 hours. Tuesday: not logged. ' +
        'Wednesday: not logged. Thursday: 6.5 hours. Friday: not logged. Saturday: not logged. ' +
        'Sunday: 0 hours',
    );
  });
});

test.each([
  {
    length: 7,
    first: '2028-02-24',
    lastBefore: '2028-02-23',
    firstBefore: '2028-02-17',
    tooOld: '2028-02-16',
  },
  {
    length: 30,
    first: '2028-02-01',
    lastBefore: '2028-01-31',
    firstBefore: '2028-01-02',
    tooOld: '2028-01-01',
  },
  {
    length: 90,
    first: '2027-12-03',
    lastBefore: '2027-12-02',
    firstBefore: '2027-09-04',
    tooOld: '2027-09-03',
  },
])('$length days to 1 March of a leap year begin on $first', ({ length, ...dates }) => {
  const history = [
    checkIn('2028-03-01', { mood: 5 }),
    checkIn(dates.first, { mood: 4 }),
    checkIn(dates.lastBefore, { mood: 1 }),
    checkIn(dates.firstBefore, { mood: 2 }),
    checkIn(dates.tooOld, { mood: 5 }),
  ];
  const { mood } = trendsOf(summarise(history, '2028-03-01', length));
  expect(mood).toMatchObject({ average: 4.5, days: 2, change: 3 });
  expect(mood.series).toHaveLength(length);
});

test('a period with nothing in it has no average, rather than zero', () => {
  const summary = summarise([checkIn('2027-02-20', { mood: 3 })], '2027-03-01', 7);
  expect(summary.daysLogged).toBe(0);
  expect(summary.trends[0]).toMatchObject({ average: null, change: null, days: 0 });
});

test('a half rounds up, however floating point holds it', () => {
  expect([3.25, 4.35, 1.45, 2.3 - 1.25, 4].map(averageText).join()).toBe('3.3,4.4,1.5,1.1,4.0');
});

test('a year of dates skips and repeats none where the clocks change', () => {
  const dates = datesEnding('2027-12-31', 365);
  expect([dates[0], new Set(dates).size]).toEqual(['2027-01-01', 365]);
  expect(monthsEnding('2027-03-01', 61)).toEqual(['2027-03', '2027-02', '2027-01', '2026-12']);
});

test('days and times are named as a parent would say them', () => {
  const names = ['2027-01-03', '2027-01-02', '2027-01-01', '2026-12-31'].map((date) =>
    dayName(date, '2027-01-03'),
  );
  expect(names).toEqual(['Today', 'Yesterday', 'Friday 1 January', 'Thursday 31 December 2026']);
  const evening = checkIn('2027-01-03T19:05');
  expect([timeOf(evening, true), timeOf(evening, false)]).toEqual(['19:05', '7:05\u00A0pm']);
  expect(timeOf({ ...evening, date: '2027-01-01' }, true)).toBe('Added on another day');
});
