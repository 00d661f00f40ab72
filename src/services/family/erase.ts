import type { Files } from '@/services/device/Device';
import { FOLDERS, mediaPathOf, pathsIn } from '@/services/records/folders';
import type { Edit, Transaction } from '@/services/records/transaction';
import { routineRecord, TICKS_PREFIX } from '@/services/routine/records';
import { boardsRecord, TILES_PREFIX } from '@/services/talk/records';
import { CHECK_INS_PREFIX } from '@/services/tracker/records';

import { draftRecord, profileRecord } from './records';

const isOfCheckIns = (name: string): boolean => name.startsWith(CHECK_INS_PREFIX);

/** Nothing is read, so a record that is damaged or from a newer version goes too. */
async function eraseUnder(transaction: Transaction, prefixes: string[]): Promise<void> {
  for (const key of await transaction.keys()) {
    if (prefixes.some((prefix) => key.startsWith(prefix))) transaction.erase(key);
  }
}

export function dropEach(
  files: Files,
  folder: string,
  goes: (name: string) => boolean = () => true,
): Edit {
  return async (transaction) => {
    const names = await files.list(folder);
    for (const name of names.filter(goes)) transaction.dropFile(`${folder}/${name}`);
  };
}

/** The draft goes too, since it may be a half-written check-in. */
export function eraseCheckIns(files: Files): Edit {
  const goes = (name: string): boolean => isOfCheckIns(name) || name.startsWith(draftRecord.key);
  return async (transaction) => {
    await eraseUnder(transaction, [CHECK_INS_PREFIX]);
    transaction.erase(draftRecord.key);
    await dropEach(files, FOLDERS.setAside, goes)(transaction);
  };
}

interface ContentToErase {
  /** Only listed. The transaction does the deleting. */
  files: Files;
  keepCheckIns: boolean;
}

/** Erases all that a family has made. The settings and the entitlement stay. */
export function eraseContent({ files, keepCheckIns }: ContentToErase): Edit {
  return async (transaction) => {
    await eraseUnder(transaction, [TILES_PREFIX, TICKS_PREFIX]);
    await dropEach(files, FOLDERS.setAside, (name) => !isOfCheckIns(name))(transaction);
    if (!keepCheckIns) await eraseCheckIns(files)(transaction);
    await dropEach(files, FOLDERS.notices)(transaction);
    await dropEach(files, FOLDERS.media)(transaction);
    // An earlier commit that is held up may yet move its files out of the inbox.
    for (const path of await pathsIn(files, FOLDERS.inbox)) transaction.dropFile(mediaPathOf(path));
    // The profile goes last, so that a deletion cut short on a full disk never looks finished.
    for (const { key } of [draftRecord, routineRecord, boardsRecord, profileRecord]) {
      transaction.erase(key);
    }
  };
}
