import fc from 'fast-check';

import { readBoards } from '@/services/import/readBoards';
import { createRecords } from '@/services/records/records';
import { Refusal } from '@/services/records/saveFailure';
import { Cancelled, createJob } from '@/services/transfer/job';

import { chainOfBoards, documentOf, dot, obf, picnicSet, zipOf } from '../../../test/boardFiles';
import { createFakePhone, phoneWith } from '../../../test/fakePhone';
import { backUp, importBoards } from '../../../test/transfers';

const MB = 1024 * 1024;
const board = obf('Board', [['a']]);
const many = <T>(length: number, item: (at: number) => T) =>
  Array.from({ length }, (_, at) => item(at));

function claimingSize(size: number) {
  const bytes = Buffer.from(zipOf({ 'a.obf': board }));
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['an empty file', () => '', /empty/],
  ['a document', () => '%PDF-1.7', /no boards in Open Board Format/],
  ['another app’s own format', () => ({ grids: [] }), /export them as \.obz/],
  ['a zip of other things', () => zipOf({ 'notes.txt': 'hello' }), /no boards/],
  ['a backup', async () => (await backUp(await phoneWith('demo'))).bytes, /Restore a backup/],
  ['a board cut short', () => JSON.stringify(board).slice(0, -9), /cut short/],
  ['a set cut short', () => picnicSet().slice(0, -40), /cut short/],
  ['a board in UTF-16', () => Buffer.from(`\uFEFF${JSON.stringify(board)}`, 'utf16le'), /UTF-16/],
  ['a set of damaged boards', () => zipOf({ 'a.obf': '{' }), /damaged/],
  ['a board with no buttons', () => obf('Board', [[null]]), /no words/],
  ['a keyboard', () => obf('Keys', [[{ label: 'a', action: '+a' }]]), /only spelling keys/],
  [
    '501 boards',
    () => zipOf(Object.fromEntries(many(501, (at) => [`${at}.obf`, '']))),
    /500 boards/,
  ],
  ['a board 25 wide', () => obf('Wide', [many(25, String)]), /24 buttons wide/],
  [
    'a board of 1,201 rows',
    () =>
      obf(
        'Tall',
        many(1201, () => ['a']),
      ),
    /1200 places/,
  ],
  ['a book for a label', () => obf('Board', [['word '.repeat(70_000)]]), /too much text/],
  ['a 60 MB board', () => claimingSize(60 * MB), /over 50 MB/],
  ['a set that unpacks to 600 MB', () => claimingSize(600 * MB), /unpacks to more/],
])('%s is refused with its cause, and nothing is kept', async (_, content, cause) => {
  const phone = createFakePhone();
  await expect(importBoards(await content(), phone)).rejects.toThrow(cause);
  expect(phone.disk.everything()).toBe('');
});

test('a file over 250 MB is refused unread', async () => {
  const { device } = createFakePhone();
  const file = { ...documentOf(''), size: 251 * MB, read: jest.fn() };
  const reading = readBoards({ device, records: createRecords(device) }, file, createJob());
  await expect(reading).rejects.toThrow(/250 MB/);
  expect(file.read).not.toHaveBeenCalled();
});

test.each([
  ['Cancel', Cancelled, (_, stopper) => stopper.abort()],
  ['a full disk', /ENOSPC/, (phone) => (phone.disk.full = true)],
])('%s part of the way through leaves nothing behind', async (_, failure, stop) => {
  const phone = createFakePhone();
  const stopper = new AbortController();
  phone.disk.beforeWrite = () => phone.disk.writes.length === 20 && stop(phone, stopper);
  const set = chainOfBoards(3, () => dot('red'));
  await expect(importBoards(set, phone, createJob(stopper.signal))).rejects.toThrow(failure);
  expect(phone.disk.everything()).toBe('');
});

test('whatever stands in a board’s fields, it imports or is refused in plain words', async () => {
  const anything = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -2, max: 3 }));
  const fields = (names: string, more = {}) =>
    fc.record(
      { ...Object.fromEntries(names.split(' ').map((name) => [name, anything])), ...more },
      { requiredKeys: [] },
    );
  const boards = fields('id name locale strings sounds', {
    buttons: fc.array(
      fields(
        'id label vocalization image_id sound_id background_color hidden action load_board top',
      ),
    ),
    images: fc.array(fields('id data path url')),
    grid: fields('rows columns', { order: fc.array(fc.array(anything)) }),
  });
  const isHandled = (content: unknown) =>
    importBoards(content).then(
      ({ tiles }) => tiles.length > 0,
      (error) => error instanceof Refusal,
    );
  await fc.assert(fc.asyncProperty(boards, isHandled), { seed: 1, numRuns: 200 });
});
