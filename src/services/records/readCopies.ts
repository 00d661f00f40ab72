import { newId } from '@/services/ids';

import { copyPathOf, FOLDERS } from './folders';
import type { Storage } from './journal';
import { decode, type Decoded, type SavedRecord } from './SavedRecord';
import { leaveNotice, RecordUnavailable } from './troubles';

type Copy<T> = (Decoded<T> & { text: string }) | { state: 'absent' | 'failed' };

function inspect<T>(record: SavedRecord<T>, read: Promise<string | null>): Promise<Copy<T>> {
  return read.then(
    (text): Copy<T> => (text === null ? { state: 'absent' } : { ...decode(record, text), text }),
    (): Copy<T> => ({ state: 'failed' }),
  );
}

/** Reads a record from the key-value store, or failing that from its second copy. */
export async function readCopies<T>(storage: Storage, record: SavedRecord<T>): Promise<T> {
  const { files, keyValues } = storage;
  const { key } = record;
  const setAside = async (copy: Copy<T>): Promise<void> => {
    if (copy.state !== 'damaged') return;
    await files.write(`${FOLDERS.setAside}/${key}.${newId()}`, copy.text);
  };

  const first = await inspect(record, keyValues.get(key));
  if (first.state === 'good') return first.data;
  if (first.state === 'newer') throw new RecordUnavailable('newer');

  const second = await inspect(record, files.readText(copyPathOf(key)));
  if (second.state === 'newer') throw new RecordUnavailable('newer');
  if (second.state === 'good') {
    if (first.state !== 'failed') {
      await setAside(first)
        .then(() => leaveNotice(files, 'mended'))
        .then(() => keyValues.set(key, second.text))
        // With no room to mend it, the second copy still serves.
        .catch(() => {});
    }
    return second.data;
  }

  if (first.state === 'absent' && second.state === 'absent') return record.empty;
  if (first.state === 'failed' || second.state === 'failed') {
    throw new RecordUnavailable('unreadable');
  }

  await setAside(first);
  await setAside(second);
  await leaveNotice(files, 'lost');
  await keyValues.remove(key);
  await files.remove(copyPathOf(key));
  return record.empty;
}
