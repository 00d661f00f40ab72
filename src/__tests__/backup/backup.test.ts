import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { backupName } from '@/services/backup/saveBackup';
import { logFault } from '@/services/diagnostics/log';
import { draftRecord, settingsRecord } from '@/services/family/records';
import { Refusal } from '@/services/records/saveFailure';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { checkInsRecord } from '@/services/tracker/records';
import { Cancelled, createJob } from '@/services/transfer/job';

import { mediaFile, savedTiles, saveSettings, saveTileChanges } from '../../../test/arrange';
import { bytesOf, picnicSet, svgOf, zipOf } from '../../../test/boardFiles';
import { createFakePhone, phoneWith, type FakePhone } from '../../../test/fakePhone';
import { backUp, contentOf, filesIn, importBoards, restore } from '../../../test/transfers';

const AT = '2020-03-01T10:00:00.000Z';

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function addCheckIn(phone: FakePhone, month: string, notes: string) {
  const blank = { mood: 3, energy: null, stress: null, sleepHours: null, tags: [], helps: [] };
  const checkIn = { ...blank, id: 'one', date: `${month}-01`, challenges: [], notes };
  return phone.save((saved) =>
    saved.write(checkInsRecord(month), [{ ...checkIn, createdAt: AT, updatedAt: AT }]),
  );
}

async function familyWithFiles(mark = 'ours') {
  const phone = await phoneWith('demo');
  await saveTileChanges(phone, 'want', {
    imagePath: mediaFile(phone, `photo, ${mark}`, 'jpg'),
    audioPath: mediaFile(phone, `clip, ${mark}`),
  });
  return phone;
}

function familyContent(phone: FakePhone) {
  return Object.entries(contentOf(phone))
    .filter(([key]) => key !== 'entitlement')
    .sort(([a], [b]) => a.localeCompare(b));
}

/** Changes a backup's entries and its manifest, and packs it again. */
function repacked(bytes: Uint8Array, change: (files, manifest) => unknown, sign = false) {
  const files = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(files['manifest.json']));
  delete files['manifest.json'];
  change(files, manifest);
  if (sign) {
    manifest.entries = Object.entries(files).map(([path, content]) => ({
      path,
      size: bytesOf(content).length,
      sha256: sha256(bytesOf(content)),
    }));
  }
  return zipOf({ ...files, 'manifest.json': manifest });
}

