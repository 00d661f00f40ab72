import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Documents } from '../Device';

export const documents: Documents = {
  async pick() {
    // Neither system knows .obf or .obz, so a narrower type would grey them out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const handle = copy.open();
    return {
      name: asset.name,
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        copy.delete();
      },
    };
  },
  async create(name) {
    // The folder picker rejects when it is cancelled.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    if (!folder) return null;
    // A file cannot be created in a picked folder on Android, only copied there.
    const building = new File(Paths.cache, name);
    building.create({ overwrite: true });
    const handle = building.open();
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      async finish() {
        handle.close();
        await building.copy(folder);
        building.delete();
      },
      async abandon() {
        handle.close();
        building.delete();
      },
    };
  },
};
