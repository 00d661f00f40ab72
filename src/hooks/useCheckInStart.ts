import { useEffect, useEffectEvent, useState } from 'react';

import { readStart, startFrom, type CheckInStart } from '@/services/tracker/start';
import type { CheckInPlace } from '@/types/tracker';

import { useBurrow } from './useBurrow';

/** Read once, so that neither midnight nor the save itself changes the form on screen. */
export function useCheckInStart(place?: CheckInPlace): CheckInStart | undefined {
  const { records } = useBurrow();
  const [start, setStart] = useState<CheckInStart>();
  const read = useEffectEvent(() => records.look((saved) => readStart(saved, place)));
  useEffect(() => {
    read().then(setStart, () => setStart(startFrom([])));
  }, []);
  return start;
}
