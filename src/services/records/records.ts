import { FOLDERS, type Storage } from './folders';
import { openJournal, type Journal } from './journal';
import { readCopies } from './readCopies';
import { decode, type SavedRecord } from './SavedRecord';
import { runTransaction, type Committed, type Edit, type Reader } from './transaction';
import { RecordUnavailable } from './troubles';

/** A record in memory. One that could not be read shows as empty, and cannot be saved over. */
export interface Held<T = unknown> {
  record: SavedRecord<T>;
  data: T;
  unavailable?: RecordUnavailable['trouble'];
}

export type HeldRecords = Readonly<Record<string, Held>>;

export interface Records {
  /** Brings records into memory, where every later commit keeps them current. Never rejects. */
  hold(...records: SavedRecord<unknown>[]): Promise<void>;
  /** Reads, with no commit in between, and without keeping what was read in memory. */
  look<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** Resolves once the edit is safely saved. If it rejects, nothing has changed. */
  commit(edit: Edit): Promise<void>;
  /**
   * Commits an edit that only deletes, even on a full disk. It resolves only once nothing of what
   * it deletes is left. If it rejects, some may have gone.
   */
  purge(edit: Edit): Promise<void>;
  /** The files of the inbox that a commit has claimed and has yet to move. */
  claimedFiles(): Promise<string[]>;
}

/** The one way to the family's saved data. Its calls run one at a time, in order. */
export function createRecords(
  storage: Storage,
  onChange: (held: HeldRecords) => void = () => {},
): Records {
  let held: HeldRecords = {};
  let queue: Promise<unknown> = Promise.resolve();
  let opening: Promise<Journal> | undefined;

  function journal(): Promise<Journal> {
    opening ??= openJournal(storage).catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    return opening;
  }

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  function publish(updates: Held[]): void {
    if (updates.length === 0) return;
    held = { ...held, ...Object.fromEntries(updates.map((one) => [one.record.key, one])) };
    onChange(held);
  }

  const isHeld = (key: string): boolean => !!held[key] && !held[key].unavailable;

  async function readSaved<T>(record: SavedRecord<T>): Promise<T> {
    const { pendingText, isBehind } = await journal();
    const text = await pendingText(record.key);
    if (text === null) return record.empty;
    const pending = text === undefined ? undefined : decode(record, text);
    if (pending?.state === 'good') return pending.data;
    return readCopies(record, { storage, saved: reader, isBehind: isBehind(record.key) });
  }

  function load(record: SavedRecord<unknown>): Promise<Held> {
    return readSaved(record).then(
      (data) => ({ record, data }),
      (error: unknown) => ({
        record,
        data: record.empty,
        unavailable: error instanceof RecordUnavailable ? error.trouble : 'unreadable',
      }),
    );
  }

  const reader: Reader = {
    read: async <T>(record: SavedRecord<T>) =>
      isHeld(record.key) ? (held[record.key]?.data as T) : readSaved(record),
    async keys(prefix = '') {
      const { pending, isBehind } = await journal();
      // The files name every record, so a key-value store that will not open hides none.
      const inStore = await storage.keyValues.keys().catch(() => []);
      const keys = new Set([
        ...inStore.filter((key) => !isBehind(key)),
        ...(await storage.files.list(FOLDERS.copies)),
      ]);
      for (const { written, removed } of pending()) {
        removed.forEach((key) => keys.delete(key));
        written.forEach((key) => keys.add(key));
      }
      return [...keys].filter((key) => key.startsWith(prefix)).sort();
    },
  };

  async function transact(edit: Edit, ending: 'seal' | 'force'): Promise<Committed> {
    const entry = (await journal()).begin();
    const steps = { stage: entry.stage, seal: entry[ending] };
    const committed = await runTransaction(edit, reader, steps, storage.files).catch(
      async (error: unknown) => {
        await entry.abandon();
        throw error;
      },
    );
    const { changed, overwritten } = committed;
    const stale = Object.values(held).filter(({ record }) => overwritten.has(record.key));
    publish([
      ...(await Promise.all(stale.map(({ record }) => load(record)))),
      ...[...changed.values()]
        .filter(({ record }) => held[record.key])
        .map(({ record, after }) => ({ record, data: after })),
    ]);
    return committed;
  }

  return {
    hold: (...records) =>
      inTurn(async () => {
        publish(await Promise.all(records.filter(({ key }) => !isHeld(key)).map(load)));
      }),
    look: (work) => inTurn(() => work(reader)),
    commit: (edit) => inTurn(async () => void (await transact(edit, 'seal'))),
    purge: (edit) =>
      inTurn(async () => {
        await transact(edit, 'force').catch(async (error: unknown) => {
          publish(await Promise.all(Object.values(held).map(({ record }) => load(record))));
          throw error;
        });
        await (await journal()).settle();
      }),
    claimedFiles: () =>
      inTurn(async () => (await journal()).pending().flatMap((seal) => seal.claimedFiles)),
  };
}
