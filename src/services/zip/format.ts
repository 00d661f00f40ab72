import { ZipPassThrough } from 'fflate';

import { inPieces, type Job } from '@/services/transfer/job';

export const SIGNATURE = {
  entry: 0x04034b50,
  listing: 0x02014b50,
  end: 0x06054b50,
  wideEnd: 0x06064b50,
  wideEndLocator: 0x07064b50,
} as const;

/** The fixed part of each of those, in bytes. */
export const LENGTH = { entry: 30, listing: 46, end: 22, wideEnd: 56, wideEndLocator: 20 } as const;

export const METHOD = { stored: 0, deflated: 8 } as const;

/** A field that is full says that the true value is in the Zip64 ("wide") fields. */
export const FULL_16 = 0xffff;
export const FULL_32 = 0xffffffff;
export const WIDE_EXTRA = 1;

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

/** fflate offers its CRC-32 only through this stream. */
export async function crcOf(bytes: Uint8Array, job: Job): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  await inPieces(bytes, job, (piece) => stream.push(piece));
  stream.push(new Uint8Array(0), true);
  return stream.crc >>> 0;
}
