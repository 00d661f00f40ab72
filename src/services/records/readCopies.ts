import { copyPathOf, type Storage } from './folders';
import { decode, encode, type Decoded, type Reader, type SavedRecord } from './SavedRecord';
import { leaveNotice, RecordUnavailable, setAside } from './troubles';

/** Null where there is no such copy, and undefined where the device would not read it. */
type Text = string | null | undefined;

type Copy<T> = (Decoded<T> & { text: string }) | { state: 'absent' | 'failed'; text?: undefined };

interface Reading {
  storage: Storage;
  saved: Reader;
  /** The key-value store is known to be out of date. */
  isBehind: boolean;
}

function inspect<T>(record: SavedRecord<T>, text: Text): Copy<T> {
  if (typeof text === 'string') return { ...decode(record, text), text };
  return { state: text === null ? 'absent' : 'failed' };
}

/** Sets aside each copy that is not `text`, tells the parent, and only then puts `text` there. */
async function replaceCopies(
  { files, keyValues }: Storage,
  key: string,
  [inFile, inStore]: Text[],
  { text, trouble }: { text: string | null; trouble: 'mended' | 'lost' },
): Promise<void> {
  for (const other of new Set([inFile, inStore])) {
    if (typeof other === 'string' && other !== text) await setAside(files, key, other);
  }
  await leaveNotice(files, trouble);
  const path = copyPathOf(key);
  if (inFile !== text) await (text === null ? files.remove(path) : files.write(path, text));
  if (inStore !== text) await (text === null ? keyValues.remove(key) : keyValues.set(key, text));
}

/**
 * Reads both copies of a record, and mends one from the other. Where two good ones differ, the
 * file counts: it is written first, and the key-value store is the one known to lose writes.
 */
export async function readCopies<T>(
  record: SavedRecord<T>,
  { storage, saved, isBehind }: Reading,
): Promise<T> {
  const { key } = record;
  const texts = await Promise.all([
    storage.files.readText(copyPathOf(key)).catch(() => undefined),
    storage.keyValues.get(key).catch(() => undefined),
  ]);
  const inFile = inspect(record, texts[0]);
  const fileAloneCounts = texts[0] === texts[1] || (isBehind && inFile.state !== 'damaged');
  const copies = fileAloneCounts ? [inFile] : [inFile, inspect(record, texts[1])];
  const any = (wanted: Copy<T>['state']): boolean => copies.some(({ state }) => state === wanted);
  if (any('newer')) throw new RecordUnavailable('newer');

  for (const copy of copies) {
    if (copy.state !== 'good') continue;
    if (!fileAloneCounts && !any('failed')) {
      // With no room to mend the other, the good copy still serves.
      await replaceCopies(storage, key, texts, { ...copy, trouble: 'mended' }).catch(() => {});
    }
    return copy.data;
  }
  if (any('failed')) throw new RecordUnavailable('unreadable');

  const rebuilt = await record.rebuild?.(saved, copies.map(({ text }) => text).join('\n'));
  if (rebuilt !== undefined || any('damaged')) {
    const text = rebuilt === undefined ? null : encode(record, rebuilt);
    await replaceCopies(storage, key, texts, { text, trouble: 'lost' });
  }
  return rebuilt ?? record.empty;
}
