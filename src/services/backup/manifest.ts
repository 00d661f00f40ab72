import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import * as field from '@/services/records/fields';
import { MB } from '@/services/transfer/bytes';
import { inPieces, type Job } from '@/services/transfer/job';

export const MANIFEST_PATH = 'manifest.json';
export const BACKUP_FORMAT = 'dayburrow-backup';
/** Raise this when an older app could no longer restore a backup whole. */
export const BACKUP_VERSION = 1;
/** An entry is held in memory. This is more than twice the largest file that the app stores. */
export const LARGEST_ENTRY = 128 * MB;

/** All that every version of the manifest will have. */
const heading = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

export const manifestSchema = heading.extend({
  savedAt: field.moment,
  withCheckIns: z.boolean(),
  entries: z.array(z.object({ path: z.string(), size: z.int().min(0), sha256: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function isBackupManifest(json: unknown): json is z.infer<typeof heading> {
  return heading.safeParse(json).success;
}

export async function digestOf(bytes: Uint8Array, job: Job): Promise<string> {
  const hash = sha256.create();
  await inPieces(bytes, job, (piece) => hash.update(piece));
  return bytesToHex(hash.digest());
}
