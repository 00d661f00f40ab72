import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { loggedMonths } from '@/services/tracker/records';

import { useBurrow } from './useBurrow';
import { usePlan } from './usePlan';

/** Where the Tracker row leads. After a lapse, what was logged can still be read and deleted. */
export function useTrackerRoute(): 'Tracker' | 'Subscription' {
  const { records } = useBurrow();
  const inPlan = usePlan().tracker;
  const [anyLogged, setAnyLogged] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (inPlan) return;
      records.look(loggedMonths).then(
        (months) => setAnyLogged(months.length > 0),
        // The Tracker explains a failed read. A paywall would hide it.
        () => setAnyLogged(true),
      );
    }, [inPlan, records]),
  );

  return inPlan || anyLogged ? 'Tracker' : 'Subscription';
}
