export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];

/** The days as they are offered, from Monday. */
export const WEEK = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ value: (index + 1) % 7, name, label: name.slice(0, 3) }));

export const DAY_SETS = [
  { label: 'Every day', days: EVERY_DAY },
  { label: 'Weekdays', days: WEEKDAYS },
  { label: 'Weekend', days: WEEKEND },
];

/** Such as "Weekend" or "Mon, Thu". */
export function daysInWords(weekdays: number[]): string {
  const listed = (days: number[]): string =>
    WEEK.filter(({ value }) => days.includes(value))
      .map(({ label }) => label)
      .join(', ');
  const list = listed(weekdays);
  return DAY_SETS.find(({ days }) => listed(days) === list)?.label ?? list;
}

export function toggleDay(weekdays: number[], day: number): number[] {
  return EVERY_DAY.filter((each) => weekdays.includes(each) !== (each === day));
}
