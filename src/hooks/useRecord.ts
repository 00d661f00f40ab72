import { useEffect, useEffectEvent } from 'react';

import { profileRecord, settingsRecord } from '@/services/family/records';
import type { SavedRecord } from '@/services/records/SavedRecord';
import { boardsRecord } from '@/services/talk/records';
import { heldData, savedData } from '@/store/held';
import type { ChildProfile, Settings } from '@/types/family';
import type { Board } from '@/types/talk';

import { useBurrow, useBurrowState } from './useBurrow';

/** A saved record, kept current. It is read on first use, and is undefined until then. */
export function useRecord<T>(record: SavedRecord<T>): T | undefined {
  const { records } = useBurrow();
  const hold = useEffectEvent(() => records.hold(record));
  useEffect(() => void hold(), [record.key]);
  return useBurrowState((state) => heldData(state, record));
}

export function useSettings(): Settings {
  return useBurrowState((state) => savedData(state, settingsRecord));
}

export function useProfile(): ChildProfile | null {
  return useBurrowState((state) => savedData(state, profileRecord));
}

export function useBoards(): Board[] {
  return useBurrowState((state) => savedData(state, boardsRecord));
}
