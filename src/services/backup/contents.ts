import { profileRecord, settingsRecord } from '@/services/family/records';
import * as field from '@/services/records/fields';
import { FOLDERS, isIn } from '@/services/records/folders';
import type { SavedRecord } from '@/services/records/SavedRecord';
import { routineRecord, TICKS_PREFIX, ticksRecord } from '@/services/routine/records';
import { boardsRecord, TILES_PREFIX, tilesRecord } from '@/services/talk/records';
import { CHECK_INS_PREFIX, checkInsRecord } from '@/services/tracker/records';

export type AnyRecord = SavedRecord<unknown>;

const SINGLE: AnyRecord[] = [profileRecord, settingsRecord, boardsRecord, routineRecord];

const SERIES: [prefix: string, (name: string) => AnyRecord][] = [
  [TILES_PREFIX, tilesRecord],
  [TICKS_PREFIX, ticksRecord],
  [CHECK_INS_PREFIX, checkInsRecord],
];

/** The record that a key names, if it is one that a backup may hold. Nothing else goes in or out. */
export function backedUpRecord(key: string, withCheckIns: boolean): AnyRecord | undefined {
  if (key.startsWith(CHECK_INS_PREFIX) && !withCheckIns) return undefined;
  for (const [prefix, recordOf] of SERIES) {
    const name = key.slice(prefix.length);
    if (key.startsWith(prefix) && field.id.safeParse(name).success) return recordOf(name);
  }
  return SINGLE.find((record) => record.key === key);
}

export const entryPathOf = (key: string): string => `records/${key}.json`;

export const keyAt = (entryPath: string): string | undefined =>
  /^records\/(.+)\.json$/.exec(entryPath)?.[1];

/** A record's photos and clips. In the backup they keep these paths. */
export function mediaIn(record: AnyRecord, data: unknown): string[] {
  return (record.paths?.(data) ?? []).filter((path) => isIn(FOLDERS.media, path));
}

/** The same data with each photo and clip at another path. Every such field's name ends in "Path". */
export function repointed(data: unknown, pathFor: (path: string) => string | null): unknown {
  return JSON.parse(JSON.stringify(data), (name, value: unknown) =>
    name.endsWith('Path') && isIn(FOLDERS.media, value) ? pathFor(value) : value,
  );
}
