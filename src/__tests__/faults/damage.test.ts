import { backedUpRecord } from '@/services/backup/contents';
import { lastBackupRecord } from '@/services/backup/records';
import { lapseRecord } from '@/services/billing/cache';
import { deleteTile } from '@/services/boards/edits';
import { diagnosticsRecord } from '@/services/diagnostics/log';
import { draftRecord, entitlementRecord } from '@/services/family/records';
import { dismissNotices, readNotices } from '@/services/records/troubles';
import { boardsRecord, tilesRecord } from '@/services/talk/records';

import {
  during,
  expectOneOf,
  imageOf,
  stateOf,
  textsIn,
  untidiness,
} from '../../../test/faults/audit';
import { copyOf, createTally, start, stopsIn } from '../../../test/faults/bench';
import { fromNewerVersion, harm, HARMS, PLACES, TEARS } from '../../../test/faults/damage';
import { addingTile, parkForm, read } from '../../../test/faults/household';
import {
  operationNamed,
  prepareOperations,
  readyFor,
  rehearse,
} from '../../../test/faults/operations';
import { backUp, filesIn } from '../../../test/transfers';

const KEPT_FOR_THE_PARENT = /^(set-aside|notices)\//;
const OF_THIS_DEVICE = [
  draftRecord,
  entitlementRecord,
  lapseRecord,
  diagnosticsRecord,
  lastBackupRecord,
];

const count = createTally();
let home, records, whole;

beforeAll(async () => {
  await prepareOperations();
  home = (await readyFor()).phone;
  await backUp(home);
  const app = await start(home);
  await parkForm(app, { label: 'half typed' });
  whole = await stateOf(app);
  records = [
    ...[...home.disk.values.keys()].flatMap((key) => backedUpRecord(key, true) ?? []),
    ...OF_THIS_DEVICE,
  ];
});

async function forEachRecord(check) {
  for (const record of records) await during(record.key, () => check(record, copyOf(home)));
}

const noticesOn = ({ device }) => readNotices(device.files);
const except = (key, content) => ({ ...content, [key]: undefined });

describe.each(Object.entries(HARMS))('a record that is %s', (_, how) => {
  test.each(['the store', 'the file'])('in %s is mended from the other copy', (place) =>
    forEachRecord(async (record, phone) => {
      count('records damaged in one copy');
      const text = harm(phone, record.key, place, how);
      const app = await start(phone);
      await read(app, record);
      expectOneOf(await stateOf(app), whole);
      expect(phone.disk.values).toEqual(home.disk.values);
      expect(untidiness(phone, KEPT_FOR_THE_PARENT)).toEqual([]);
      expect(textsIn(phone, 'set-aside')).toEqual(text === null ? [] : [text]);
      expect(await noticesOn(phone)).toEqual(['mended']);
    }),
  );

  test('in both copies takes no other record or file with it', () =>
    forEachRecord(async (record, phone) => {
      count('records damaged in both copies');
      const text = harm(phone, record.key, 'both copies', how);
      const app = await start(phone);
      await read(app, record);
      const { content, ...rest } = await stateOf(app);
      expect(rest).toEqual(except('content', whole));
      expect(except(record.key, content)).toEqual(except(record.key, whole.content));
      if (text === null) return;
      expect(textsIn(phone, 'set-aside')).toEqual([text]);
      expect(await noticesOn(phone)).toEqual(['lost']);
    }));
});

test.each(PLACES)('damage in %s is never overwritten on a full disk', (place) =>
  forEachRecord(async (record, phone) => {
    count('records damaged on a full disk');
    harm(phone, record.key, place, TEARS['cut short']);
    const before = imageOf(phone);
    phone.disk.full = true;
    const app = await start(phone);
    await app.records.hold(record);
    expect(app.store.getState().stage).toBe('ready');
    expect(imageOf(phone)).toBe(before);
    if (place !== 'both copies') expect(await stateOf(app)).toEqual(whole);
  }),
);

test.each(PLACES)(
  'a stop while mending %s loses neither the damage nor the news',
  async (place) => {
    const phone = copyOf(home);
    const text = harm(phone, 'boards', place, TEARS['cut short']);
    for (const stop of await stopsIn(phone, () => start(phone))) {
      count('stop points while mending');
      const later = (await start(copyOf(stop))).phone;
      expect(later.disk.values).toEqual(phone.disk.values);
      expect(textsIn(later, 'set-aside')).toContain(text);
      expect(await noticesOn(later)).toEqual(expect.arrayContaining(await noticesOn(phone)));
    }
  },
);

test.each(PLACES)('a newer version’s record in %s is left untouched', (place) =>
  forEachRecord(async (record, phone) => {
    count('records of a newer version');
    harm(phone, record.key, place, fromNewerVersion);
    const copies = () => [
      phone.disk.values.get(record.key),
      phone.disk.files.get(`records/${record.key}`),
    ];
    const before = copies();
    const app = await start(phone);
    expect(app.store.getState().stage).toBe('ready');
    await expect(app.records.commit((saved) => saved.remove(record))).rejects.toThrow(/newer/);
    expect(copies()).toEqual(before);
    expect(textsIn(phone, 'media')).toEqual(textsIn(home, 'media'));
  }),
);

