import { monthOf } from '@/services/calendar';
import { ticksRecord, TICKS_PREFIX } from '@/services/routine/records';
import { CHECK_INS_PREFIX, checkInsRecord } from '@/services/tracker/records';
import type { StepCompletion } from '@/types/routine';
import type { CheckIn } from '@/types/tracker';

import type { FakePhone } from './fakePhone';

/** Takes a local date or moment, such as "2027-02-27" or "2027-02-27T08:30". */
export function checkIn(when: string, values: Partial<CheckIn> = {}): CheckIn {
  const [date, time = '19:00'] = when.split('T');
  const moment = new Date(`${date}T${time}`).toISOString();
  return {
    id: when.replace(':', ''),
    date,
    mood: null,
    energy: null,
    stress: null,
    sleepHours: null,
    tags: [],
    challenges: [],
    helps: [],
    notes: '',
    createdAt: moment,
    updatedAt: moment,
    ...values,
  };
}

export const ticksOn = (date: string, count: number): StepCompletion[] =>
  Array.from({ length: count }, (_, step) => ({
    id: `${date}-${step}`,
    stepId: `step-${step}`,
    date,
    completedAt: `${date}T08:00:00.000Z`,
  }));

/** Replaces a family's check-ins and ticks with these. */
export const saveHistory = (phone: FakePhone, checkIns: CheckIn[], ticks: StepCompletion[] = []) =>
  phone.save(async (saved) => {
    for (const prefix of [CHECK_INS_PREFIX, TICKS_PREFIX]) {
      for (const key of await saved.keys(prefix)) saved.erase(key);
    }
    for (const one of checkIns) {
      await saved.update(checkInsRecord(monthOf(one.date)), (month) => [...month, one]);
    }
    for (const tick of ticks) {
      await saved.update(ticksRecord(monthOf(tick.date)), (month) => [...month, tick]);
    }
  });
