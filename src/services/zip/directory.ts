import { strFromU8 } from 'fflate';

import type { PickedDocument } from '@/services/device/Device';
import { Refusal } from '@/services/records/saveFailure';
import { MB, viewOf } from '@/services/transfer/bytes';
import type { Job } from '@/services/transfer/job';

import { FULL_32, LENGTH, SIGNATURE, WIDE_EXTRA, type ZipEntry } from './format';

export const CUT_SHORT =
  'This file is cut short, perhaps by a download or a copy that did not finish. Get the whole file and try again.';
export const DAMAGED = 'This file is damaged. Try another copy of it.';
const LOCKED = 'This file is locked with a password. Try a copy that has none.';

const LONGEST_COMMENT = 0xffff;
/** Room for over half a million entries. */
const LARGEST_DIRECTORY = 64 * MB;

const wideAt = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export async function readExactly(
  file: PickedDocument,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.size) throw new Refusal(DAMAGED);
  const bytes = await file.read(offset, length).catch(() => null);
  if (bytes?.length === length) return bytes;
  throw new Refusal('This file could not be read. Copy it onto this device and try again.');
}

async function findDirectory(file: PickedDocument): Promise<{ offset: number; length: number }> {
  const span = Math.min(file.size, LENGTH.wideEndLocator + LENGTH.end + LONGEST_COMMENT);
  const tail = viewOf(await readExactly(file, file.size - span, span));
  let end = span - LENGTH.end;
  while (end >= 0 && tail.getUint32(end, true) !== SIGNATURE.end) end -= 1;
  if (end < 0) throw new Refusal(CUT_SHORT);

  const locator = end - LENGTH.wideEndLocator;
  if (locator < 0 || tail.getUint32(locator, true) !== SIGNATURE.wideEndLocator) {
    return { length: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const wideEnd = viewOf(await readExactly(file, wideAt(tail, locator + 8), LENGTH.wideEnd));
  return { length: wideAt(wideEnd, 40), offset: wideAt(wideEnd, 48) };
}

function widen(entry: ZipEntry, extras: DataView): void {
  for (let at = 0; at + 4 <= extras.byteLength; at += 4 + extras.getUint16(at + 2, true)) {
    if (extras.getUint16(at, true) !== WIDE_EXTRA) continue;
    const full = (['size', 'packedSize', 'offset'] as const).filter(
      (key) => entry[key] === FULL_32,
    );
    if (at + 4 + full.length * 8 > extras.byteLength) throw new Refusal(DAMAGED);
    full.forEach((key, index) => (entry[key] = wideAt(extras, at + 4 + index * 8)));
  }
}

/** Lists a zip from the directory at its end. fflate can only walk one from the front. */
export async function readDirectory(file: PickedDocument, job: Job): Promise<ZipEntry[]> {
  const { offset, length } = await findDirectory(file);
  if (length > LARGEST_DIRECTORY) throw new Refusal(DAMAGED);
  const bytes = await readExactly(file, offset, length);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];

  for (let at = 0; at < length;) {
    const nameAt = at + LENGTH.listing;
    if (nameAt > length || view.getUint32(at, true) !== SIGNATURE.listing) {
      throw new Refusal(DAMAGED);
    }
    if (view.getUint16(at + 8, true) & 1) throw new Refusal(LOCKED);
    const extrasAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    const entry: ZipEntry = {
      name: strFromU8(bytes.subarray(nameAt, extrasAt)),
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    widen(entry, viewOf(bytes.subarray(extrasAt, commentAt)));
    entries.push(entry);
    at = commentAt + view.getUint16(at + 32, true);
    await job.breathe();
  }
  return entries;
}