test('an emptied key-value store is filled again from the files', async () => {
  const phone = copyOf(home);
  phone.disk.values.clear();
  const app = await start(phone);
  await app.records.hold(...records);
  expect(await stateOf(app)).toEqual(whole);
  expect(phone.disk.values).toEqual(home.disk.values);
});

test('a key-value store that has slipped back in time does not undo a save', async () => {
  const app = await start(copyOf(home));
  await operationNamed('replacing the child’s photo').steps[0](app);
  const saved = await stateOf(app);
  home.disk.values.forEach((text, key) => app.phone.disk.values.set(key, text));
  expect(await stateOf(await start(app.phone))).toEqual(saved);
  expect(untidiness(app.phone, KEPT_FOR_THE_PARENT)).toEqual([]);
});

describe('a lost list of boards comes back from their tiles', () => {
  async function boardsAfter(how) {
    const phone = copyOf(home);
    harm(phone, 'boards', 'both copies', how);
    const boards = await read(await start(phone), boardsRecord);
    expect(await noticesOn(phone)).toEqual(['lost']);
    return boards;
  }

  test('with the first board still first', async () => {
    const ids = (boards) => boards.map(({ id }) => id);
    const boards = await boardsAfter(HARMS.gone);
    expect(ids(boards).sort()).toEqual(ids(whole.content.boards).sort());
    expect(boards[0]).toMatchObject({ id: whole.content.boards[0].id, name: 'Board 1' });
  });

  test('with every name and layout that can still be made out', async () => {
    const boards = await boardsAfter((text) => text.slice(0, -20));
    expect(boards.slice(0, 3)).toEqual(whole.content.boards.slice(0, 3));
    expect(boards[3]).toMatchObject({ name: 'Board 4', inTabs: false });
  });
});

test('the words that stand in for a lost first board are saved only by an edit', async () => {
  const phone = copyOf(home);
  const boardId = whole.content.boards[0].id;
  const record = tilesRecord(boardId);
  harm(phone, record.key, 'both copies', TEARS.emptied);
  const app = await start(phone);
  expect(await phone.saved(record)).toEqual([]);
  await app.records.commit(addingTile({ boardId, label: 'ball', position: 12 }));
  expect(await phone.saved(record)).toHaveLength(13);

  for (const tile of await read(app, record)) await app.records.commit(deleteTile(tile));
  expect(await read(await start(phone), record)).toEqual([]);
});

test('a profile that has vanished with the set-up marker is reported once, in Kid mode', async () => {
  const phone = copyOf(home);
  harm(phone, 'profile', 'both copies', HARMS.gone);
  phone.disk.files.delete('set-up');
  expect((await start(phone)).store.getState().stage).toBe('ready');
  expect(await noticesOn(phone)).toEqual(['lost']);
  await dismissNotices(phone.device.files);
  await start(phone);
  expect(await noticesOn(phone)).toEqual([]);
});

describe.each([
  'replacing the child’s photo',
  'moving a tile to another board',
  'deleting a board',
  'importing a set',
])('a power cut while %s', (name) => {
  const operation = operationNamed(name);
  let states, stops;

  beforeAll(async () => {
    states = await rehearse(operation);
    const app = await readyFor(operation);
    const all = await stopsIn(app.phone, () => operation.steps[0](app));
    stops = all.filter((stop) => filesIn(stop, 'journal').some((path) => path.endsWith('/seal')));
  });

  test.each(Object.entries(TEARS))('may leave any journal file %s', async (_, tear) => {
    for (const stop of stops) {
      for (const path of filesIn(stop, 'journal')) {
        count('damaged seals and staged records');
        const phone = copyOf(stop);
        phone.disk.files.set(path, tear(phone.disk.files.get(path)));
        const { stage, content } = await stateOf(await start(phone));
        expect(stage).toBe('ready');
        // What a lost seal would have deleted is kept, since nothing says what that was.
        expect(untidiness(phone, /^(set-aside|notices|media)\//)).toEqual([]);
        expect(await noticesOn(phone)).toContain('lost');
        for (const key of Object.keys({ ...states[0].content, ...content })) {
          expect(states.map((state) => state.content[key])).toContainEqual(content[key]);
        }
        if (stop === stops[0] && !path.endsWith('/seal'))
          expect(content).toEqual(states[0].content);
      }
    }
  });

  test('on a disk that is full leaves the child their own words', async () => {
    for (const path of filesIn(stops[0], 'journal')) {
      count('damaged seals and staged records');
      const phone = copyOf(stops[0]);
      phone.disk.files.set(path, '');
      phone.disk.full = true;
      const { content } = await stateOf(await start(phone));
      expect(states.map((state) => state.content.boards)).toContainEqual(content.boards);
    }
  });

  test('is left for the newer version that it befell', async () => {
    const phone = copyOf(stops[0]);
    for (const path of filesIn(phone, 'journal')) {
      phone.disk.files.set(path, fromNewerVersion(phone.disk.files.get(path)));
    }
    const before = imageOf(phone);
    const { stage, held } = (await start(phone)).store.getState();
    expect([stage, held.boards.unavailable]).toEqual(['ready', 'newer']);
    expect(imageOf(phone)).toBe(before);
  });
});
