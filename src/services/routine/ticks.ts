import { monthOf } from '@/services/calendar';
import { newId } from '@/services/ids';
import type { Edit } from '@/services/records/transaction';
import type { StepCompletion } from '@/types/routine';

import { ticksRecord } from './records';

/** The ids of the steps that were ticked on a date, in the order of their ticks. */
export function tickedOn(date: string, ticks: StepCompletion[]): string[] {
  return ticks.filter((tick) => tick.date === date).map((tick) => tick.stepId);
}

function changeTicks(date: string, change: (ticks: StepCompletion[]) => StepCompletion[]): Edit {
  return (transaction) => transaction.update(ticksRecord(monthOf(date)), change);
}

export function tickStep(stepId: string, date: string): Edit {
  const completion = { id: newId(), stepId, date, completedAt: new Date().toISOString() };
  return changeTicks(date, (ticks) =>
    tickedOn(date, ticks).includes(stepId) ? ticks : [...ticks, completion],
  );
}

export function untickStep(stepId: string, date: string): Edit {
  return changeTicks(date, (ticks) =>
    ticks.filter((tick) => tick.date !== date || tick.stepId !== stepId),
  );
}

export function clearTicks(date: string): Edit {
  return changeTicks(date, (ticks) => ticks.filter((tick) => tick.date !== date));
}
