import type { Device } from '@/services/device/Device';
import { newInboxPath, receivePhoto } from '@/services/media/inbox';
import { FOLDERS } from '@/services/records/folders';
import type { Records } from '@/services/records/records';

export interface Stores {
  device: Device;
  records: Records;
}

/** The files that one import or restore puts in the inbox. Each gets a name of the app's own. */
export interface Arrivals {
  add(content: Uint8Array | string, extension: string): Promise<string>;
  copy(path: string): Promise<string>;
  /** Swaps a file for a small, upright JPEG with no metadata. Null if it will not decode. */
  reencode(path: string): Promise<string | null>;
  /** Deletes all that no commit has claimed. Never rejects: launch sweeps up what is left. */
  clear(): Promise<void>;
}

export const extensionOf = (path: string): string => path.slice(path.lastIndexOf('.') + 1);

export function createArrivals({ device, records }: Stores): Arrivals {
  const { files } = device;
  const paths = new Set<string>();

  async function add(content: Uint8Array | string, extension: string): Promise<string> {
    const path = newInboxPath(extension);
    paths.add(path);
    await files.write(path, content);
    return path;
  }

  async function removeUnclaimed(): Promise<void> {
    for (const path of await records.claimedFiles()) paths.delete(path);
    for (const name of await files.list(FOLDERS.inbox)) {
      const path = `${FOLDERS.inbox}/${name}`;
      if (paths.has(path)) await files.remove(path);
    }
  }

  return {
    add,
    copy: async (path) => add(await files.readBytes(path), extensionOf(path)),
    async reencode(path) {
      const photo = await receivePhoto(device, await files.uri(path)).catch(() => null);
      if (photo) paths.add(photo);
      await files.remove(path);
      return photo;
    },
    clear: () => removeUnclaimed().catch(() => {}),
  };
}
