import type { Device, Files } from '@/services/device/Device';

export type Storage = Pick<Device, 'files' | 'keyValues'>;

/** The layout of the app's private folder. */
export const FOLDERS = {
  /** A copy of each record. The key-value store holds the other. */
  copies: 'records',
  /** Commits that have not reached both copies yet. */
  journal: 'journal',
  /** Photos and clips. Each belongs to exactly one tile, step or profile. */
  media: 'media',
  /** Photos and clips that no commit has claimed yet. */
  inbox: 'inbox',
  /** Damaged records, exactly as they were found. */
  setAside: 'set-aside',
  /** An empty file for each trouble that the parent has yet to hear of. */
  notices: 'notices',
} as const;

export function isIn(folder: string, path: unknown): path is string {
  return typeof path === 'string' && path.startsWith(`${folder}/`);
}

/** Where a file of the inbox lies once a commit has claimed it. */
export function mediaPathOf(inboxPath: string): string {
  return FOLDERS.media + inboxPath.slice(FOLDERS.inbox.length);
}

export function copyPathOf(key: string): string {
  return `${FOLDERS.copies}/${key}`;
}

export async function pathsIn(files: Files, folder: string): Promise<string[]> {
  return (await files.list(folder)).map((name) => `${folder}/${name}`);
}

/** A move that can be repeated. */
export async function moveIfThere(files: Files, from: string, to: string): Promise<void> {
  if ((await files.size(from)) !== null) await files.move(from, to);
}
