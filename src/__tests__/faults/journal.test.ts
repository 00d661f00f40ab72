import { welcomeChild } from '@/services/family/profile';
import { draftRecord, profileRecord } from '@/services/family/records';
import { Refusal } from '@/services/records/saveFailure';
import { readNotices } from '@/services/records/troubles';
import { createBurrow } from '@/store/createBurrow';

import { contentIn, expectOneOf, imageOf, stateOf, untidiness } from '../../../test/faults/audit';
import {
  afflict,
  copyOf,
  createTally,
  refuse,
  seedIds,
  start,
  stopsIn,
} from '../../../test/faults/bench';
import { changingTile, parkForm, read, takePhoto, tileOn } from '../../../test/faults/household';
import { operationNamed, prepareOperations, readyFor } from '../../../test/faults/operations';
import { filesIn } from '../../../test/transfers';

const count = createTally();
beforeAll(prepareOperations);

const HOLD_UPS = [
  'a disk that will not rename',
  'a key-value store that takes no change',
  'a key-value store that always throws',
];
const DELETIONS = ['deleting the tracker’s data', 'deleting all content'].map(operationNamed);

const perform = (app, name) => operationNamed(name).steps[0](app);
const relabel = async (app, from, label) =>
  app.records.commit(changingTile(await tileOn(app, 'My words', from), { label }));

describe.each(HOLD_UPS)('with %s', (ailment) => {
  test('commits, deletes and restarts come to what they would on a sound phone', async () => {
    let [ailing, sound] = [await readyFor(), await readyFor()];
    const cure = afflict(ailing.phone, ailment);
    for (const [turn, name] of [
      'replacing the child’s photo',
      'moving a tile to another board',
      'moving a check-in to another month',
      'deleting a set',
      'deleting a step',
      'restoring a backup',
      'deleting a tile',
      'replacing the child’s photo',
      'deleting a board',
    ].entries()) {
      for (const app of [ailing, sound]) {
        seedIds(2000 + turn);
        await perform(app, name);
      }
      if (turn % 2) ailing = await start(ailing.phone);
      expect(await contentIn(ailing)).toEqual(await contentIn(sound));
    }

    cure();
    const expected = await stateOf(sound);
    for (const stop of await stopsIn(ailing.phone, () => start(ailing.phone))) {
      count('stop points while a held-up journal is played');
      const later = await start(copyOf(stop));
      expect(untidiness(later.phone)).toEqual([]);
      expectOneOf(await stateOf(later), expected);
    }
  });

  test.each(DELETIONS)('$name is not called done until it is', async ({ name, traces }) => {
    const app = await readyFor();
    const cure = afflict(app.phone, ailment);
    await perform(app, 'replacing the child’s photo');
    await perform(app, 'moving a check-in to another month');
    await expect(perform(app, name)).rejects.toThrow();
    await expect(perform(await start(app.phone), name)).rejects.toThrow();
    cure();
    await start(app.phone);
    expect(app.phone.disk.everything()).not.toMatch(traces);
  });

  test('a deletion that is finished late spares the photos taken since', async () => {
    const app = await readyFor();
    const photoPath = 'inbox/new.jpg';
    const cure = afflict(app.phone, ailment);
    await perform(app, 'deleting all content').catch(() => {});
    await app.device.files.write(photoPath, 'a new photo');
    await app.records.commit(async (transaction) => {
      const createdAt = new Date().toISOString();
      const profile = {
        id: 'new',
        name: 'Sam',
        photoPath: transaction.claim(photoPath),
        createdAt,
      };
      await transaction.replace(profileRecord, profile);
    });
    cure();
    expect((await stateOf(await start(app.phone))).media).toEqual(['media/new.jpg a new photo']);
  });
});

test('a key-value store that takes no change does not make the journal grow', async () => {
  const app = await readyFor();
  afflict(app.phone, 'a key-value store that takes no change');
  await relabel(app, 'juice', '0');
  for (let turn = 0; turn < 20; turn++) await relabel(app, `${turn}`, `${turn + 1}`);
  expect(filesIn(app.phone, 'journal')).toHaveLength(1);
});

