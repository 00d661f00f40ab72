import type { Settings } from '@/types/family';
import type { Word } from '@/types/talk';

import { useBurrow } from './useBurrow';
import { useSetting } from './useChangeSettings';

export const SPOKEN_SAMPLE: Word = { label: 'I want more juice, please.' };

/** As `useSetting`, and each change is heard once it is saved. */
export function useHeardSetting<Name extends keyof Settings>(
  name: Name,
  sample: Word = SPOKEN_SAMPLE,
): [value: Settings[Name], change: (value: Settings[Name]) => Promise<void>] {
  const { voice, store } = useBurrow();
  const [value, change] = useSetting(name);
  return [
    value,
    async (next) => {
      if ((await change(next)) && store.getState().unlocked) voice.sayAll([sample]);
    },
  ];
}
