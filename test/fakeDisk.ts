import type { Files, KeyValues, Secrets } from '@/services/device/Device';

type Content = string | Uint8Array;

/** A phone's storage in memory, which can be filled up, broken, or stopped at any write. */
export function createFakeDisk() {
  const disk = {
    values: new Map<string, string>(),
    files: new Map<string, Content>(),
    /** The cache folder, by URI. */
    temporary: new Map<string, Content>(),
    secrets: new Map<string, string>(),
    /** Every key and path that was read. */
    reads: [] as string[],
    writes: [] as { target: string; bytes: number }[],
    /** While true, any write that needs room fails. */
    full: false,
    /** Runs before each read or change. Throw to fail it, or never resolve to stop the app there. */
    beforeRead: (_target: string): unknown => undefined,
    beforeWrite: (_target: string): unknown => undefined,
    /** All that is stored anywhere, names included, as one text to search. */
    everything: () =>
      [disk.values, disk.files, disk.temporary, disk.secrets]
        .flatMap((shelf) => [...shelf].map(([name, content]) => `${name} ${Buffer.from(content)}`))
        .join('\n'),
  };

  async function read<T>(shelf: Map<string, T>, target: string) {
    await disk.beforeRead(target);
    disk.reads.push(target);
    return shelf.get(target) ?? null;
  }

  async function change(target: string, content?: Content) {
    await disk.beforeWrite(target);
    if (disk.full && content !== undefined) throw new Error('ENOSPC: no space left on device');
    disk.writes.push({ target, bytes: content === undefined ? 0 : Buffer.byteLength(content) });
  }

  async function put<T extends Content>(shelf: Map<string, T>, target: string, content: T) {
    await change(target, content);
    shelf.set(target, content);
  }

  // As on a phone, a move over a file deletes that file first, in a step of its own.
  async function moveIn(shelf: Map<string, Content>, from: string, to: string) {
    const content = shelf.get(from);
    if (content === undefined) throw new Error(`No file at ${from}`);
    if (disk.files.has(to)) await files.remove(to);
    await change(to);
    shelf.delete(from);
    disk.files.set(to, content);
  }

  const inside = (folder: string) =>
    [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));

  const files: Files = {
    uri: (path) => `file:///private/${path}`,
    async size(path) {
      const content = await read(disk.files, path);
      return content === null ? null : Buffer.byteLength(content);
    },
    async list(folder) {
      await disk.beforeRead(folder);
      return [
        ...new Set(inside(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
      ];
    },
    async readText(path) {
      const content = await read(disk.files, path);
      return content === null ? null : Buffer.from(content).toString();
    },
    async readBytes(path) {
      const content = await read(disk.files, path);
      if (content === null) throw new Error(`No file at ${path}`);
      return new Uint8Array(Buffer.from(content));
    },
    write: (path, content) => put(disk.files, path, content.slice()),
    move: (from, to) => moveIn(disk.files, from, to),
    async remove(path) {
      await change(path);
      for (const each of [path, ...inside(path)]) disk.files.delete(each);
    },
    takeTemporary: (uri, path) => moveIn(disk.temporary, uri, path),
    removeTemporary: async (uri) => void disk.temporary.delete(uri),
    clearTemporary: async () => disk.temporary.clear(),
  };

  const keyValues: KeyValues = {
    get: (key) => read(disk.values, key),
    set: (key, value) => put(disk.values, key, value),
    async remove(key) {
      await change(key);
      disk.values.delete(key);
    },
    keys: async () => [...disk.values.keys()],
  };

  const secrets: Secrets = {
    get: (key) => read(disk.secrets, key),
    set: (key, value) => put(disk.secrets, key, value),
  };

  return { disk, files, keyValues, secrets };
}
