import { counted } from '@/services/text';
import type { StepCompletion } from '@/types/routine';
import type { EntryList, LoggedDay } from '@/types/tracker';

import { averageOf } from './days';
import { distinct, entryKey, tally, type Tally } from './entries';
import { toTenth } from './measures';

/** With fewer days on either side, a comparison would be chance. */
export const LEAST_DAYS = 3;

/** Averages closer than this are called about the same. */
const LEAST_GAP = 0.3;

const COMPARED = ['mood', 'stress'] as const;

interface Group {
  label: string;
  days: LoggedDay[];
}

export interface Side {
  label: string;
  average: number;
  days: number;
}

export interface Contrast {
  measure: (typeof COMPARED)[number];
  sides: [Side, Side];
}

export interface Comparison {
  /** Says what was noticed, and never why. */
  noticed: string;
  contrasts: Contrast[];
}

export interface Patterns {
  /** Counted in days. */
  challenges: Tally[];
  helps: Tally[];
  /** The widest difference first. */
  tags: Comparison[];
  sleep: Comparison[];
  routine: Comparison[];
}

function sideOf({ label, days }: Group, measure: Contrast['measure']): Side | null {
  const { value, count } = averageOf(days, measure);
  return value === null || count < LEAST_DAYS ? null : { label, average: value, days: count };
}

/** Between the averages as they are shown, so that the words agree with the numbers. */
function gapOf({ sides: [first, second] }: Contrast): number {
  return toTenth(toTenth(first.average) - toTenth(second.average));
}

function leaning(contrast: Contrast): string {
  const gap = gapOf(contrast);
  if (Math.abs(gap) < LEAST_GAP) return 'about the same';
  return gap > 0 ? 'higher' : 'lower';
}

/** Such as "mood was higher and stress was lower", or "mood and stress were higher". */
function findings(contrasts: Contrast[]): string {
  const [first, second] = contrasts.map(leaning);
  if (first === second) return `${COMPARED.join(' and ')} were ${first}`;
  return contrasts.map((contrast) => `${contrast.measure} was ${leaning(contrast)}`).join(' and ');
}

/** One comparison, or none where there are too few days. `when` describes the first group. */
function compare(when: string, first: Group, second: Group): Comparison[] {
  const contrasts = COMPARED.flatMap((measure): Contrast[] => {
    const [a, b] = [sideOf(first, measure), sideOf(second, measure)];
    return a && b ? [{ measure, sides: [a, b] }] : [];
  });
  return contrasts.length > 0 ? [{ noticed: `${when}, ${findings(contrasts)}.`, contrasts }] : [];
}

interface Halves {
  /** The least amount among `more`. */
  from: number;
  less: LoggedDay[];
  more: LoggedDay[];
}

/** Parts days as evenly as equal amounts allow, since "short" and "few" differ for each child. */
function halve(days: LoggedDay[], amountOf: (day: LoggedDay) => number | null): Halves | undefined {
  const ranked = days
    .filter((day) => COMPARED.some((measure) => day[measure] !== null))
    .flatMap((day) => {
      const amount = amountOf(day);
      return amount === null ? [] : { day, amount };
    })
    .sort((a, b) => a.amount - b.amount);
  const offCentre = (at: number): number => Math.abs(at - ranked.length / 2);
  const [cut] = ranked
    .flatMap(({ amount }, at) =>
      at > 0 && amount !== ranked[at - 1]?.amount ? { amount, at } : [],
    )
    .sort((a, b) => offCentre(a.at) - offCentre(b.at));
  const inOrder = ranked.map(({ day }) => day);
  return cut && { from: cut.amount, less: inOrder.slice(0, cut.at), more: inOrder.slice(cut.at) };
}

function entriesOn(day: LoggedDay, list: EntryList): string[] {
  return distinct(day.checkIns.flatMap((checkIn) => checkIn[list]));
}

function tallyDays(days: LoggedDay[], list: EntryList): Tally[] {
  return tally(days.flatMap((day) => entriesOn(day, list)));
}

function byTag(days: LoggedDay[]): Comparison[] {
  const keysOn = new Map(days.map((day) => [day, entriesOn(day, 'tags').map(entryKey)]));
  const widest = ({ contrasts }: Comparison): number =>
    Math.max(...contrasts.map((contrast) => Math.abs(gapOf(contrast))));
  return tallyDays(days, 'tags')
    .flatMap(({ entry }) => {
      const key = entryKey(entry);
      const isTagged = (day: LoggedDay): boolean => !!keysOn.get(day)?.includes(key);
      return compare(
        `On days tagged “${entry}”`,
        { label: 'With', days: days.filter(isTagged) },
        { label: 'Without', days: days.filter((day) => !isTagged(day)) },
      );
    })
    .sort((a, b) => widest(b) - widest(a));
}

function bySleep(days: LoggedDay[]): Comparison[] {
  const halves = halve(days, (day) => day.sleepHours);
  if (!halves) return [];
  const hours = counted(halves.from, 'hour');
  return compare(
    'After longer sleep',
    { label: `${hours} or more`, days: halves.more },
    { label: `Under ${hours}`, days: halves.less },
  );
}

function byRoutine(days: LoggedDay[], ticks: StepCompletion[]): Comparison[] {
  const done = new Map<string, number>();
  for (const { date } of ticks) done.set(date, (done.get(date) ?? 0) + 1);
  const halves = halve(days, ({ date }) => done.get(date) ?? 0);
  if (!halves) return [];
  return compare(
    'On days with more steps done',
    { label: `${counted(halves.from, 'step')} or more`, days: halves.more },
    { label: halves.from === 1 ? 'No steps' : `Under ${halves.from} steps`, days: halves.less },
  );
}

export function findPatterns(days: LoggedDay[], ticks: StepCompletion[]): Patterns {
  return {
    challenges: tallyDays(days, 'challenges'),
    helps: tallyDays(days, 'helps'),
    tags: byTag(days),
    sleep: bySleep(days),
    routine: byRoutine(days, ticks),
  };
}
