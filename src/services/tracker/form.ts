import { z } from 'zod';

import * as field from '@/services/records/fields';
import { characters } from '@/services/text';
import type { CheckIn, EntryList } from '@/types/tracker';

import { typedEntries } from './entries';
import { rating, sleepHours } from './records';

export const LONGEST_NOTES = 2000;
const MOST_AT_ONCE = 20;

/** Until the parent touches it, a new check-in's sleep follows what its day already has. */
export const SLEEP_OF_THE_DAY = 'ofTheDay';

function box(list: EntryList, longest: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => typedEntries(list, text).every((entry) => characters(entry).length <= longest),
      `Use ${longest} characters or fewer. There is room for more in Notes.`,
    )
    .refine(
      (text) => typedEntries(list, text).length <= MOST_AT_ONCE,
      `Add up to ${MOST_AT_ONCE} at a time.`,
    );
}

export const checkInForm = z.object({
  date: field.date,
  mood: rating,
  energy: rating,
  stress: rating,
  sleepHours: sleepHours.or(z.literal(SLEEP_OF_THE_DAY)),
  tags: z.array(field.text),
  challenges: z.array(field.text),
  helps: z.array(field.text),
  /** What is in each list's box and has not been added yet. Save adds it. */
  typed: z.object({
    tags: box('tags', 30),
    challenges: box('challenges', 80),
    helps: box('helps', 80),
  }),
  notes: z
    .string()
    .overwrite((text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim())
    .refine(
      (text) => characters(text).length <= LONGEST_NOTES,
      'Use 2,000 characters or fewer. The rest can go in a second check-in.',
    ),
});

export type CheckInValues = z.infer<typeof checkInForm>;

export function formValues(checkIn: CheckIn | undefined, today: string): CheckInValues {
  return {
    date: checkIn?.date ?? today,
    mood: checkIn?.mood ?? null,
    energy: checkIn?.energy ?? null,
    stress: checkIn?.stress ?? null,
    sleepHours: checkIn ? checkIn.sleepHours : SLEEP_OF_THE_DAY,
    tags: checkIn?.tags ?? [],
    challenges: checkIn?.challenges ?? [],
    helps: checkIn?.helps ?? [],
    typed: { tags: '', challenges: '', helps: '' },
    notes: checkIn?.notes ?? '',
  };
}
