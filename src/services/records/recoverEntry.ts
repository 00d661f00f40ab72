import type { Files } from '@/services/device/Device';

import { FOLDERS, mediaPathOf, moveIfThere, pathsIn } from './folders';
import { decode, isWhole } from './SavedRecord';
import { playedOf, sealOf, sealRecord, stagedOf, stageOf, type Seal } from './seal';
import { leaveNotice, RecordUnavailable, setAside } from './troubles';

export type Recovered = { state: 'sealed' | 'played'; seal: Seal } | { state: 'void' };

type Staged = [key: string, text: string];

function sealIn(text: string | null): Seal | undefined {
  const decoded = decode(sealRecord, text ?? '');
  if (decoded.state === 'newer') throw new RecordUnavailable('newer');
  return decoded.state === 'good' ? decoded.data : undefined;
}

async function readStaged(files: Files, entry: number): Promise<Staged[]> {
  const staged: Staged[] = [];
  for (const key of await files.list(stageOf(entry))) {
    staged.push([key, (await files.readText(stagedOf(entry, key))) ?? '']);
  }
  return staged;
}

async function callOff(files: Files, entry: number, seal: Seal): Promise<Recovered> {
  for (const path of seal.claimedFiles) await moveIfThere(files, mediaPathOf(path), path);
  await files.remove(sealOf(entry));
  return { state: 'void' };
}

/** Finishes what is whole, and deletes nothing: a record that stays as it was may still need it. */
async function salvage(files: Files, whole: Staged[]): Promise<Recovered> {
  const isNamed = (path: string): boolean =>
    whole.some(([, text]) => text.includes(`"${mediaPathOf(path)}"`));
  const seal = {
    ...sealRecord.empty,
    written: whole.map(([key]) => key),
    claimedFiles: (await pathsIn(files, FOLDERS.inbox)).filter(isNamed),
  };
  return { state: 'sealed', seal };
}

/** Says how far a commit of an earlier run had come. A power cut can leave its files cut short. */
export async function recoverEntry(files: Files, entry: number): Promise<Recovered> {
  const sealText = await files.readText(sealOf(entry));
  if (sealText === null) {
    const seal = sealIn(await files.readText(playedOf(entry)));
    return seal ? { state: 'played', seal } : { state: 'void' };
  }

  const seal = sealIn(sealText);
  const staged = await readStaged(files, entry);
  const whole = staged.filter(([, text]) => isWhole(text));
  if (seal && whole.length === staged.length) return { state: 'sealed', seal };

  // With no room to note the damage, it must still not keep the child from their words.
  await Promise.allSettled([
    leaveNotice(files, 'lost'),
    ...staged.filter((one) => !whole.includes(one)).map((one) => setAside(files, ...one)),
  ]);
  const isUntouched = seal?.written.length === staged.length;
  return isUntouched ? callOff(files, entry, seal) : salvage(files, whole);
}
