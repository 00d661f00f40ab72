import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { checkInsRecord, loggedMonths } from '@/services/tracker/records';
import type { CheckIn } from '@/types/tracker';

import { useBurrow } from './useBurrow';
import { useMonthly, type Monthly } from './useMonthly';

/** The check-ins of the latest `depth` months that hold any. Earlier months are not read. */
export function useCheckIns(depth: number): Monthly<CheckIn> & { hasEarlier: boolean } {
  const { records } = useBurrow();
  const [logged, setLogged] = useState<{ months: string[]; unavailable?: 'unreadable' }>();

  useFocusEffect(
    useCallback(() => {
      records.look(loggedMonths).then(
        (months) => setLogged({ months }),
        () => setLogged((known) => ({ months: known?.months ?? [], unavailable: 'unreadable' })),
      );
    }, [records]),
  );

  const months = useMemo(() => logged?.months.slice(0, depth), [logged, depth]);
  const read = useMonthly(checkInsRecord, months);
  return {
    ...read,
    unavailable: read.unavailable ?? logged?.unavailable,
    hasEarlier: !!logged && logged.months.length > depth,
  };
}
