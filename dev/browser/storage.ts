import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { Files, KeyValues, Secrets } from '@/services/device/Device';

// IndexedDB, because the large sample family is more than localStorage holds.
const shelf = createStore('dayburrow', 'device');

const VALUE = 'value:';
const FILE = 'file:';

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);

async function namesAfter(prefix: string): Promise<string[]> {
  const keys = await shelf('readonly', (store) =>
    promisifyRequest(store.getAllKeys(startingWith(prefix))),
  );
  return keys.map((key) => String(key).slice(prefix.length));
}

export const keyValues: KeyValues = {
  get: async (key) => (await get<string>(VALUE + key, shelf)) ?? null,
  set: (key, value) => set(VALUE + key, value, shelf),
  remove: (key) => del(VALUE + key, shelf),
  keys: () => namesAfter(VALUE),
};

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
};

type Content = string | Uint8Array<ArrayBuffer>;

const contentAt = (path: string): Promise<Content | undefined> => get(FILE + path, shelf);
const bytesOf = (content: Content): Uint8Array<ArrayBuffer> =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

async function existing(path: string): Promise<Content> {
  const content = await contentAt(path);
  if (content === undefined) throw new Error(`No file at ${path}`);
  return content;
}

const objectUrls = new Map<string, string>();

export const files: Files = {
  uri: (path) =>
    objectUrls.get(path) ??
    existing(path).then((content) => {
      const url = URL.createObjectURL(new Blob([content]));
      objectUrls.set(path, url);
      return url;
    }),
  async size(path) {
    const content = await contentAt(path);
    return content === undefined ? null : bytesOf(content).length;
  },
  async list(folder) {
    const paths = await namesAfter(`${FILE}${folder}/`);
    return [...new Set(paths.map((path) => path.replace(/\/.*/, '')))];
  },
  async readText(path) {
    const content = await contentAt(path);
    return content instanceof Uint8Array ? new TextDecoder().decode(content) : (content ?? null);
  },
  readBytes: async (path) => bytesOf(await existing(path)),
  // IndexedDB stores the whole buffer behind a view, hence the copy.
  write: (path, content) => set(FILE + path, content.slice(), shelf),
  async move(from, to) {
    const content = await existing(from);
    await shelf('readwrite', (store) => {
      store.put(content, FILE + to);
      store.delete(FILE + from);
      return promisifyRequest(store.transaction);
    });
  },
  remove: (path) =>
    shelf('readwrite', (store) => {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
      store.delete(FILE + path);
      store.delete(startingWith(`${FILE}${path}/`));
      return promisifyRequest(store.transaction);
    }),
  async takeTemporary(uri, path) {
    await files.write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
    URL.revokeObjectURL(uri);
  },
  removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  // A page's temporary files end with it.
  clearTemporary: async () => {},
};
