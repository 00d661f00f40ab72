import { TICKS_PREFIX, ticksRecord } from '@/services/routine/records';
import { TILES_PREFIX } from '@/services/talk/records';
import { CHECK_INS_PREFIX } from '@/services/tracker/records';

import type { LivedIn } from '../../../dev/families/names';
import { phoneWith } from '../../../test/fakePhone';
import { launchApp, tap, type, unlock, wait } from '../../../test/launchApp';

/** Long enough for anything that was put off to be done. */
const LATER_MS = 10_000;

// Late in a month, when that month's records are at their fullest.
beforeEach(() => jest.setSystemTime(new Date(2027, 2, 29, 8)));

describe('launch, up to the first word', () => {
  async function readsOf(family: LivedIn) {
    const phone = await launchApp({ family });
    await tap('Talk', 'juice');
    await wait(LATER_MS);
    expect(phone.heard()).toEqual(['juice']);
    return phone.disk.reads;
  }

  test('reads one board, no check-in and no ticks', async () => {
    const reads = await readsOf('large');
    // A record has two copies, under one name.
    const under = (prefix: string) => [
      ...new Set(reads.flatMap((target) => target.split(prefix)[1] ?? [])),
    ];
    expect(under(TILES_PREFIX)).toHaveLength(1);
    expect([...under(CHECK_INS_PREFIX), ...under(TICKS_PREFIX)]).toEqual([]);
  });

  test('reads as many records for 50 boards and five years as for five boards', async () => {
    const { length } = await readsOf('premium');
    expect(await readsOf('large')).toHaveLength(length);
  });
});

describe('50 boards and five years add no written byte to', () => {
  async function bytesWritten(family: LivedIn, save: () => Promise<void>) {
    // A month is one record, so the families are given the same month and differ in all the rest.
    const month = ticksRecord('2027-03');
    const ticks = await (await phoneWith('premium')).saved(month);
    const { disk } = await launchApp({
      family,
      before: (phone) => phone.save((saved) => saved.write(month, ticks)),
    });
    await save();
    await wait(LATER_MS);
    return {
      targets: disk.writes.map(({ target }) => target).join(),
      bytes: disk.writes.reduce((sum, { bytes }) => sum + bytes, 0),
    };
  }

  const tick = () => tap('Routine', 'Wake up');

  async function addTile() {
    await unlock();
    await tap('Boards', 'My words', 'Add tile');
    await type('Label', 'banana');
    await tap('Save');
  }

  async function checkIn() {
    await unlock();
    await tap('Tracker', 'Add check-in', 'Mood 4, good', 'Save');
  }

  test.each([
    ['a tick', tick, TICKS_PREFIX],
    ['a tile', addTile, TILES_PREFIX],
    ['a check-in', checkIn, CHECK_INS_PREFIX],
  ])('%s', async (_, save, prefix) => {
    const premium = await bytesWritten('premium', save);
    const large = await bytesWritten('large', save);
    expect(large.targets).toContain(prefix);
    expect(large.bytes).toBe(premium.bytes);
  });
});
