import { lastBackupRecord } from '@/services/backup/records';
import type { Files } from '@/services/device/Device';
import { diagnosticsRecord } from '@/services/diagnostics/log';
import { dropEach, eraseCheckIns, eraseContent } from '@/services/family/erase';
import { FOLDERS } from '@/services/records/folders';
import type { Records } from '@/services/records/records';
import type { Edit } from '@/services/records/transaction';
import type { Routes } from '@/types/routes';

export type Deletion = Routes['DeleteData']['deletion'];

export const DELETIONS = {
  checkIns: {
    label: 'Delete all tracker data',
    detail: 'Every check-in, with its tags and notes',
    question: 'Delete every check-in?',
    warning: 'Boards and the routine stay. This cannot be undone.',
    confirmLabel: 'Delete them',
    done: 'The tracker data is deleted.',
  },
  everything: {
    label: 'Delete all content',
    detail: 'The profile, boards, routine and check-ins',
    question: 'Delete everything?',
    warning:
      'The profile, boards, photos, clips, routine and check-ins go for good. Your PIN and subscription stay.',
    confirmLabel: 'Delete everything',
    done: 'All content is deleted.',
  },
} satisfies Record<Deletion, object>;

async function purge(files: Files, records: Records, edit: Edit): Promise<void> {
  // The system may hold a cache file of its own open, which is no reason to keep the content.
  await files.clearTemporary().catch(() => {});
  await records.purge(edit);
}

/** The cache goes too, since a backup that was cut short may lie there with check-ins in it. */
export function deleteTrackerData(files: Files, records: Records): Promise<void> {
  return purge(files, records, eraseCheckIns(files));
}

/** Leaves nothing on the disk that tells of the child. */
export function deleteAllContent(files: Files, records: Records): Promise<void> {
  return purge(files, records, async (transaction) => {
    transaction.erase(diagnosticsRecord.key);
    transaction.erase(lastBackupRecord.key);
    await dropEach(files, FOLDERS.inbox)(transaction);
    await eraseContent({ files, keepCheckIns: false })(transaction);
  });
}