test('a deletion that is stopped on a full disk never looks finished while it is not', async () => {
  const { name, traces } = operationNamed('deleting all content');
  const app = await readyFor();
  afflict(app.phone, 'a full disk');
  for (const stop of await stopsIn(app.phone, () => perform(app, name))) {
    count('stop points in a deletion on a full disk');
    const later = await start(copyOf(stop));
    if (later.store.getState().stage === 'ready') await perform(later, name);
    expect(later.phone.disk.everything()).not.toMatch(traces);
  }
});

test('a failed save whose seal could not be looked for never undoes a later one', async () => {
  const app = await readyFor();
  const { files } = app.device;
  const sound = { ...files };
  files.write = async (path, content) => {
    await sound.write(path, content);
    if (!path.endsWith('/seal')) return;
    files.size = files.remove = async () => refuse();
    refuse();
  };
  await expect(relabel(app, 'juice', 'squash')).rejects.toThrow();
  Object.assign(files, sound);
  await relabel(app, 'juice', 'water');
  expect(await tileOn(await start(app.phone), 'My words', 'water')).toBeDefined();
});

describe('what a crash leaves in the inbox and the cache', () => {
  test('a draft forgets a file that is gone, and keeps all that was typed', async () => {
    const app = await readyFor();
    const imagePath = await takePhoto(app, 'a ball');
    await parkForm(app, { label: 'inbox/out', imagePath, audioPath: 'inbox/gone.m4a' });
    const { values } = await read(await start(app.phone), draftRecord);
    expect(values).toEqual({ label: 'inbox/out', imagePath });
    expect(filesIn(app.phone, 'inbox')).toEqual([imagePath]);
  });

  test('a save whose photo is gone says so, and does not blame the storage', async () => {
    const { records } = await readyFor();
    const saving = records.commit(welcomeChild({ name: 'Sam', photoPath: 'inbox/gone.jpg' }, true));
    await expect(saving).rejects.toThrow(Refusal);
    await expect(saving).rejects.toThrow(/Add it again/);
  });

  test('the cache is kept while a form is waiting for the camera’s photo', async () => {
    const app = await readyFor();
    await parkForm(app, { label: 'ball' });
    app.phone.disk.temporary.set('file:///cache/camera', 'a ball');
    await start(app.phone);
    expect(app.phone.disk.temporary.size).toBe(1);
  });

  test('nothing is swept while the draft cannot be read', async () => {
    const app = await readyFor();
    await parkForm(app, { imagePath: await takePhoto(app, 'a ball') });
    const before = imageOf(app.phone);
    app.phone.disk.beforeRead = (target) => target.endsWith('draft') && refuse();
    await start(app.phone);
    expect(imageOf(app.phone)).toBe(before);
    expect(await readNotices(app.device.files)).toEqual([]);
  });

  test.each(['inbox', 'draft'])('a slow read of the %s costs no new photo', async (slow) => {
    const { phone } = await readyFor();
    phone.disk.files.set('inbox/stray.jpg', 'left by a crash');
    phone.disk.beforeRead = (target) =>
      target === slow && new Promise((resolve) => setTimeout(resolve, 1000));
    const { store } = createBurrow(phone.device);
    const stopWatching = store.subscribe(({ stage }) => {
      if (stage === 'opening') return;
      stopWatching();
      store.setState({ unlocked: true });
      phone.disk.files.set('inbox/new.jpg', 'just taken');
      phone.disk.temporary.set('file:///cache/next', 'being taken');
    });
    await Promise.all([store.getState().open(), jest.advanceTimersByTimeAsync(5000)]);
    expect(filesIn(phone, 'inbox')).toEqual(['inbox/new.jpg']);
    expect(phone.disk.temporary.size).toBe(1);
  });
});
