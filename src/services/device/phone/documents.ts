import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, type FileHandle } from 'expo-file-system';

import type { Documents } from '../Device';
import { removeIfThere } from './files';

interface CachedCopy {
  handle: FileHandle;
  /** Closes the file, lets `lastUse` have it, and deletes it. A second call does nothing. */
  discard(lastUse?: () => Promise<void>): Promise<void>;
}

function openCopy(file: File): CachedCopy {
  const handle = file.open();
  let isOpen = true;
  return {
    handle,
    async discard(lastUse) {
      if (!isOpen) return;
      isOpen = false;
      try {
        handle.close();
        await lastUse?.();
      } finally {
        removeIfThere(file);
      }
    },
  };
}

/** Numbers the name if it is taken, and leaves no part of a copy that fails. */
async function copyInto(folder: Directory, file: File): Promise<void> {
  const { name } = file;
  const namesake = (): File | Directory | undefined =>
    folder.list().find(({ uri }) => decodeURIComponent(uri).endsWith(file.name));

  for (let count = 2; ; count++) {
    if (!namesake()) {
      try {
        return await file.copy(folder);
      } catch (error) {
        // Some of Android's folders hide their files' names, and only the copy finds the clash.
        if ((error as { code?: string }).code !== 'ERR_DESTINATION_ALREADY_EXISTS') {
          namesake()?.delete();
          throw error;
        }
      }
    }
    file.rename(name.replace(/(\.[^.]*)?$/, `-${count}$1`));
  }
}

function nullIfCancelled(error: Error): null {
  if (/cancelled/i.test(error.message)) return null;
  throw error;
}

export const documents: Documents = {
  async pick() {
    // Neither system knows .obf or .obz, so a narrower type would grey them out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    const { handle, discard } = openCopy(file);
    return {
      name: asset.name,
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => discard(),
    };
  },
  async create(name) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) return null;
    // A file cannot be created in a picked folder on Android, only copied there.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    const { handle, discard } = openCopy(file);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      finish: () => discard(() => copyInto(folder, file)),
      abandon: () => discard(),
    };
  },
};
