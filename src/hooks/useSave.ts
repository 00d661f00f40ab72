import { useCallback } from 'react';

import { explainSaveFailure } from '@/services/records/saveFailure';
import type { Edit } from '@/services/records/transaction';

import { useBurrow } from './useBurrow';

/** Gives a function that commits an edit and says whether it was saved. A failure is shown. */
export function useSave(): (edit: Edit) => Promise<boolean> {
  const { records, store, noteFault } = useBurrow();
  return useCallback(
    async (edit) => {
      try {
        await records.commit(edit);
        return true;
      } catch (error) {
        store.getState().tell(explainSaveFailure(error), 'anyone');
        noteFault('save', error);
        return false;
      }
    },
    [records, store, noteFault],
  );
}
