import type { Plan } from '@/services/billing/plan';
import { LONGEST_LABEL, MAX_SLOTS } from '@/services/talk/records';
import { characters, counted } from '@/services/text';

import type { LeftOut } from './addMany';

const MOST_NAMED = 5;

function quoted(entry: string): string {
  const start = characters(entry).slice(0, LONGEST_LABEL).join('');
  return start === entry ? `“${entry}”` : `“${start.trimEnd()}…”`;
}

function named(entries: string[]): string {
  const first = entries.slice(0, MOST_NAMED).map(quoted).join(', ');
  return entries.length > MOST_NAMED
    ? `${first} and ${counted(entries.length - MOST_NAMED, 'other')}`
    : first;
}

/** Each reason why some of a list will not become tiles, with the entries that it applies to. */
export function explainLeftOut(leftOut: LeftOut, plan: Plan): [reason: string, entries: string][] {
  const limit = plan.premium
    ? `A board holds ${counted(MAX_SLOTS, 'tile')}`
    : `The free demo holds ${plan.tiles} tiles`;
  const reasons: [string, string[]][] = [
    [limit, leftOut.noRoom],
    [`Over ${LONGEST_LABEL} characters`, leftOut.tooLong],
    ['Already on this board', leftOut.onBoard],
    ['Repeated in your list', leftOut.repeated],
  ];
  return reasons
    .filter(([, entries]) => entries.length > 0)
    .map(([reason, entries]) => [reason, named(entries)]);
}
