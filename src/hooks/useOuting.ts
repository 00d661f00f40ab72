import { useCallback } from 'react';

import { useBurrow } from './useBurrow';

/**
 * Gives a function that runs work which opens the camera, a picker, a prompt or the store's
 * sheet. The parent stays unlocked, and their form is parked in case Android ends the app.
 */
export function useOuting(): <T>(work: () => Promise<T>) => Promise<T> {
  const { store, unlockWatch } = useBurrow();
  return useCallback(
    async (work) => {
      await store.getState().parkDraft();
      return unlockWatch.duringOuting(work);
    },
    [store, unlockWatch],
  );
}
