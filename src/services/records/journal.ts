import { copyPathOf, FOLDERS, mediaPathOf, moveIfThere, type Storage } from './folders';
import { createMirror } from './mirror';
import { recoverEntry } from './recoverEntry';
import { encode } from './SavedRecord';
import { playedOf, sealOf, sealRecord, stagedOf, type Seal } from './seal';

export interface JournalEntry {
  stage(key: string, text: string): Promise<void>;
  seal(seal: Seal): Promise<void>;
  /** For a commit that only deletes: with no room for a seal it goes ahead, and may fail half done. */
  force(seal: Seal): Promise<void>;
  abandon(): Promise<void>;
}

export interface Journal {
  begin(): JournalEntry;
  /** The newest text of a record whose file has yet to be changed; null if it was removed. */
  pendingText(key: string): Promise<string | null | undefined>;
  /** The sealed commits that have not reached the files, oldest first. */
  pending(): Seal[];
  /** The key-value store has yet to take this record's last change. */
  isBehind(key: string): boolean;
  /** Rejects if anything that was deleted may still be on the disk. */
  settle(): Promise<void>;
}

/**
 * A commit stages its records in a numbered folder and seals it. It is then played onto the files
 * by renames and removals, which need no room, and the key-value store copies from those. Every
 * step can be repeated, so a sealed commit is always finished. An unsealed one never happened.
 */
export async function openJournal(storage: Storage): Promise<Journal> {
  const { files } = storage;
  const mirror = createMirror(storage);
  const sealed: { entry: number; seal: Seal }[] = [];
  /** Seals that were reported as failed, and that could not be looked for. */
  const doubtful = new Set<string>();

  async function dropFiles({ droppedFiles }: Seal): Promise<void> {
    for (const path of droppedFiles) await files.remove(path);
  }

  async function play(entry: number, seal: Seal): Promise<void> {
    mirror.expect(entry, seal);
    for (const key of seal.written) await moveIfThere(files, stagedOf(entry, key), copyPathOf(key));
    for (const key of seal.removed) await files.remove(copyPathOf(key));
    await mirror.catchUp();
    await dropFiles(seal);
    await moveIfThere(files, sealOf(entry), playedOf(entry));
    mirror.retire(entry);
  }

  async function playAll(): Promise<void> {
    // A new photo must be in place even while an older commit is held up.
    for (const path of sealed.flatMap(({ seal }) => seal.claimedFiles)) {
      await moveIfThere(files, path, mediaPathOf(path));
    }
    for (let next = sealed[0]; next; next = sealed[0]) {
      await play(next.entry, next.seal);
      sealed.shift();
    }
    await mirror.clearRetired();
  }

  // A commit is safe in the journal, and reads find it there until a later try succeeds.
  const playIfPossible = (): Promise<void> => playAll().catch(() => {});

  async function withdrawDoubtful(): Promise<void> {
    for (const path of doubtful) await files.remove(path);
    doubtful.clear();
  }

  async function writeSeal(entry: number, seal: Seal): Promise<void> {
    // The next launch would play such a seal over every commit that came after it.
    await withdrawDoubtful();
    const path = sealOf(entry);
    await files.write(path, encode(sealRecord, seal)).catch(async (error: unknown) => {
      // A write can land and still report a failure, so the disk has the last word.
      if (!(await files.size(path).catch(() => void doubtful.add(path)))) throw error;
    });
  }

  function entryAt(entry: number): JournalEntry {
    function carryOut(seal: Seal): Promise<void> {
      sealed.push({ entry, seal });
      return playIfPossible();
    }
    return {
      stage: (key, text) => files.write(stagedOf(entry, key), text),
      seal: (seal) => writeSeal(entry, seal).then(() => carryOut(seal)),
      force: (seal) =>
        writeSeal(entry, seal)
          .catch(() => dropFiles(seal).then(() => writeSeal(entry, seal)))
          .then(
            () => carryOut(seal),
            () => playAll().then(() => play(entry, seal)),
          ),
      async abandon() {
        mirror.retire(entry);
        await withdrawDoubtful().then(playIfPossible, () => {});
      },
    };
  }

  const found = (await files.list(FOLDERS.journal)).map(Number).filter(Number.isInteger);
  for (const entry of found.sort((a, b) => a - b)) {
    const recovered = await recoverEntry(files, entry);
    if (recovered.state === 'played') mirror.expect(entry, recovered.seal);
    if (recovered.state === 'sealed') sealed.push({ entry, seal: recovered.seal });
    else mirror.retire(entry);
  }
  if (sealed.length === 0) await mirror.catchUp();
  await playIfPossible();
  let lastEntry = found.at(-1) ?? 0;

  return {
    begin: () => entryAt(++lastEntry),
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
    isBehind: mirror.isBehind,
    async settle() {
      await playAll();
      await mirror.catchUp();
      await mirror.clearRetired();
      if (await mirror.owesRemoval()) throw new Error('A removed value is still stored');
    },
  };
}
