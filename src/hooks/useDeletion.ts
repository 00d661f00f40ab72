import { deleteAllContent, deleteTrackerData, type Deletion } from '@/services/settings/deletions';

import { useBurrow } from './useBurrow';

/** Gives a function that deletes from the disk and from memory, and says whether it all went. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const { device, records, store, unlockWatch, noteFault } = useBurrow();
  const { dropDraft, clearSentence, followTrail, setStage, tell } = store.getState();

  async function run(deletion: Deletion): Promise<void> {
    await dropDraft();
    if (deletion === 'checkIns') return deleteTrackerData(device.files, records);
    await deleteAllContent(device.files, records);
    clearSentence();
    await followTrail([]);
    setStage('needsChild');
  }

  return (deletion) =>
    unlockWatch
      .whileBusy(() => run(deletion))
      .then(
        () => true,
        (error: unknown) => {
          noteFault('save', error);
          tell(
            'Not everything could be deleted. Free a little space on this device and try again.',
          );
          return false;
        },
      );
}
