import type { Device, Files } from '@/services/device/Device';
import { newId } from '@/services/ids';
import { FOLDERS, isIn, pathsIn } from '@/services/records/folders';

/** A new photo or clip waits here, safe from the system's cache clearing, until it is claimed. */
export function newInboxPath(extension: string): string {
  return `${FOLDERS.inbox}/${newId()}.${extension}`;
}

/** Squares a picked photo into the inbox, and leaves no temporary copy of it behind. */
export async function receivePhoto({ camera, files }: Device, pickedUri: string): Promise<string> {
  const temporary = [pickedUri];
  try {
    const squared = await camera.square(pickedUri);
    temporary.push(squared);
    const path = newInboxPath('jpg');
    await files.takeTemporary(squared, path);
    return path;
  } finally {
    await Promise.allSettled(temporary.map((uri) => files.removeTemporary(uri)));
  }
}

/** Moves a recording into the inbox. Gives null, and keeps nothing, where the file is empty. */
export async function receiveClip({ files }: Device, recordedUri: string): Promise<string | null> {
  const path = newInboxPath('m4a');
  try {
    await files.takeTemporary(recordedUri, path);
  } finally {
    await files.removeTemporary(recordedUri).catch(() => {});
  }
  if (await files.size(path)) return path;
  await files.remove(path);
  return null;
}

/** Deletes those of the values that name a file in the inbox. Saved files are never touched. */
export async function releaseFromInbox(files: Files, values: unknown[]): Promise<void> {
  const paths = values.filter((value) => isIn(FOLDERS.inbox, value));
  // A form's values include typed text, which must never be able to name another file.
  const present = paths.length > 0 ? await pathsIn(files, FOLDERS.inbox).catch(() => []) : [];
  await Promise.allSettled(
    present.filter((path) => paths.includes(path)).map((path) => files.remove(path)),
  );
}
