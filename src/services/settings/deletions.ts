import { lastBackupRecord } from '@/services/backup/records';
import type { Files } from '@/services/device/Device';
import { diagnosticsRecord } from '@/services/diagnostics/log';
import { eraseContent } from '@/services/family/erase';
import { FOLDERS } from '@/services/records/folders';
import type { Records } from '@/services/records/records';
import type { Edit } from '@/services/records/transaction';
import type { SettingsRoutes } from '@/types/routes/settings';

export type Deletion = SettingsRoutes['DeleteData']['deletion'];

export const DELETIONS = {
  checkIns: {
    label: 'Delete tracker data',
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

/** Leaves nothing on the disk that tells of the child. */
export async function deleteAllContent(files: Files, records: Records): Promise<void> {
  const eraseAll: Edit = async (transaction) => {
    await eraseContent({ files, keepCheckIns: false })(transaction);
    transaction.erase(diagnosticsRecord.key);
    transaction.erase(lastBackupRecord.key);
    transaction.dropFile(FOLDERS.inbox);
    transaction.dropFile(FOLDERS.media);
  };
  // The system may hold a cache file of its own open, which is no reason to keep the content.
  await files.clearTemporary().catch(() => {});
  try {
    await records.commit(eraseAll);
  } catch {
    // Even a commit that only deletes needs a little room, and these files are going anyway.
    await files.remove(FOLDERS.media);
    await records.commit(eraseAll);
  }
}
