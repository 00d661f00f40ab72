import { pictureAsset } from '@assets/generated/pictures';

// Launch loads this file, so it must never import the catalogue.

const PREFIX = 'library/';

/** The path under which records store a library picture. */
export function libraryPath(id: string): string {
  return PREFIX + id;
}

/** The bundled image behind a library path, and undefined for any other path. */
export function libraryAsset(path: string): number | undefined {
  return path.startsWith(PREFIX) ? pictureAsset(path.slice(PREFIX.length)) : undefined;
}
