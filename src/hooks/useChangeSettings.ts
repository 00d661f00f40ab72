import { useCallback, useState } from 'react';

import { settingsRecord } from '@/services/family/records';
import { changeSettings } from '@/services/family/settings';
import { savedData } from '@/store/held';
import type { Settings } from '@/types/family';

import { useBurrowState } from './useBurrow';
import { useSave } from './useSave';

/** Gives a function that saves some settings and says whether it did. A failure is shown. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const save = useSave();
  return useCallback((changes) => save(changeSettings(changes)), [save]);
}

/**
 * One setting, for its control. A new value shows while it is still being saved, so that each of
 * several quick taps on a stepper builds on the one before. If the save fails, it goes back.
 */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [value: Settings[Name], change: (value: Settings[Name]) => Promise<boolean>] {
  const saveChanges = useChangeSettings();
  const saved = useBurrowState((state) => savedData(state, settingsRecord)[name]);
  const [unsaved, setUnsaved] = useState<{ value: Settings[Name] } | null>(null);

  async function change(value: Settings[Name]): Promise<boolean> {
    const wanted = { value };
    setUnsaved(wanted);
    const wasSaved = await saveChanges({ [name]: value });
    setUnsaved((latest) => (latest === wanted ? null : latest));
    return wasSaved;
  }

  return [unsaved ? unsaved.value : saved, change];
}
