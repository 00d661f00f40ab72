import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/services/device/Device';

/** Picks with the browser's file chooser, and saves as a download. */
export const documents: Documents = {
  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  },
  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      async finish() {
        const href = URL.createObjectURL(new Blob(parts));
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
      abandon: async () => void parts.splice(0),
    };
  },
};
