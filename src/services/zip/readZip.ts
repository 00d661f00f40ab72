import { Inflate } from 'fflate';

import type { PickedDocument } from '@/services/device/Device';
import { Refusal } from '@/services/records/saveFailure';
import { lettersAt, MB, viewOf } from '@/services/transfer/bytes';
import type { Job } from '@/services/transfer/job';

import { DAMAGED, readDirectory, readExactly } from './directory';
import { crcOf, LENGTH, METHOD, SIGNATURE, type ZipEntry } from './format';
import { filesOf, plainPath } from './names';

/** Deflate can grow a thousandfold, so small reads are what bound the memory that it takes. */
const READ_BYTES = new Map<number, number>([
  [METHOD.stored, MB],
  [METHOD.deflated, 32 * 1024],
]);

export interface Zip {
  entries: ZipEntry[];
  find(path: string): ZipEntry | undefined;
  /**
   * Never unpacks past `entry.size`, and rejects unless the size and the CRC are as listed. So a
   * caller that has checked `entry.size` against a limit can rely on it.
   */
  read(entry: ZipEntry, job: Job): Promise<Uint8Array>;
}

export async function isZip(file: PickedDocument): Promise<boolean> {
  if (file.size === 0) throw new Refusal('This file is empty. Get it again, or choose another.');
  const start = await readExactly(file, 0, Math.min(4, file.size));
  return /^PK(\x03\x04|\x05\x06|\x07\x08)/.test(lettersAt(start, 0, 4));
}

async function unpack(file: PickedDocument, entry: ZipEntry, job: Job): Promise<Uint8Array> {
  const step = READ_BYTES.get(entry.method);
  if (!step) {
    throw new Refusal('This file is packed in a way that Dayburrow cannot open. Try the original.');
  }
  const header = viewOf(await readExactly(file, entry.offset, LENGTH.entry));
  if (header.getUint32(0, true) !== SIGNATURE.entry) throw new Refusal(DAMAGED);
  const start =
    entry.offset + LENGTH.entry + header.getUint16(26, true) + header.getUint16(28, true);

  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  function keep(piece: Uint8Array): void {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  const stream = entry.method === METHOD.stored ? { push: keep } : new Inflate(keep);

  for (let at = 0; at < entry.packedSize && filled < entry.size; at += step) {
    const packed = await readExactly(file, start + at, Math.min(step, entry.packedSize - at));
    try {
      stream.push(packed, at + step >= entry.packedSize);
    } catch {
      // Either the stream is broken, or there is more of it than was listed.
      throw new Refusal(DAMAGED);
    }
    await job.breathe();
  }
  if (filled < entry.size || (await crcOf(bytes, job)) !== entry.crc) throw new Refusal(DAMAGED);
  return bytes;
}

/** Reads only the directory. Each entry is then read by itself, when it is asked for. */
export async function openZip(file: PickedDocument, job: Job): Promise<Zip> {
  const entries = filesOf(await readDirectory(file, job));
  const exact = new Map(entries.map((entry) => [entry.name, entry]));
  const anyCase = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  return {
    entries: [...exact.values()],
    find(path) {
      const name = plainPath(path);
      return exact.get(name) ?? anyCase.get(name.toLowerCase());
    },
    read: (entry, reading) => unpack(file, entry, reading),
  };
}
