import { deleteCheckIn } from '@/services/tracker/edits';
import type { CheckInPlace } from '@/types/tracker';

import { useBurrow } from './useBurrow';
import { useSave } from './useSave';

/** Gives a function that asks first, and says whether the check-in was deleted. */
export function useDeleteCheckIn(): (checkIn: CheckInPlace) => Promise<boolean> {
  const { store } = useBurrow();
  const save = useSave();
  return async (checkIn) => {
    const { confirm, tell } = store.getState();
    const agreed = await confirm({
      title: 'Delete this check-in?',
      message: 'It goes from the charts and patterns too. This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    const deleted = agreed && (await save(deleteCheckIn(checkIn)));
    if (deleted) tell('Check-in deleted.');
    return deleted;
  };
}
