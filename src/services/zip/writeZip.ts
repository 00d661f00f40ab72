import { concatBytes } from '@noble/hashes/utils.js';
import { deflateSync, strToU8 } from 'fflate';

import type { Job } from '@/services/transfer/job';

import {
  crcOf,
  FULL_16,
  FULL_32,
  LENGTH,
  METHOD,
  SIGNATURE,
  WIDE_EXTRA,
  type ZipEntry,
} from './format';

type Field = [bytes: number, value: number];

const VERSION: Field = [2, 45];
const UTF8_NAMES: Field = [2, 0x800];
const LISTINGS_AT_ONCE = 1000;

export interface ZipWriter {
  add(name: string, bytes: Uint8Array, method: keyof typeof METHOD): Promise<void>;
  end(): Promise<void>;
}

const blank = (bytes: number): Field => [bytes, 0];

function littleEndian(...fields: Field[]): Uint8Array {
  const bytes: number[] = [];
  for (const [length, value] of fields) {
    for (let place = 0; place < length; place++) bytes.push(Math.floor(value / 256 ** place) % 256);
  }
  return new Uint8Array(bytes);
}

function dateFields(now: Date): Field[] {
  return [
    [2, (now.getHours() << 11) | (now.getMinutes() << 5)],
    [2, ((now.getFullYear() - 1980) << 9) | ((now.getMonth() + 1) << 5) | now.getDate()],
  ];
}

/** The fields that stand both before an entry and in its listing. */
function described({ name, method, crc, packedSize, size }: ZipEntry, now: Date): Field[] {
  const sizes: Field[] = [
    [4, packedSize],
    [4, size],
    [2, strToU8(name).length],
  ];
  return [VERSION, UTF8_NAMES, [2, method], ...dateFields(now), [4, crc], ...sizes];
}

export function listingOf(entry: ZipEntry, now: Date): Uint8Array {
  const { offset } = entry;
  const extra =
    offset < FULL_32 ? littleEndian() : littleEndian([2, WIDE_EXTRA], [2, 8], [8, offset]);
  return concatBytes(
    littleEndian([4, SIGNATURE.listing], VERSION, ...described(entry, now)),
    littleEndian([2, extra.length], blank(10), [4, Math.min(offset, FULL_32)]),
    strToU8(entry.name),
    extra,
  );
}

export function endOf(count: number, offset: number, length: number): Uint8Array {
  const few: Field = [2, Math.min(count, FULL_16)];
  const near: Field = [4, Math.min(offset, FULL_32)];
  const end = littleEndian([4, SIGNATURE.end], blank(4), few, few, [4, length], near, blank(2));
  if (count < FULL_16 && offset < FULL_32) return end;
  return concatBytes(
    littleEndian([4, SIGNATURE.wideEnd], [8, LENGTH.wideEnd - 12], VERSION, VERSION, blank(8)),
    littleEndian([8, count], [8, count], [8, length], [8, offset]),
    littleEndian([4, SIGNATURE.wideEndLocator], blank(4), [8, offset + length], [4, 1]),
    end,
  );
}

/** fflate's own writer knows no Zip64, and would spoil a zip of over 65,535 entries or 4 GB. */
export function startZip(append: (bytes: Uint8Array) => Promise<void>, job: Job): ZipWriter {
  const now = new Date();
  const entries: ZipEntry[] = [];
  let written = 0;

  async function write(bytes: Uint8Array): Promise<void> {
    await append(bytes);
    written += bytes.length;
    await job.breathe();
  }

  return {
    async add(name, bytes, method) {
      const packed = method === 'deflated' ? deflateSync(bytes) : bytes;
      const entry: ZipEntry = {
        name,
        method: METHOD[method],
        crc: await crcOf(bytes, job),
        size: bytes.length,
        packedSize: packed.length,
        offset: written,
      };
      entries.push(entry);
      const header = littleEndian([4, SIGNATURE.entry], ...described(entry, now), blank(2));
      await write(concatBytes(header, strToU8(name), packed));
    },
    async end() {
      const offset = written;
      for (let at = 0; at < entries.length; at += LISTINGS_AT_ONCE) {
        const batch = entries.slice(at, at + LISTINGS_AT_ONCE);
        await write(concatBytes(...batch.map((entry) => listingOf(entry, now))));
      }
      await write(endOf(entries.length, offset, written - offset));
    },
  };
}
