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

  // Asked with premium too, since a lapse comes to light just after the unlock.
  useFocusEffect(
    useCallback(() => {
      records.look(loggedMonths).then(
        (months) => setAnyLogged(months.length > 0),
        // The Tracker explains a failed read. A paywall would hide it.
        () => setAnyLogged(true),
      );
    }, [records]),
  );

  return inPlan || anyLogged ? 'Tracker' : 'Subscription';
}
