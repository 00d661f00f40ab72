import type { PickedDocument } from '@/services/device/Device';
import { profileRecord } from '@/services/family/records';
import { decode } from '@/services/records/SavedRecord';
import { Refusal } from '@/services/records/saveFailure';
import { routineRecord } from '@/services/routine/records';
import { boardsRecord, TILES_PREFIX } from '@/services/talk/records';
import { CHECK_INS_PREFIX } from '@/services/tracker/records';
import { jsonOf, textOf } from '@/services/transfer/bytes';
import type { Job } from '@/services/transfer/job';
import { DAMAGED } from '@/services/zip/directory';
import { isZip, openZip, type Zip } from '@/services/zip/readZip';
import type { ChildProfile } from '@/types/family';
import type { Routine } from '@/types/routine';

import { backedUpRecord, keyAt, mediaIn, type AnyRecord } from './contents';
import {
  BACKUP_VERSION,
  digestOf,
  isBackupManifest,
  LARGEST_ENTRY,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
} from './manifest';

const FOREIGN =
  'This file is not a Dayburrow backup. Look for one whose name starts with “Dayburrow backup”.';
const BOARDS =
  'This file holds boards from another app, and is not a backup. To add them, choose “Import boards” in Boards.';
const NEWER = 'This backup was saved by a newer Dayburrow. Update the app, then try again.';

export interface BackupSummary {
  savedAt: string;
  childName: string | null;
  boards: number;
  tiles: number;
  steps: number;
  checkIns: number;
  files: number;
  /** Photos and clips that were already gone when the backup was saved. */
  missingFiles: number;
}

/** A backup that has been found whole. It can be read for as long as its file stays open. */
export interface CheckedBackup {
  summary: BackupSummary;
  records: AnyRecord[];
  has(path: string): boolean;
  read(path: string, job: Job): Promise<Uint8Array>;
}

export function dataOf(record: AnyRecord, bytes: Uint8Array): unknown {
  const decoded = decode(record, textOf(bytes));
  if (decoded.state === 'good') return decoded.data;
  throw new Refusal(decoded.state === 'newer' ? NEWER : DAMAGED);
}

async function readEntry(zip: Zip, path: string, job: Job): Promise<Uint8Array> {
  const entry = zip.find(path);
  if (!entry || entry.size > LARGEST_ENTRY) throw new Refusal(DAMAGED);
  return zip.read(entry, job);
}

async function open(file: PickedDocument, job: Job): Promise<[Zip, Manifest]> {
  const zip = (await isZip(file)) ? await openZip(file, job) : undefined;
  const json = zip?.find(MANIFEST_PATH) && jsonOf(await readEntry(zip, MANIFEST_PATH, job));
  if (!zip || !isBackupManifest(json)) {
    const names = [file, ...(zip?.entries ?? [])].map(({ name }) => name);
    if (names.some((name) => backedUpRecord(keyAt(name) ?? '', true))) throw new Refusal(DAMAGED);
    throw new Refusal(names.some((name) => /\.ob[fz]$/i.test(name)) ? BOARDS : FOREIGN);
  }
  if (json.version > BACKUP_VERSION) throw new Refusal(NEWER);
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new Refusal(DAMAGED);
  return [zip, manifest];
}

function addToSummary(summary: BackupSummary, record: AnyRecord, data: unknown): void {
  const count = Array.isArray(data) ? data.length : 0;
  if (record === profileRecord) summary.childName = (data as ChildProfile).name;
  if (record === routineRecord) summary.steps = (data as Routine).steps.length;
  if (record === boardsRecord) summary.boards = count;
  if (record.key.startsWith(TILES_PREFIX)) summary.tiles += count;
  if (record.key.startsWith(CHECK_INS_PREFIX)) summary.checkIns += count;
}

/** Checks every entry against its digest and every record against its schema. Writes nothing. */
export async function checkBackup(file: PickedDocument, job: Job): Promise<CheckedBackup> {
  const [zip, { savedAt, withCheckIns, entries }] = await open(file, job);
  const paths = new Set(entries.map(({ path }) => path));
  const none = { boards: 0, tiles: 0, steps: 0, checkIns: 0, files: 0, missingFiles: 0 };
  const summary: BackupSummary = { savedAt, childName: null, ...none };
  const records: AnyRecord[] = [];
  if (paths.size < entries.length) throw new Refusal(DAMAGED);

  for (const [index, { path, size, sha256 }] of entries.entries()) {
    await job.breathe(index / entries.length);
    const bytes = await readEntry(zip, path, job);
    if (bytes.length !== size || (await digestOf(bytes, job)) !== sha256)
      throw new Refusal(DAMAGED);

    const key = keyAt(path);
    if (key === undefined) continue;
    const record = backedUpRecord(key, withCheckIns);
    if (!record) throw new Refusal(DAMAGED);
    const data = dataOf(record, bytes);
    records.push(record);
    addToSummary(summary, record, data);
    for (const media of mediaIn(record, data))
      summary[paths.has(media) ? 'files' : 'missingFiles'] += 1;
  }

  return {
    summary,
    records,
    has: (path) => paths.has(path),
    read: (path, reading) => readEntry(zip, path, reading),
  };
}
