import { checkBackup } from '@/services/backup/checkBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { backupName, saveBackup } from '@/services/backup/saveBackup';
import { addBoards } from '@/services/boards/edits';
import { readBoards } from '@/services/import/readBoards';
import { createRecords } from '@/services/records/records';
import { tilesRecord } from '@/services/talk/records';
import { createJob } from '@/services/transfer/job';

import { documentOf } from './boardFiles';
import { createFakePhone, type FakePhone } from './fakePhone';

// These run the services with no app around them, so they are only for before a launch.

const storesOf = ({ device }: FakePhone) => ({ device, records: createRecords(device) });

export const filesIn = (phone: FakePhone, folder: string) =>
  [...phone.disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));

/** Gives what was saved. `tiles` are those of the set's first board. */
export async function importBoards(content: unknown, phone = createFakePhone(), job = createJob()) {
  const stores = storesOf(phone);
  const set = await readBoards(stores, documentOf(content, 'Picked.obf'), job);
  await stores.records.commit(addBoards(set.boards)).finally(set.release);
  const boards = set.boards.map(({ board }) => board);
  const tilesOf = (index: number) => phone.saved(tilesRecord(boards[index].id));
  const stored = (path: string | null) => Buffer.from(phone.disk.files.get(path!)!);
  return { phone, boards, tally: set.tally, tiles: await tilesOf(0), tilesOf, stored };
}

export async function backUp(phone: FakePhone, withCheckIns = false, job = createJob()) {
  const document = await phone.device.documents.create(backupName());
  const saved = await saveBackup(storesOf(phone), document!, { withCheckIns }, job);
  return { ...saved, ...phone.world.savedDocuments.at(-1)! };
}

export async function restore(phone: FakePhone, bytes: unknown, job = createJob()) {
  const backup = await checkBackup(documentOf(bytes), job);
  await restoreBackup(storesOf(phone), backup, job);
  return backup.summary;
}

/** Every record by key, with each photo or clip's content in place of its path. */
export function contentOf({ disk }: FakePhone): Record<string, unknown> {
  const withFiles = (name: string, value: unknown) =>
    name.endsWith('Path') && String(value).startsWith('media/')
      ? Buffer.from(disk.files.get(String(value))!).toString('base64')
      : value;
  return Object.fromEntries(
    [...disk.values].map(([key, text]) => [key, JSON.parse(text, withFiles)]),
  );
}

/** Makes each read or write of a folder take time, so that a test can act in between. */
export function slowDown({ disk }: FakePhone, folder: string, ms = 1000) {
  disk.beforeRead = disk.beforeWrite = (target) =>
    target.startsWith(`${folder}/`) && new Promise((resolve) => setTimeout(resolve, ms));
}
