import type { Files } from '@/services/device/Device';
import { newId } from '@/services/ids';

import { FOLDERS } from './folders';

/**
 * - `mended`: one copy was damaged or gone, and the other took its place.
 * - `lost`: no good copy is left. The record is rebuilt, or starts again empty.
 * - `unreadable`: the device would not read it. It is left alone, and tried again later.
 * - `newer`: a later version of the app wrote it. It is left alone.
 */
export type Trouble = 'mended' | 'lost' | 'unreadable' | 'newer';

export class RecordUnavailable extends Error {
  constructor(readonly trouble: 'unreadable' | 'newer') {
    super(`A record is ${trouble}`);
    this.name = 'RecordUnavailable';
  }
}

/** Damage is found and mended in Kid mode, and the parent may not unlock until days later. */
export function leaveNotice(files: Files, trouble: 'mended' | 'lost'): Promise<void> {
  return files.write(`${FOLDERS.notices}/${trouble}`, '');
}

export function setAside(files: Files, key: string, text: string): Promise<void> {
  return files.write(`${FOLDERS.setAside}/${key}.${newId()}`, text);
}

/** For a record that should be there and has left no trace. The parent is told just once. */
export async function noteVanished(files: Files, key: string): Promise<void> {
  const known = await files.list(FOLDERS.setAside);
  if (known.some((name) => name.startsWith(`${key}.`))) return;
  await leaveNotice(files, 'lost');
  await setAside(files, key, '');
}

export async function readNotices(files: Files): Promise<Trouble[]> {
  const names = await files.list(FOLDERS.notices);
  return names.filter((name) => name === 'mended' || name === 'lost');
}

export function dismissNotices(files: Files): Promise<void> {
  return files.remove(FOLDERS.notices);
}
