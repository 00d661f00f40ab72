import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';

import type { Files, NewDocument } from '@/services/device/Device';
import { encode } from '@/services/records/SavedRecord';
import { Refusal } from '@/services/records/saveFailure';
import type { Reader } from '@/services/records/transaction';
import { RecordUnavailable } from '@/services/records/troubles';
import type { Stores } from '@/services/transfer/arrivals';
import type { Job } from '@/services/transfer/job';
import { startZip, type ZipWriter } from '@/services/zip/writeZip';

import { backedUpRecord, entryPathOf, mediaIn, type AnyRecord } from './contents';
import { BACKUP_FORMAT, BACKUP_VERSION, digestOf, MANIFEST_PATH, type Manifest } from './manifest';
import { lastBackupRecord } from './records';

/** How much of the progress bar the records take. The photos and clips take the rest. */
const RECORDS_SHARE = 0.2;

const NOT_SAVED = {
  unreadable:
    'No backup was saved, because some of your content could not be read. Close Dayburrow, open it and try again.',
  newer:
    'No backup was saved, because some of your content was made with a newer Dayburrow. Update the app and try again.',
  lost: 'No backup was saved, because some of your content was found to be damaged. Keep any earlier backup, then try again to save the rest.',
};

export interface SavedBackup {
  /** Photos and clips that a record points at, and that are no longer on the device. */
  missingFiles: number;
}

/** It leaves out the child's name, since a folder may be shared. */
export function backupName(): string {
  return `Dayburrow backup ${lightFormat(Date.now(), 'yyyy-MM-dd HH-mm-ss')}.zip`;
}

async function readWhole(saved: Reader, record: AnyRecord): Promise<unknown> {
  const data = await saved.read(record).catch((error: unknown) => {
    throw new Refusal(NOT_SAVED[error instanceof RecordUnavailable ? error.trouble : 'unreadable']);
  });
  // A record that is listed reads as empty only when this very read has found it damaged.
  if (data === record.empty) throw new Refusal(NOT_SAVED.lost);
  return data;
}

async function readMedia(files: Files, path: string): Promise<Uint8Array | null> {
  return files.readBytes(path).catch(async () => {
    if ((await files.size(path).catch(() => 0)) === null) return null;
    throw new Refusal(NOT_SAVED.unreadable);
  });
}

interface Writing {
  saved: Reader;
  files: Files;
  zip: ZipWriter;
  job: Job;
}

async function writeContent(
  { saved, files, zip, job }: Writing,
  manifest: Manifest,
): Promise<SavedBackup> {
  const add: ZipWriter['add'] = async (path, bytes, method) => {
    manifest.entries.push({ path, size: bytes.length, sha256: await digestOf(bytes, job) });
    await zip.add(path, bytes, method);
  };

  const records = (await saved.keys()).flatMap(
    (key) => backedUpRecord(key, manifest.withCheckIns) ?? [],
  );
  const media = new Set<string>();
  for (const [index, record] of records.entries()) {
    await job.breathe((RECORDS_SHARE * index) / records.length);
    const data = await readWhole(saved, record);
    for (const path of mediaIn(record, data)) media.add(path);
    await add(entryPathOf(record.key), strToU8(encode(record, data)), 'deflated');
  }

  let missingFiles = 0;
  for (const [index, path] of [...media].entries()) {
    await job.breathe(RECORDS_SHARE + ((1 - RECORDS_SHARE) * index) / media.size);
    const bytes = await readMedia(files, path);
    if (bytes) await add(path, bytes, 'stored');
    else missingFiles += 1;
  }

  await zip.add(MANIFEST_PATH, strToU8(JSON.stringify(manifest)), 'stored');
  await zip.end();
  return { missingFiles };
}

/** Streams the family's content into a new document, which appears only if all of it is there. */
export async function saveBackup(
  { device, records }: Stores,
  document: NewDocument,
  { withCheckIns }: Pick<Manifest, 'withCheckIns'>,
  job: Job,
): Promise<SavedBackup> {
  const savedAt = new Date().toISOString();
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt,
    withCheckIns,
    entries: [],
  };
  const zip = startZip((bytes) => document.append(bytes), job);
  try {
    const backup = await records.look((saved) =>
      writeContent({ saved, files: device.files, zip, job }, manifest),
    );
    await job.enterLastStep();
    await document.finish();
    // The backup is safe by now, even if there is no room left to note that.
    await records
      .commit((transaction) => transaction.replace(lastBackupRecord, savedAt))
      .catch(() => {});
    return backup;
  } catch (error) {
    await document.abandon().catch(() => {});
    throw error;
  }
}
