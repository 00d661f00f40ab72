import { useMemo } from 'react';

import { monthOf } from '@/services/calendar';
import { stepsOn } from '@/services/routine/day';
import { routineRecord, ticksRecord } from '@/services/routine/records';
import { tickedOn } from '@/services/routine/ticks';
import type { Routine, RoutineStep } from '@/types/routine';

import { useBurrow, useBurrowState } from './useBurrow';
import { usePlan } from './usePlan';
import { useRecord } from './useRecord';
import { useToday } from './useToday';

export interface RoutineDay {
  /** Unless it is read, the day is empty. */
  state: 'reading' | 'read' | 'unreadable';
  date: string;
  routine: Routine;
  /** The steps that the child sees today. */
  steps: RoutineStep[];
  /** In the order of their ticks. */
  tickedIds: string[];
  uses24HourClock: boolean;
}

/** Today's routine as it is saved. */
export function useRoutineDay(): RoutineDay {
  const { system } = useBurrow().device;
  const date = useToday();
  const plan = usePlan();
  const saved = useRecord(routineRecord);
  const ticks = useRecord(ticksRecord(monthOf(date)));
  const unreadable = useBurrowState(({ held }) => !!held[routineRecord.key]?.unavailable);
  const uses24HourClock = useMemo(() => system.uses24HourClock(), [system]);

  return useMemo(() => {
    const isRead = !!saved && !!ticks;
    const routine = isRead ? saved : routineRecord.empty;
    return {
      state: unreadable ? 'unreadable' : isRead ? 'read' : 'reading',
      date,
      routine,
      steps: stepsOn(date, routine.steps, plan),
      tickedIds: tickedOn(date, ticks ?? []),
      uses24HourClock,
    };
  }, [date, plan, saved, ticks, uses24HourClock, unreadable]);
}
