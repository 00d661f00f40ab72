import { z } from 'zod';

import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Reader } from '@/services/records/transaction';
import type { CheckIn } from '@/types/tracker';

import { LONGEST_SLEEP, TOP_RATING } from './measures';

/** Every key of the tracker starts with this, so that deleting its data can miss none. */
export const CHECK_INS_PREFIX = 'check-ins.';

export const rating = z.int().min(1).max(TOP_RATING).nullable();
export const sleepHours = z.number().min(0).max(LONGEST_SLEEP).multipleOf(0.5).nullable();

const checkInsOfAMonth: Omit<SavedRecord<CheckIn[]>, 'key'> = {
  schema: z.array(
    z.object({
      id: field.id,
      date: field.date,
      mood: rating,
      energy: rating,
      stress: rating,
      sleepHours,
      tags: z.array(field.text),
      challenges: z.array(field.text),
      helps: z.array(field.text),
      notes: z.string(),
      createdAt: field.moment,
      updatedAt: field.moment,
    }),
  ),
  empty: [],
};

export function checkInsRecord(month: string): SavedRecord<CheckIn[]> {
  return { ...checkInsOfAMonth, key: CHECK_INS_PREFIX + month };
}

/** The months that hold a check-in, newest first. It reads keys alone. */
export async function loggedMonths(saved: Reader): Promise<string[]> {
  const keys = await saved.keys(CHECK_INS_PREFIX);
  return keys.map((key) => key.slice(CHECK_INS_PREFIX.length)).reverse();
}
