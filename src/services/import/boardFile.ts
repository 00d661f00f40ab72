import { isBackupManifest, MANIFEST_PATH } from '@/services/backup/manifest';
import type { PickedDocument } from '@/services/device/Device';
import { Refusal } from '@/services/records/saveFailure';
import { jsonOf, textOf } from '@/services/transfer/bytes';
import type { Job } from '@/services/transfer/job';
import { CUT_SHORT, readExactly } from '@/services/zip/directory';
import type { ZipEntry } from '@/services/zip/format';
import { folderOf } from '@/services/zip/names';
import { isZip, openZip } from '@/services/zip/readZip';

import { unescaped } from './dataUri';
import { holdTo } from './limits';
import { obfBoard, obzManifest, type ObfBoard, type ObzManifest } from './schema';

const NO_BOARDS =
  'This file holds no boards in Open Board Format. In the other app, export them as .obz or .obf, then choose that file.';

/** One file inside an .obz. */
export interface Part {
  name: string;
  read(): Promise<Uint8Array>;
}

/** An .obz, or an .obf seen as a set of one board. */
export interface BoardFile {
  manifest: ObzManifest;
  /** `read` gives undefined for one that turns out to be no board. */
  boards: { name: string; read(): Promise<ObfBoard | undefined> }[];
  /** Follows a path that the board named `from` gives. */
  find(path: string | undefined, from?: string): Part | undefined;
}

async function openObf(file: PickedDocument): Promise<BoardFile> {
  const start = textOf(await readExactly(file, 0, Math.min(file.size, 1024)));
  if (/^\uFFFD*\0?\{\0/.test(start)) {
    throw new Refusal('This file is saved as UTF-16 text. Save it as UTF-8, or export it again.');
  }
  if (!start.startsWith('{')) throw new Refusal(NO_BOARDS);
  holdTo('partBytes', file.size);

  const bytes = await readExactly(file, 0, file.size);
  const json = jsonOf(bytes);
  if (json === undefined) {
    const isClosed = textOf(bytes.subarray(-1024)).endsWith('}');
    throw new Refusal(
      isClosed ? 'The text in this file is damaged or cut short. Export it again.' : CUT_SHORT,
    );
  }
  const board = obfBoard.safeParse(json).data;
  if (!board) throw new Refusal(NO_BOARDS);
  return {
    manifest: {},
    boards: [{ name: file.name, read: async () => board }],
    find: () => undefined,
  };
}

async function openObz(file: PickedDocument, job: Job): Promise<BoardFile> {
  const zip = await openZip(file, job);
  holdTo(
    'unpackedBytes',
    zip.entries.reduce((sum, { size }) => sum + size, 0),
  );

  const partOf = (entry: ZipEntry): Part => ({
    name: entry.name,
    read() {
      holdTo('partBytes', entry.size);
      return zip.read(entry, job);
    },
  });

  const find: BoardFile['find'] = (path, from = '') => {
    const entry =
      path &&
      (zip.find(path) ?? zip.find(unescaped(path).trim()) ?? zip.find(folderOf(from) + path));
    return entry ? partOf(entry) : undefined;
  };

  const manifestPart = find(MANIFEST_PATH);
  const json = manifestPart && jsonOf(await manifestPart.read());
  if (isBackupManifest(json)) {
    throw new Refusal(
      'This is a Dayburrow backup. To use it, choose “Restore a backup” in Settings.',
    );
  }
  const manifest = obzManifest.safeParse(json).data ?? {};

  const listed = [manifest.root, ...(manifest.paths?.boards.values() ?? [])];
  const names = new Set(listed.map((path) => find(path)?.name));
  const boards = zip.entries
    .filter(({ name }) => names.has(name) || /\.obf$/i.test(name))
    .map(partOf)
    .map(({ name, read }) => ({
      name,
      read: async () => obfBoard.safeParse(jsonOf(await read())).data,
    }));
  if (boards.length === 0) throw new Refusal(NO_BOARDS);
  holdTo('boards', boards.length);
  return { manifest, boards, find };
}

/** Goes by what the file holds, since downloads and mail apps change a file's ending. */
export async function openBoardFile(file: PickedDocument, job: Job): Promise<BoardFile> {
  holdTo('fileBytes', file.size);
  return (await isZip(file)) ? openObz(file, job) : openObf(file);
}
