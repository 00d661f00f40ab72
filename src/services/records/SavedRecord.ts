import type { ZodType } from 'zod';

/** Raise this, and migrate in `decode`, when a released format changes. */
const FORMAT_VERSION = 1;

/** Names one saved record and says what it may hold. */
export interface SavedRecord<T> {
  key: string;
  schema: ZodType<T>;
  /** What the record holds before it is first saved. */
  empty: T;
  /** The pictures and clips that the record points at. One it stops pointing at is deleted. */
  paths?(data: T): (string | null)[];
  /** Works it out, where no good copy is left, from other records and any damaged text. */
  rebuild?(saved: Reader, remains: string): Promise<T | undefined>;
}

export interface Reader {
  read<T>(record: SavedRecord<T>): Promise<T>;
  /** The keys of the saved records that start with `prefix`, in order. */
  keys(prefix?: string): Promise<string[]>;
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

/** Whether a text is all there, for where its record is not known. */
export function isWhole(text: string): boolean {
  try {
    return 'version' in JSON.parse(text);
  } catch {
    return false;
  }
}
