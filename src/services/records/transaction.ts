import type { Files } from '@/services/device/Device';

import { FOLDERS, isIn, mediaPathOf } from './folders';
import type { JournalEntry } from './journal';
import { encode, type Reader, type SavedRecord } from './SavedRecord';
import { Refusal } from './saveFailure';

export type { Reader };

const FILE_GONE =
  'That was not saved, because a new photo or clip is no longer on this device. Add it again.';

/** Gathers changes that are then saved together or not at all. `read` sees those made so far. */
export interface Transaction extends Reader {
  update<T>(record: SavedRecord<T>, change: (data: T) => T): Promise<void>;
  write<T>(record: SavedRecord<T>, data: T): Promise<void>;
  remove<T>(record: SavedRecord<T>): Promise<void>;
  /** Claims a new photo or clip, and gives the path to save. Any other path comes back as it is. */
  claim<P extends string | null>(path: P): P;
  /** Removes a record unread, so that even an unreadable one goes. Its files stay. */
  erase(key: string): void;
  /** Writes over a record unread and holds nothing in memory, for a restore. Its files stay. */
  replace<T>(record: SavedRecord<T>, data: T): Promise<void>;
  /** Deletes a file once the rest is saved. Never a folder, which by then may hold newer files. */
  dropFile(path: string): void;
}

/** One change to the family's data, as the store's `save` takes it. */
export type Edit = (transaction: Transaction) => Promise<void>;

interface Change {
  record: SavedRecord<unknown>;
  before: unknown;
  after: unknown;
}

export interface Committed {
  /** The new data of each record that was updated, written or removed. */
  changed: Map<string, Change>;
  /** The keys that were erased or replaced. */
  overwritten: Set<string>;
}

function mediaOf(changes: Change[], side: 'before' | 'after'): Set<string> {
  const paths = changes.flatMap((change) => change.record.paths?.(change[side]) ?? []);
  return new Set(paths.filter((path) => isIn(FOLDERS.media, path)));
}

export async function runTransaction(
  edit: Edit,
  saved: Reader,
  entry: Pick<JournalEntry, 'stage' | 'seal'>,
  files: Files,
): Promise<Committed> {
  const changed = new Map<string, Change>();
  const erased = new Set<string>();
  const replaced = new Set<string>();
  const claimed = new Set<string>();
  const dropped = new Set<string>();

  async function read<T>(record: SavedRecord<T>): Promise<T> {
    const change = changed.get(record.key);
    if (change) return change.after as T;
    return erased.has(record.key) ? record.empty : saved.read(record);
  }

  async function update<T>(record: SavedRecord<T>, change: (data: T) => T): Promise<void> {
    const current = await read(record);
    const after = change(current);
    if (after === current) return;
    changed.set(record.key, { record, before: current, ...changed.get(record.key), after });
    erased.delete(record.key);
  }

  await edit({
    read,
    keys: saved.keys,
    update,
    write: (record, data) => update(record, () => data),
    remove: (record) => update(record, () => record.empty),
    claim(path) {
      if (!isIn(FOLDERS.inbox, path)) return path;
      claimed.add(path);
      return mediaPathOf(path) as typeof path;
    },
    erase(key) {
      changed.delete(key);
      erased.add(key);
    },
    async replace(record, data) {
      await entry.stage(record.key, encode(record, data));
      erased.delete(record.key);
      replaced.add(record.key);
    },
    dropFile: (path) => void dropped.add(path),
  });

  const written = [...replaced];
  const removed = [...erased];
  const changes = [...changed.values()];
  for (const { record, after } of changes) {
    if (after === record.empty) {
      removed.push(record.key);
    } else {
      await entry.stage(record.key, encode(record, after));
      written.push(record.key);
    }
  }

  const stillUsed = mediaOf(changes, 'after');
  for (const path of mediaOf(changes, 'before')) if (!stillUsed.has(path)) dropped.add(path);
  for (const path of claimed) {
    if ((await files.size(path)) === null) throw new Refusal(FILE_GONE);
  }

  if (written.length + removed.length + dropped.size > 0) {
    await entry.seal({ written, removed, claimedFiles: [...claimed], droppedFiles: [...dropped] });
  }
  return { changed, overwritten: new Set([...erased, ...replaced]) };
}