describe('saving', () => {
  test('the file is a zip with a digest for every entry, and holds nothing private to the device', async () => {
    const phone = await familyWithFiles();
    await saveSettings(phone, { diagnosticsOptIn: true });
    await phone.save(logFault('save', null));
    await phone.save((saved) => saved.write(draftRecord, { routes: [], values: {} }));
    await addCheckIn(phone, '2020-03', 'a hard day');
    phone.disk.values.set('entitlement', '{}');

    const { 'manifest.json': manifest, ...files } = unzipSync((await backUp(phone)).bytes);
    const [board] = await phone.saved(boardsRecord);
    expect(Object.keys(files)).toEqual([
      ...['boards', 'profile', 'routine', 'settings', `tiles.${board.id}`].map(
        (key) => `records/${key}.json`,
      ),
      ...filesIn(phone, 'media'),
    ]);
    expect(JSON.parse(strFromU8(manifest))).toEqual({
      format: 'dayburrow-backup',
      version: 1,
      savedAt: contentOf(phone)['last-backup'].data,
      withCheckIns: false,
      entries: Object.entries(files).map(([path, bytes]) => ({
        path,
        size: bytes.length,
        sha256: sha256(bytes),
      })),
    });
  });

  test('two backups of one day have different names', () => {
    const now = jest.spyOn(Date, 'now');
    const nameAt = (time: string) => (
      now.mockReturnValue(Date.parse(`2027-03-01T${time}`)),
      backupName()
    );
    expect(['09:05:00', '09:05:01'].map(nameAt)).toEqual([
      'Dayburrow backup 2027-03-01 09-05-00.zip',
      'Dayburrow backup 2027-03-01 09-05-01.zip',
    ]);
    now.mockRestore();
  });

  const failReading =
    (pattern: RegExp) =>
    ({ disk }: FakePhone) => {
      disk.beforeRead = (target) => pattern.test(target) && Promise.reject(new Error('EIO'));
    };
  const storing =
    (text: string) =>
    ({ disk }: FakePhone) => {
      disk.values.set('routine', text);
      disk.files.set('records/routine', text);
    };

  test.each([
    ['a record that cannot be read', failReading(/routine$/), /could not be read/],
    ['a clip that cannot be read', failReading(/m4a$/), /could not be read/],
    ['a record with no good copy', storing('{'), /damaged/],
    ['a record from a newer version', storing('{"version":99}'), /newer/],
    ['a full disk', ({ disk }) => (disk.full = true), /ENOSPC/],
  ])('%s fails the backup instead of shrinking it', async (_, spoil, cause) => {
    const phone = await familyWithFiles();
    spoil(phone);
    await expect(backUp(phone)).rejects.toThrow(cause);
    expect(phone.world.savedDocuments).toEqual([]);
    expect(phone.disk.values.has('last-backup')).toBe(false);
  });

  test('a photo that has gone is reported, and its tile comes back without it', async () => {
    const phone = await familyWithFiles();
    phone.disk.files.delete(filesIn(phone, 'media')[0]);
    const { bytes, missingFiles } = await backUp(phone);
    const other = createFakePhone();
    expect([missingFiles, (await restore(other, bytes)).missingFiles]).toEqual([1, 1]);
    expect((await savedTiles(other))[1]).toMatchObject({
      imagePath: null,
      audioPath: filesIn(other, 'media')[0],
    });
  });
});

