import { isAndroid } from './app';

export const CACHE = 'file:///cache';
export const PICKED_FOLDER = isAndroid ? 'content://picked' : 'file:///picked';

type Options = { overwrite?: boolean; intermediates?: boolean; idempotent?: boolean };

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

export function createFileSystem() {
  const disk = {
    files: new Map<string, Buffer>(),
    folders: new Set(['file:///documents', CACHE, PICKED_FOLDER]),
    undeletable: new Set<string>(),
    /** The most that one write or copy can add. */
    room: Infinity,
    openHandles: 0,
    folderPicker: 'picks' as 'picks' | 'is cancelled' | 'fails',
    /** As Android's cloud folders do, whose files are listed by id. */
    hidesNames: false,
  };

  function store(uri: string, bytes: Buffer, { quietly = false } = {}) {
    if (!disk.folders.has(parentOf(uri))) throw new Error('No such folder');
    disk.files.set(uri, bytes.subarray(0, disk.room));
    if (bytes.length > disk.room && !quietly) throw new Error('No space left');
  }

  function makeFolder(uri: string, intermediates?: boolean) {
    if (disk.folders.has(uri)) return;
    if (!intermediates && !disk.folders.has(parentOf(uri))) throw new Error('No such folder');
    makeFolder(parentOf(uri), intermediates);
    disk.folders.add(uri);
  }

  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (part instanceof Entry ? part.uri : part)).join('/');
    }
    get name() {
      return this.uri.slice(parentOf(this.uri).length + 1);
    }
    delete() {
      if (disk.undeletable.has(this.uri)) throw new Error('Not permitted');
      if (!disk.files.has(this.uri) && !disk.folders.has(this.uri)) throw new Error('No such path');
      for (const entries of [disk.files, disk.folders]) {
        for (const uri of entries.keys()) {
          if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
        }
      }
    }
  }

  class Directory extends Entry {
    static async pickDirectoryAsync() {
      if (disk.folderPicker === 'picks') return new Directory(PICKED_FOLDER);
      throw new Error(`The picker ${disk.folderPicker}`);
    }
    get exists() {
      return disk.folders.has(this.uri);
    }
    create({ idempotent, intermediates }: Options = {}) {
      if (this.exists && !idempotent) throw new Error('Already exists');
      makeFolder(this.uri, intermediates);
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      const inside = (uris: Iterable<string>) => [...uris].filter((u) => parentOf(u) === this.uri);
      return [
        ...inside(disk.folders).map((uri) => new Directory(uri)),
        ...inside(disk.files.keys()).map((uri, id) => new File(disk.hidesNames ? `id/${id}` : uri)),
      ];
    }
  }

  class File extends Entry {
    get exists() {
      return disk.files.has(this.uri);
    }
    get size() {
      return this.content().length;
    }
    get parentDirectory() {
      return new Directory(parentOf(this.uri));
    }
    text = async () => this.content().toString();
    bytes = async () => new Uint8Array(this.content());
    create({ overwrite, intermediates }: Options = {}) {
      if (this.uri.startsWith('content:') || (this.exists && !overwrite))
        throw new Error('Refused');
      if (intermediates) makeFolder(parentOf(this.uri), true);
      store(this.uri, Buffer.alloc(0));
    }
    write(content: string | Uint8Array) {
      store(this.uri, Buffer.from(content), { quietly: isAndroid && typeof content !== 'string' });
    }
    async copy(folder: Directory) {
      await Promise.resolve();
      store(this.vacant(`${folder.uri}/${this.name}`), this.content());
    }
    async move({ uri }: File, { overwrite }: Options = {}) {
      await Promise.resolve();
      this.relocate(overwrite ? uri : this.vacant(uri));
    }
    rename(name: string) {
      this.relocate(this.vacant(`${parentOf(this.uri)}/${name}`));
    }
    open() {
      disk.openHandles += 1;
      const handle = {
        offset: 0,
        readBytes: (length: number) =>
          new Uint8Array(this.content().subarray(handle.offset, (handle.offset += length))),
        writeBytes: (bytes: Uint8Array) => store(this.uri, Buffer.concat([this.content(), bytes])),
        close: () => (disk.openHandles -= 1),
      };
      return handle;
    }
    private content() {
      if (!this.exists) throw new Error('No such file');
      return disk.files.get(this.uri)!;
    }
    private vacant(uri: string) {
      const code = isAndroid ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED';
      if (disk.files.has(uri)) throw Object.assign(new Error('Already exists'), { code });
      return uri;
    }
    private relocate(uri: string) {
      if (!disk.folders.has(parentOf(uri))) throw new Error('No such folder');
      disk.files.set(uri, this.content());
      disk.files.delete(this.uri);
      this.uri = uri;
    }
  }

  const Paths = { document: new Directory('file:///documents'), cache: new Directory(CACHE) };
  return {
    disk,
    expoFileSystem: { Directory, File, Paths },
    /** Every file's text, by its URI. */
    texts: () => Object.fromEntries([...disk.files].map(([uri, bytes]) => [uri, String(bytes)])),
  };
}
