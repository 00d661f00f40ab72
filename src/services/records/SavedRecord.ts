import type { ZodType } from 'zod';

/** Raise this, and migrate in `decode`, when a released format changes. */
export const FORMAT_VERSION = 1;

/** Names one saved record and says what it may hold. */
export interface SavedRecord<T> {
  key: string;
  schema: ZodType<T>;
  /** What the record holds before it is first saved. */
  empty: T;
  /** The pictures and clips that the record points at. One it stops pointing at is deleted. */
  paths?(data: T): (string | null)[];
}

export type Decoded<T> = { state: 'good'; data: T } | { state: 'damaged' | 'newer' };

/** Throws on data that `decode` would refuse, so that nothing unreadable is ever written. */
export function encode<T>(record: SavedRecord<T>, data: T): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: record.schema.parse(data) });
}

export function decode<T>(record: SavedRecord<T>, text: string): Decoded<T> {
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    if (version === FORMAT_VERSION) return { state: 'good', data: record.schema.parse(data) };
    return { state: typeof version === 'number' && version > FORMAT_VERSION ? 'newer' : 'damaged' };
  } catch {
    return { state: 'damaged' };
  }
}
