import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';

import { Cancelled, createJob } from '@/services/transfer/job';
import { openZip } from '@/services/zip/readZip';
import { endOf, listingOf, startZip } from '@/services/zip/writeZip';

import { documentOf, zipOf } from '../../test/boardFiles';

const job = createJob();

async function readFrom(bytes: Uint8Array, name: string) {
  const zip = await openZip(documentOf(bytes), job);
  return strFromU8(await zip.read(zip.find(name), job));
}

async function written(files: [string, string][], method: 'stored' | 'deflated' = 'stored') {
  const parts: Uint8Array[] = [];
  const zip = startZip(async (bytes) => void parts.push(bytes), job);
  for (const [name, text] of files) await zip.add(name, strToU8(text), method);
  await zip.end();
  return new Uint8Array(Buffer.concat(parts));
}

function withListing(zip: Uint8Array, change: (listing: Buffer) => void) {
  const bytes = Buffer.from(zip);
  change(bytes.subarray(bytes.indexOf('PK\x01\x02')));
  return bytes;
}

describe('reading', () => {
  test.each([0, 6] as const)(
    'an entry of many pieces comes back whole at level %d',
    async (level) => {
      const text = Array.from({ length: 200_000 }, (_, at) => (at * 7919) % 100_003).join();
      expect(await readFrom(zipOf({ big: text, empty: '' }, level), 'big')).toBe(text);
      expect(await readFrom(zipOf({ empty: '' }, level), 'empty')).toBe('');
    },
  );

  test('a streamed zip, whose sizes follow each entry, reads with a comment after it', async () => {
    const parts: Uint8Array[] = [];
    const zip = new Zip((_, part) => parts.push(part));
    const entry = new ZipDeflate('note');
    zip.add(entry);
    entry.push(strToU8('hello'), true);
    zip.end();
    expect(await readFrom(Buffer.concat([...parts, strToU8('a comment')]), 'note')).toBe('hello');
  });

  test('opening reads the directory, and none of a large entry', async () => {
    const file = documentOf(zipOf({ big: new Uint8Array(2_000_000), small: 'hi' }, 0));
    const read = jest.spyOn(file, 'read');
    const zip = await openZip(file, job);
    await zip.read(zip.find('small'), job);
    expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(70_000);
  });

  test.each([
    ['a wrong CRC', (listing) => listing.writeUInt32LE(1, 16), /damaged/],
    ['more bytes than it lists', (listing) => listing.writeUInt32LE(10, 24), /damaged/],
    ['fewer bytes than it lists', (listing) => listing.writeUInt32LE(2_000_000, 24), /damaged/],
    ['a place past the end', (listing) => listing.writeUInt32LE(9_000_000, 42), /damaged/],
    ['a password', (listing) => listing.writeUInt16LE(1, 8), /password/],
    ['another kind of packing', (listing) => listing.writeUInt16LE(14, 10), /packed in a way/],
  ])('an entry with %s is refused', async (_, change, message) => {
    const zip = withListing(zipOf({ zeros: new Uint8Array(1_000_000) }), change);
    await expect(readFrom(zip, 'zeros')).rejects.toThrow(message);
  });
});

describe('writing', () => {
  test.each(['stored', 'deflated'] as const)('fflate reads what was %s', async (method) => {
    const files = unzipSync(await written([['café/a.txt', 'hello '.repeat(50)]], method));
    expect(strFromU8(files['café/a.txt'])).toBe('hello '.repeat(50));
  });

  test('more than 65,535 entries are all there', async () => {
    const bytes = await written(Array.from({ length: 65_540 }, (_, at) => [`f${at}`, `${at}`]));
    expect(Object.keys(unzipSync(bytes))).toHaveLength(65_540);
    expect(await readFrom(bytes, 'f65539')).toBe('65539');
  });

  test('an entry that lies past 4 GB is found', async () => {
    const FAR = 5 * 2 ** 30;
    const near = await written([['last', 'still here']]);
    const [entry] = (await openZip(documentOf(near), job)).entries;
    const listing = listingOf({ ...entry, offset: FAR }, new Date());
    const padding = new Uint8Array(70_000);
    const end = endOf(1, FAR + near.length + padding.length, listing.length);
    const tail = documentOf(Buffer.concat([near, padding, listing, end]));

    const read = (offset: number, length: number) => tail.read(offset - FAR, length);
    const zip = await openZip({ ...tail, size: FAR + tail.size, read }, job);
    expect(strFromU8(await zip.read(zip.find('last'), job))).toBe('still here');
  });
});

test('a long job gives the screen a turn, in which Cancel stops it', async () => {
  const stopper = new AbortController();
  const shown = jest.fn();
  const work = createJob(stopper.signal, shown);
  setTimeout(() => stopper.abort());
  const endless = async () => {
    for (;;) await work.breathe(0.5);
  };
  await expect(endless()).rejects.toThrow(Cancelled);
  expect(shown).toHaveBeenCalledWith({ fraction: 0.5, canCancel: true });
});
