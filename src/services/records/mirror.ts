import { copyPathOf, FOLDERS, type Storage } from './folders';
import { isWhole } from './SavedRecord';
import { folderOf, type Seal } from './seal';

/** Keeps the key-value store in step with the files, and knows where it is not. */
export interface Mirror {
  /** A commit is about to change these records' files. */
  expect(entry: number, seal: Seal): void;
  /** Never rejects: a record that the store will not take stays behind. */
  catchUp(): Promise<void>;
  /** Its value in the store is out of date, and only its file counts. */
  isBehind(key: string): boolean;
  /** Whether the store may still hold a record that has been removed. */
  owesRemoval(): Promise<boolean>;
  /** Gives up an entry's folder, which goes once it marks no record as behind. */
  retire(entry: number): void;
  /** Rejects if a folder would not go. */
  clearRetired(): Promise<void>;
}

export function createMirror({ files, keyValues }: Storage): Mirror {
  const behind = new Map<string, number>();
  const retired = new Set<number>();

  async function copyOver(key: string): Promise<void> {
    const text = await files.readText(copyPathOf(key));
    if (text === null) await keyValues.remove(key);
    else if (isWhole(text)) await keyValues.set(key, text);
    behind.delete(key);
  }

  return {
    expect(entry, { removed, written }) {
      for (const key of [...removed, ...written]) behind.set(key, entry);
    },
    async catchUp() {
      for (const key of [...behind.keys()]) await copyOver(key).catch(() => {});
    },
    isBehind: (key) => behind.has(key),
    async owesRemoval() {
      const kept = new Set(await files.list(FOLDERS.copies));
      return [...behind.keys()].some((key) => !kept.has(key));
    },
    retire: (entry) => void retired.add(entry),
    async clearRetired() {
      const needed = new Set(behind.values());
      for (const entry of [...retired].filter((each) => !needed.has(each))) {
        await files.remove(folderOf(entry));
        retired.delete(entry);
      }
    },
  };
}
