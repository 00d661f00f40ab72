import type { Device } from '@/services/device/Device';

import { copyPathOf, FOLDERS, mediaPathOf } from './folders';

export type Storage = Pick<Device, 'files' | 'keyValues'>;

/** What one commit does. Writing it is the instant at which the commit has happened. */
export interface Seal {
  written: string[];
  removed: string[];
  claimedFiles: string[];
  droppedFiles: string[];
}

export interface JournalEntry {
  stage(key: string, text: string): Promise<void>;
  seal(seal: Seal): Promise<void>;
  abandon(): Promise<void>;
}

export interface Journal {
  begin(): JournalEntry;
  /** The newest text of a record that has not reached both copies; null if it was removed. */
  pendingText(key: string): Promise<string | null | undefined>;
  /** The sealed commits that have not reached both copies, oldest first. */
  pending(): Seal[];
}

const folderOf = (entry: number): string => `${FOLDERS.journal}/${entry}`;
const sealOf = (entry: number): string => `${folderOf(entry)}/seal`;
const stagedOf = (entry: number, key: string): string => `${folderOf(entry)}/records/${key}`;

/**
 * A commit stages its records in a numbered folder, seals it, and is then played onto the
 * key-value store and the second copies. Every step of that can be repeated, so a sealed commit
 * that a crash or a full disk cuts short is finished later. An unsealed one never happened.
 */
export async function openJournal({ files, keyValues }: Storage): Promise<Journal> {
  const sealed: { entry: number; seal: Seal }[] = [];
  const discard = (entry: number): Promise<void> => files.remove(folderOf(entry)).catch(() => {});

  async function claimFiles(seal: Seal): Promise<void> {
    for (const path of seal.claimedFiles) {
      if ((await files.size(path)) !== null) await files.move(path, mediaPathOf(path));
    }
  }

  async function play(entry: number, seal: Seal, later: Seal[]): Promise<void> {
    // Removals go first, since they free the room that the writes may need.
    for (const key of seal.removed) {
      await keyValues.remove(key);
      await files.remove(copyPathOf(key));
    }
    const outdated = new Set(later.flatMap(({ written, removed }) => [...written, ...removed]));
    for (const key of seal.written) {
      const text = outdated.has(key) ? null : await files.readText(stagedOf(entry, key));
      if (text === null) continue;
      await keyValues.set(key, text);
      await files.move(stagedOf(entry, key), copyPathOf(key));
    }
    for (const path of seal.droppedFiles) await files.remove(path);
    await files.remove(folderOf(entry));
  }

  async function playAll(): Promise<void> {
    try {
      // A new photo must be in place even while an older commit is held up by a full disk.
      for (const { seal } of sealed) await claimFiles(seal);
      for (let next = sealed[0]; next; next = sealed[0]) {
        await play(
          next.entry,
          next.seal,
          sealed.slice(1).map(({ seal }) => seal),
        );
        sealed.shift();
      }
    } catch {
      // The commit is safe in the journal, and reads find it there until a later try succeeds.
    }
  }

  const found = (await files.list(FOLDERS.journal)).map(Number).filter(Number.isInteger);
  for (const entry of found.sort((a, b) => a - b)) {
    const seal = parseSeal(await files.readText(sealOf(entry)));
    if (seal) sealed.push({ entry, seal });
    else await discard(entry);
  }
  await playAll();
  let lastEntry = found.at(-1) ?? 0;

  return {
    begin() {
      const entry = ++lastEntry;
      return {
        stage: (key, text) => files.write(stagedOf(entry, key), text),
        async seal(seal) {
          await files.write(sealOf(entry), JSON.stringify(seal));
          sealed.push({ entry, seal });
          await playAll();
        },
        abandon: () => discard(entry),
      };
    },
    async pendingText(key) {
      for (const { entry, seal } of [...sealed].reverse()) {
        if (seal.removed.includes(key)) return null;
        if (seal.written.includes(key)) {
          return (await files.readText(stagedOf(entry, key))) ?? undefined;
        }
      }
      return undefined;
    },
    pending: () => sealed.map(({ seal }) => seal),
  };
}

/** A power cut can leave a seal empty, and such a commit was never reported as saved. */
function parseSeal(text: string | null): Seal | null {
  try {
    return JSON.parse(text ?? '') as Seal;
  } catch {
    return null;
  }
}
