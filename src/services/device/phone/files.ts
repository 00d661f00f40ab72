import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../Device';
import { nativeExtras } from './nativeExtras';

/** expo-asset unpacks the app's fonts and sounds into the cache, and goes on using those files. */
const UNPACKED_ASSET = /^ExponentAsset-/;

let privateFolder: Directory | undefined;
let writes = 0;

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** For housekeeping that must never stand between the child and their words. */
function ifPossible(chore: () => void): void {
  try {
    chore();
  } catch {
    // It is tried again the next time.
  }
}

/** A file is made in `writing` and renamed into `kept`. From the cache, a move may be a copy. */
function area(name: 'kept' | 'writing'): Directory {
  if (!privateFolder) {
    const folder = new Directory(Paths.document, 'dayburrow');
    folder.create({ idempotent: true });
    ifPossible(() => nativeExtras?.excludeFromBackup?.(folder.uri));
    ifPossible(() => removeIfThere(new Directory(folder, 'writing')));
    privateFolder = folder;
  }
  return new Directory(privateFolder, name);
}

const fileAt = (path: string): File => new File(area('kept'), path);
const folderAt = (path: string): Directory => new Directory(area('kept'), path);

async function moveTo(source: File, path: string): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

export const files: Files = {
  uri: (path) => fileAt(path).uri,
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  readBytes: async (path) => fileAt(path).bytes(),
  async write(path, content) {
    const draft = new File(area('writing'), String(writes++));
    // A move changes the File's own URI.
    const { uri } = draft;
    try {
      draft.create({ intermediates: true, overwrite: true });
      draft.write(content);
      // As its disk fills, Android writes the bytes that fit and reports nothing.
      if (typeof content !== 'string' && draft.size !== content.length) {
        throw new Error('No space left on the device');
      }
      await moveTo(draft, path);
    } finally {
      removeIfThere(new File(uri));
    }
  },
  move: async (from, to) => moveTo(fileAt(from), to),
  async remove(path) {
    removeIfThere(fileAt(path));
    removeIfThere(folderAt(path));
  },
  takeTemporary: async (uri, path) => moveTo(new File(uri), path),
  removeTemporary: async (uri) => removeIfThere(new File(uri)),
  async clearTemporary() {
    for (const entry of Paths.cache.list()) {
      // The system keeps folders of its own here, and may refuse to part with them.
      if (!UNPACKED_ASSET.test(entry.name)) ifPossible(() => entry.delete());
    }
    nativeExtras?.clearPickerCopies?.();
  },
};
