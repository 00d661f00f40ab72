import { useEffect, useMemo, useState } from 'react';

import { settingsRecord } from '@/services/family/records';
import { heldData, savedData } from '@/store/held';
import { themeFor, type Theme } from '@/theme';
import { fontFiles } from '@/theme/fonts';
import type { FontChoice } from '@/types/family';

import { useBurrow, useBurrowState } from './useBurrow';

/** The theme that the settings ask for, or null at launch until its font is ready. */
export function useLoadedTheme(): Theme | null {
  const { system } = useBurrow().device;
  const wanted = useBurrowState((state) => heldData(state, settingsRecord)?.fontFamily);
  const fontScale = useBurrowState((state) => savedData(state, settingsRecord).fontScale);
  const highContrast = useBurrowState((state) => savedData(state, settingsRecord).highContrast);
  const [fontFamily, setFontFamily] = useState<FontChoice>();

  useEffect(() => {
    if (!wanted) return;
    let stillWanted = true;
    void system
      .loadFonts(fontFiles(wanted))
      .then(
        () => wanted,
        () => 'system' as const,
      )
      .then((font) => stillWanted && setFontFamily(font));
    return () => void (stillWanted = false);
  }, [system, wanted]);

  return useMemo(
    () => (fontFamily ? themeFor({ fontFamily, fontScale, highContrast }) : null),
    [fontFamily, fontScale, highContrast],
  );
}
