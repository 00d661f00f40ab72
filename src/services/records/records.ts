import { FOLDERS } from './folders';
import { openJournal, type Journal, type Storage } from './journal';
import { readCopies } from './readCopies';
import { decode, type SavedRecord } from './SavedRecord';
import { runTransaction, type Edit, type Reader } from './transaction';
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
  let opened: Journal | undefined;

  const journal = async (): Promise<Journal> => (opened ??= await openJournal(storage));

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
    const text = await (await journal()).pendingText(record.key);
    if (text === null) return record.empty;
    const pending = text === undefined ? undefined : decode(record, text);
    return pending?.state === 'good' ? pending.data : readCopies(storage, record);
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
      const pending = (await journal()).pending();
      const keys = new Set([
        ...(await storage.keyValues.keys()),
        ...(await storage.files.list(FOLDERS.copies)),
      ]);
      for (const { written, removed } of pending) {
        removed.forEach((key) => keys.delete(key));
        written.forEach((key) => keys.add(key));
      }
      return [...keys].filter((key) => key.startsWith(prefix)).sort();
    },
  };

  return {
    hold: (...records) =>
      inTurn(async () => {
        // Opened before the reads fan out, so that it is played only once.
        await journal().catch(() => {});
        publish(await Promise.all(records.filter(({ key }) => !isHeld(key)).map(load)));
      }),
    look: (work) => inTurn(() => journal().then(() => work(reader))),
    commit: (edit) =>
      inTurn(async () => {
        const entry = (await journal()).begin();
        const { changed, overwritten } = await runTransaction(
          edit,
          reader,
          entry,
          storage.files,
        ).catch(async (error: unknown) => {
          await entry.abandon();
          throw error;
        });
        const stale = Object.values(held).filter(({ record }) => overwritten.has(record.key));
        publish([
          ...(await Promise.all(stale.map(({ record }) => load(record)))),
          ...[...changed.values()]
            .filter(({ record }) => held[record.key])
            .map(({ record, after }) => ({ record, data: after })),
        ]);
      }),
    claimedFiles: () =>
      inTurn(async () => (await journal()).pending().flatMap((seal) => seal.claimedFiles)),
  };
}
