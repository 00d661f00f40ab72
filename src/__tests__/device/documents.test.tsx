import type { Documents } from '@/services/device/Device';

import { afresh, isAndroid } from './doubles/app';
import { CACHE, createFileSystem, PICKED_FOLDER } from './doubles/expoFileSystem';

function launch(picked?: string) {
  const phone = createFileSystem();
  async function getDocumentAsync({ type }: { type: string }) {
    if (!picked || type !== '*/*') return { canceled: true, assets: null };
    phone.disk.files.set(`${CACHE}/1.obz`, Buffer.from(picked));
    return { assets: [{ name: 'school.obz', uri: `${CACHE}/1.obz` }] };
  }
  const documents: Documents = afresh(
    () => require('@/services/device/phone/documents').documents,
    {
      'expo-document-picker': { getDocumentAsync },
      'expo-file-system': phone.expoFileSystem,
      expo: { requireOptionalNativeModule: () => null },
    },
  );
  async function begin(...parts: string[]) {
    const document = (await documents.create('backup.zip'))!;
    for (const part of parts) await document.append(Buffer.from(part));
    return document;
  }
  return { ...phone, documents, begin };
}

test('a picked file is read at any place, and closing it deletes the app’s copy', async () => {
  const { documents, disk, texts } = launch('0123456789');
  const document = (await documents.pick())!;
  expect(document).toMatchObject({ name: 'school.obz', size: 10 });
  expect(Buffer.from(await document.read(7, 99)).toString()).toBe('789');
  expect(Buffer.from(await document.read(1, 2)).toString()).toBe('12');

  await document.close();
  await document.close();
  expect([texts(), disk.openHandles]).toEqual([{}, 0]);
});

test('a cancelled picker gives null, and a broken one is an error', async () => {
  const { documents, disk } = launch();
  disk.folderPicker = 'is cancelled';
  expect([await documents.pick(), await documents.create('a.zip')]).toEqual([null, null]);
  disk.folderPicker = 'fails';
  await expect(documents.create('a.zip')).rejects.toThrow();
});

test('a new file reaches the folder only when finished, and leaves no copy', async () => {
  const { begin, disk, texts } = launch();
  const document = await begin('one ', 'two');
  expect(disk.files.has(`${PICKED_FOLDER}/backup.zip`)).toBe(false);
  await document.finish();
  expect([texts(), disk.openHandles]).toEqual([{ [`${PICKED_FOLDER}/backup.zip`]: 'one two' }, 0]);
});

test.each(isAndroid ? [false, true] : [false])(
  'a name that is taken gets a number, and the older file stays (names hidden: %s)',
  async (hidesNames) => {
    const { begin, disk, texts } = launch();
    disk.hidesNames = hidesNames;
    for (const content of ['first', 'second', 'third']) await (await begin(content)).finish();
    expect(texts()).toEqual({
      [`${PICKED_FOLDER}/backup.zip`]: 'first',
      [`${PICKED_FOLDER}/backup-2.zip`]: 'second',
      [`${PICKED_FOLDER}/backup-3.zip`]: 'third',
    });
  },
);

test('a copy that does not fit leaves no part of itself, and spares the older file', async () => {
  const { begin, disk, texts } = launch();
  await (await begin('older')).finish();
  const document = await begin('a longer backup');
  disk.room = 5;
  await expect(document.finish()).rejects.toThrow(/space/);
  await document.abandon();
  expect([Object.values(texts()), disk.openHandles]).toEqual([['older'], 0]);
});

test('an abandoned file leaves nothing', async () => {
  const { begin, disk, texts } = launch();
  await (await begin('half')).abandon();
  expect([texts(), disk.openHandles]).toEqual([{}, 0]);
});
