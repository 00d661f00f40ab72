import type { Device } from '@/services/device/Device';
import { newInboxPath } from '@/services/media/inbox';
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
  /** Swaps a picture for a small, upright one with no metadata. Null if it will not decode. */
  shrink(path: string): Promise<string | null>;
  /** Deletes all that no commit has claimed. Never rejects: launch sweeps up what is left. */
  clear(): Promise<void>;
}

export const extensionOf = (path: string): string => path.slice(path.lastIndexOf('.') + 1);

export function createArrivals({ device, records }: Stores): Arrivals {
  const { files, camera } = device;
  const paths = new Set<string>();

  async function place(extension: string, fill: (path: string) => Promise<void>): Promise<string> {
    const path = newInboxPath(extension);
    paths.add(path);
    await fill(path);
    return path;
  }

  const add: Arrivals['add'] = (content, extension) =>
    place(extension, (path) => files.write(path, content));

  async function shrink(original: string): Promise<string | null> {
    const extension = extensionOf(original) === 'jpg' ? 'jpg' : 'png';
    const small = await camera.shrink(await files.uri(original), extension).catch(() => null);
    try {
      await files.remove(original);
      return small && (await place(extension, (path) => files.takeTemporary(small, path)));
    } finally {
      if (small) await files.removeTemporary(small).catch(() => {});
    }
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
    shrink,
    clear: () => removeUnclaimed().catch(() => {}),
  };
}
