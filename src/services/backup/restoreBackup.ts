import { hasRoom, type Plan } from '@/services/billing/plan';
import { eraseContent } from '@/services/family/erase';
import { settingsRecord } from '@/services/family/records';
import { cleanSvg } from '@/services/import/svg/cleanSvg';
import type { Transaction } from '@/services/records/transaction';
import { createArrivals, extensionOf, type Stores } from '@/services/transfer/arrivals';
import type { Job } from '@/services/transfer/job';
import type { Settings } from '@/types/family';

import { dataOf, type BackupSummary, type CheckedBackup } from './checkBackup';
import { entryPathOf, mediaIn, repointed, type AnyRecord } from './contents';
import { lastBackupRecord } from './records';

/** Replaces the family's content with a backup's, in one commit. If it rejects, nothing changed. */
export async function restoreBackup(
  stores: Stores,
  backup: CheckedBackup,
  job: Job,
): Promise<void> {
  const { summary } = backup;
  const arrivals = createArrivals(stores);
  let done = 0;

  async function read(path: string): Promise<Uint8Array> {
    await job.breathe(done++ / (backup.records.length + summary.files));
    return backup.read(path, job);
  }

  async function bringFile(path: string): Promise<string | null> {
    if (!backup.has(path)) return null;
    const bytes = await read(path);
    const extension = extensionOf(path);
    // A digest shows that a file is whole, and not who wrote it.
    const content = extension.toLowerCase() === 'svg' ? cleanSvg(bytes) : bytes;
    return content && arrivals.add(content, extension);
  }

  // The files get fresh names, since the same commit deletes those that are here now.
  async function bringRecord(transaction: Transaction, record: AnyRecord): Promise<unknown> {
    const data = dataOf(record, await read(entryPathOf(record.key)));
    const copies = new Map<string, (string | null)[]>();
    for (const path of mediaIn(record, data)) {
      copies.set(path, [...(copies.get(path) ?? []), transaction.claim(await bringFile(path))]);
    }
    return copies.size > 0 ? repointed(data, (path) => copies.get(path)?.pop() ?? null) : data;
  }

  async function replaceContent(transaction: Transaction): Promise<void> {
    const here = await transaction.read(settingsRecord).catch(() => settingsRecord.empty);
    const { files } = stores.device;
    await eraseContent({ files, keepCheckIns: summary.checkIns === 0 })(transaction);

    let settings = settingsRecord.empty;
    for (const record of backup.records) {
      const data = await bringRecord(transaction, record);
      if (record === settingsRecord) settings = data as Settings;
      else await transaction.replace(record, data);
    }
    // Consent to the log is given on a device, and no file can give it.
    await transaction.replace(settingsRecord, {
      ...settings,
      diagnosticsOptIn: here.diagnosticsOptIn,
    });
    await transaction.replace(lastBackupRecord, summary.savedAt);
    await job.enterLastStep();
  }

  await stores.records.commit(replaceContent).finally(arrivals.clear);
}

/** Whether some of a backup would come back read-only. */
export function goesPastPlan(summary: BackupSummary, plan: Plan): boolean {
  const kinds = ['boards', 'tiles', 'steps'] as const;
  return (
    kinds.some((kind) => !hasRoom(plan, kind, 0, summary[kind])) ||
    (summary.checkIns > 0 && !plan.tracker)
  );
}
