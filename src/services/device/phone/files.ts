import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../Device';
import { nativeExtras } from './nativeExtras';

let privateFolder: Directory | undefined;
let writes = 0;

function root(): Directory {
  if (!privateFolder) {
    const folder = new Directory(Paths.document, 'dayburrow');
    folder.create({ idempotent: true });
    nativeExtras?.excludeFromBackup(folder.uri);
    privateFolder = folder;
  }
  return privateFolder;
}

const fileAt = (path: string): File => new File(root(), path);

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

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
    const folder = new Directory(root(), path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  readBytes: async (path) => fileAt(path).bytes(),
  async write(path, content) {
    // A move changes the File's own URI, so each step gets a File of its own.
    const { uri } = new File(Paths.cache, `writing-${writes++}`);
    try {
      new File(uri).write(content);
      await moveTo(new File(uri), path);
    } finally {
      removeIfThere(new File(uri));
    }
  },
  move: async (from, to) => moveTo(fileAt(from), to),
  async remove(path) {
    removeIfThere(fileAt(path));
    removeIfThere(new Directory(root(), path));
  },
  takeTemporary: async (uri, path) => moveTo(new File(uri), path),
  removeTemporary: async (uri) => removeIfThere(new File(uri)),
  clearTemporary: async () => Paths.cache.list().forEach(removeIfThere),
};
