import type { Files } from '@/services/device/Device';
import { draftRecord } from '@/services/family/records';
import { FOLDERS, isIn } from '@/services/records/folders';
import type { Records } from '@/services/records/records';
import type { Edit } from '@/services/records/transaction';

/** The field then shows what is saved, and the rest of the form can still be saved. */
function forgetMissingFiles(files: Files): Edit {
  return async (transaction) => {
    const draft = await transaction.read(draftRecord);
    if (!draft) return;
    const values = { ...draft.values };
    for (const [name, value] of Object.entries(values)) {
      const isFile = name.endsWith('Path') && isIn(FOLDERS.inbox, value);
      if (!isFile || (await files.size(value)) !== null) continue;
      delete values[name];
      await transaction.write(draftRecord, { ...draft, values });
    }
  };
}

interface Launch {
  /** The inbox as it was before any form could open, so that a new photo is never among it. */
  inbox: string[];
  hasParentCome(): boolean;
}

/** Deletes the photos, clips and temporary files that the app's last end left behind. */
export async function sweepLeftovers(
  files: Files,
  records: Records,
  { inbox, hasParentCome }: Launch,
): Promise<void> {
  const draft = await records.look((saved) => saved.read(draftRecord));
  // A waiting form may yet collect the photo that Android's camera left in the cache.
  if (!draft && !hasParentCome()) await files.clearTemporary().catch(() => {});
  const wanted = new Set([
    ...Object.values(draft?.values ?? {}),
    ...(await records.claimedFiles()),
  ]);
  for (const path of inbox) if (!wanted.has(path)) await files.remove(path);
  if (draft) await records.commit(forgetMissingFiles(files));
}