describe('restoring', () => {
  test('the large family, with a photo on every tile, is whole on another device', async () => {
    const phone = await phoneWith('large');
    await phone.save(async (saved) => {
      for (const { id } of await saved.read(boardsRecord)) {
        await saved.update(tilesRecord(id), (tiles) =>
          tiles.map((tile) => ({
            ...tile,
            imagePath: mediaFile(phone, `photo ${tile.id}`, 'jpg'),
          })),
        );
      }
    });
    await importBoards(picnicSet(), phone);
    await saveSettings(phone, { fontScale: 1.4 });

    const other = await familyWithFiles('theirs');
    await restore(other, (await backUp(phone, true)).bytes);
    expect(familyContent(other)).toEqual(familyContent(phone));
    expect(filesIn(other, 'media')).toHaveLength(2002);
    expect(filesIn(other, 'inbox')).toEqual([]);
    expect(other.disk.values.has('entitlement')).toBe(false);
  });

  test('on the device that saved it, twice over, no file is lost and no label is touched', async () => {
    const phone = await familyWithFiles();
    await saveTileChanges(phone, 'more', { label: filesIn(phone, 'media')[0] });
    await saveSettings(phone, {});
    const { bytes } = await backUp(phone);
    const before = familyContent(phone);
    await restore(phone, bytes);
    await restore(phone, bytes);
    expect(familyContent(phone)).toEqual(before);
    expect(filesIn(phone, 'media')).toHaveLength(2);
  });

  test.each([
    [false, 'check-ins.2020-04'],
    [true, 'check-ins.2020-03'],
  ])('with check-ins: %s, the device ends up with %s', async (withCheckIns, key) => {
    const [phone, other] = [await phoneWith('demo'), await phoneWith('demo')];
    await addCheckIn(phone, '2020-03', 'ours');
    await addCheckIn(other, '2020-04', 'theirs');
    await restore(other, (await backUp(phone, withCheckIns)).bytes);
    expect([...other.disk.values.keys()].filter((one) => one.startsWith('check'))).toEqual([key]);
  });

  test('settings come back, except the consent to diagnostics', async () => {
    const [phone, other] = [await phoneWith('demo'), createFakePhone()];
    await saveSettings(phone, { holdMs: 600, diagnosticsOptIn: true });
    await restore(other, (await backUp(phone)).bytes);
    expect(await other.saved(settingsRecord)).toMatchObject({
      holdMs: 600,
      diagnosticsOptIn: false,
    });
  });

  test('a drawing that was put into a backup by hand can load nothing', async () => {
    const phone = await phoneWith('demo');
    const drawing = svgOf('<rect/><image href="https://pictures.invalid/a"/>');
    await saveTileChanges(phone, 'want', { imagePath: mediaFile(phone, drawing, 'svg') });
    await restore(phone, (await backUp(phone)).bytes);
    expect(phone.disk.everything()).toContain('<rect></rect></svg>');
  });

  test.each([
    ['cut short', (bytes) => bytes.slice(0, -200), /cut short/],
    ['empty', () => '', /empty/],
    ['a photo', () => '\xff\xd8 a photo', /not a Dayburrow backup/],
    ['another zip', () => zipOf({ 'manifest.json': { version: 1 } }), /not a Dayburrow backup/],
    ['a set of boards', () => picnicSet(), /Import boards/],
    [
      'from a newer version',
      (bytes) => repacked(bytes, (_, manifest) => (manifest.version = 2)),
      /newer/,
    ],
    [
      'newer in one record',
      (bytes) => repacked(bytes, (files) => (files['records/routine.json'] = { version: 2 }), true),
      /newer/,
    ],
    [
      'changed in one photo',
      (bytes) =>
        repacked(bytes, (files, { entries }) => (files[entries.at(-2).path] = 'photo, OURS')),
      /damaged/,
    ],
    [
      'short of one entry',
      (bytes) => repacked(bytes, (files) => delete files['records/routine.json']),
      /damaged/,
    ],
    [
      'given an entitlement',
      (bytes) =>
        repacked(bytes, (files) => (files['records/entitlement.json'] = { version: 1 }), true),
      /damaged/,
    ],
  ])('a file that is %s names the cause and writes nothing', async (_, spoil, cause) => {
    const phone = await familyWithFiles();
    const { bytes } = await backUp(phone);
    phone.disk.writes.length = 0;
    await expect(restore(phone, spoil(bytes))).rejects.toThrow(cause);
    expect(phone.disk.writes).toEqual([]);
  });

  test('with any one byte changed, it is refused or comes back exactly', async () => {
    const phone = await familyWithFiles();
    await saveSettings(phone, {});
    const { bytes } = await backUp(phone);
    const flip = fc.tuple(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }));
    const property = fc.asyncProperty(flip, async ([at, bits]) => {
      const other = createFakePhone();
      await restore(
        other,
        bytes.map((byte, index) => (index === at ? byte ^ bits : byte)),
      ).then(
        () => expect(familyContent(other)).toEqual(familyContent(phone)),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each([
    ['Cancel', Cancelled, (_, stopper) => stopper.abort()],
    ['a full disk', /ENOSPC/, (phone) => (phone.disk.full = true)],
  ])('%s before the last step leaves the device as it was', async (_, failure, stop) => {
    const { bytes } = await backUp(await familyWithFiles());
    const other = await familyWithFiles('theirs');
    const before = other.disk.everything();
    const stopper = new AbortController();
    other.disk.beforeWrite = (target) => target.endsWith('last-backup') && stop(other, stopper);
    await expect(restore(other, bytes, createJob(stopper.signal))).rejects.toThrow(failure);
    expect(other.disk.everything()).toBe(before);
  });

  test('files that could not be moved in at once are kept for the next launch', async () => {
    const phone = await familyWithFiles();
    await saveSettings(phone, {});
    const other = createFakePhone();
    other.disk.beforeWrite = (target) =>
      target.startsWith('media/') && Promise.reject(new Error('EIO'));
    await restore(other, (await backUp(phone)).bytes);
    other.disk.beforeWrite = () => {};
    await other.saved(boardsRecord);
    expect(familyContent(other)).toEqual(familyContent(phone));
  });
});
