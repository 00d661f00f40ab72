import type { ZipEntry } from './format';

const MANIFEST = /(^|\/)manifest\.json$/i;
const MAC_CLUTTER = /(^|\/)(__MACOSX\/|\._)/;

/** One spelling for a path, whichever system or app wrote it. */
export function plainPath(path: string): string {
  const parts: string[] = [];
  for (const part of path.normalize('NFC').split(/[/\\]/)) {
    if (part === '..') parts.pop();
    else if (part !== '' && part !== '.') parts.push(part);
  }
  return parts.join('/');
}

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);

/**
 * The files of a zip, named from the folder that holds its manifest. Unpacking a zip on a
 * computer and packing it again puts everything one folder down.
 */
export function filesOf(listed: ZipEntry[]): ZipEntry[] {
  const files = listed
    .filter(({ name }) => !/[/\\]$/.test(name))
    .map((entry) => ({ ...entry, name: plainPath(entry.name) }))
    .filter(({ name }) => !MAC_CLUTTER.test(name));
  const [top = ''] = files
    .filter(({ name }) => MANIFEST.test(name))
    .map(({ name }) => folderOf(name))
    .sort((a, b) => a.length - b.length);
  return files.map((entry) =>
    entry.name.startsWith(top) ? { ...entry, name: entry.name.slice(top.length) } : entry,
  );
}
