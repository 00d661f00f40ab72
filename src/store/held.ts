import type { SavedRecord } from '@/services/records/SavedRecord';

import type { BurrowState } from './types';

/** A record's data, or undefined while it is not in memory. */
export function heldData<T>(
  { held }: Pick<BurrowState, 'held'>,
  record: SavedRecord<T>,
): T | undefined {
  return held[record.key]?.data as T | undefined;
}

/** The data of a record that launch has brought into memory. */
export function savedData<T>(state: Pick<BurrowState, 'held'>, record: SavedRecord<T>): T {
  return heldData(state, record) ?? record.empty;
}
