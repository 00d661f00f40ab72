import type { Files } from '@/services/device/Device';

import { afresh, isAndroid } from './doubles/app';
import { CACHE, createFileSystem } from './doubles/expoFileSystem';

const iosExtras = () => ({ excludeFromBackup: jest.fn(), clearPickerCopies: jest.fn() });

function launch(extras: object | null = isAndroid ? {} : iosExtras(), phone = createFileSystem()) {
  const files: Files = afresh(() => require('@/services/device/phone/files').files, {
    'expo-file-system': phone.expoFileSystem,
    expo: { requireOptionalNativeModule: () => extras },
  });
  return { ...phone, files };
}

test('what is written is read back, and what is absent is null or empty', async () => {
  const { files } = launch();
  await files.write('records/tiles/a', 'old');
  await files.write('records/tiles/a', 'żółw');
  await files.write('media/b', Uint8Array.of(1, 2, 3));

  expect(await files.readText('records/tiles/a')).toBe('żółw');
  expect(await files.readBytes('media/b')).toEqual(Uint8Array.of(1, 2, 3));
  expect(await files.size('media/b')).toBe(3);
  expect(await files.list('records')).toEqual(['tiles']);
  expect([await files.readText('none'), await files.size('none')]).toEqual([null, null]);
  expect(await files.list('none')).toEqual([]);
  await expect(files.readBytes('none')).rejects.toThrow();
});

test.each([
  ['text', 'much longer'],
  ['bytes', new Uint8Array(11)],
])('%s that does not fit fails, keeps the old file and leaves no part', async (_kind, content) => {
  const { files, disk, texts } = launch();
  await files.write('a', 'old');
  disk.room = 5;
  await expect(files.write('a', content)).rejects.toThrow(/space/);
  expect(Object.values(texts())).toEqual(['old']);
});

test('a move replaces its target, and a removal takes a file, a folder or nothing', async () => {
  const { files, texts } = launch();
  await Promise.all(['in/a', 'out/a', 'out/b', 'c'].map((path) => files.write(path, path)));
  await files.move('in/a', 'out/a');
  expect(await files.readText('out/a')).toBe('in/a');

  for (const path of ['out', 'c', 'none']) await files.remove(path);
  expect(texts()).toEqual({});
});

test('a photo that was taken in survives the clearing of the cache', async () => {
  const { files, disk, texts } = launch();
  disk.files.set(`${CACHE}/photo.jpg`, Buffer.from('photo'));
  await files.takeTemporary(`${CACHE}/photo.jpg`, 'inbox/a.jpg');
  await files.removeTemporary(`${CACHE}/photo.jpg`);
  await files.clearTemporary();
  expect(texts()).toEqual({ [await files.uri('inbox/a.jpg')]: 'photo' });
});

test('clearing the cache spares the fonts, and goes on past a folder of the system’s', async () => {
  const extras = iosExtras();
  const { files, disk, texts } = launch(extras);
  disk.folders.add(`${CACHE}/Snapshots`).add(`${CACHE}/ImagePicker`);
  disk.undeletable.add(`${CACHE}/Snapshots`);
  disk.files.set(`${CACHE}/ImagePicker/a.jpg`, Buffer.from('photo'));
  disk.files.set(`${CACHE}/ExponentAsset-1f.ttf`, Buffer.from('font'));
  await files.clearTemporary();
  expect(Object.values(texts())).toEqual(['font']);
  expect(extras.clearPickerCopies).toHaveBeenCalled();
});

test('the next launch deletes a file that was being written when the app ended', async () => {
  const phone = createFileSystem();
  jest.spyOn(phone.expoFileSystem.File.prototype, 'move').mockReturnValue(new Promise(() => {}));
  void launch(null, phone).files.write('a', 'unfinished');
  expect(phone.disk.files.size).toBe(1);

  expect(await launch(null, phone).files.readText('a')).toBeNull();
  expect(phone.texts()).toEqual({});
});

test('all that is saved lies in the folder that is kept out of iCloud', async () => {
  const extras = iosExtras();
  const uri = await launch(extras).files.uri('media/a.jpg');
  expect(extras.excludeFromBackup).toHaveBeenCalledTimes(1);
  expect(uri.startsWith(`${extras.excludeFromBackup.mock.calls[0][0]}/`)).toBe(true);
});

test('storage works even if the exclusion from iCloud fails', async () => {
  const { files } = launch({
    excludeFromBackup() {
      throw new Error('No space left');
    },
  });
  await files.write('a', 'kept');
  expect(await files.readText('a')).toBe('kept');
});
