import type { Files } from '@/services/device/Device';

/**
 * Says that this install has a PIN. It is a file because the iOS keychain outlives a reinstall,
 * which must reset the PIN, and because Android may lose the key-value store, which must not.
 */
const MARKER = 'set-up';

export async function isSetUp(files: Files): Promise<boolean> {
  return (await files.size(MARKER)) !== null;
}

export async function markSetUp(files: Files): Promise<void> {
  if (!(await isSetUp(files))) await files.write(MARKER, '');
}
