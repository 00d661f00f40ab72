import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useSyncExternalStore } from 'react';

import { localDate } from '@/services/calendar';

import { useBurrow } from './useBurrow';

/** The clock or the time zone may be changed under a long wait, so no wait is longer than this. */
const LONGEST_WAIT_MS = 60_000;

/** The local date, "YYYY-MM-DD". It changes at midnight and on return to the app. */
export function useToday(): string {
  const { system } = useBurrow().device;
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function check(): void {
        onChange();
        clearTimeout(timer);
        timer = setTimeout(check, Math.min(LONGEST_WAIT_MS, +startOfTomorrow() - Date.now()));
      }
      check();
      const stopListening = system.onPresence(check);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    },
    [system],
  );
  return useSyncExternalStore(subscribe, () => localDate());
}
