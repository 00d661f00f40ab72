import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Settings } from '@/types/family';

import { CALM_PALETTE, STRONG_PALETTE, type Palette } from './colors';
import { fontStyle, type Weight } from './fonts';
import { TEXT_SIZES, type TextSize } from './sizes';

export type { Palette } from './colors';
export type { Weight } from './fonts';
export { LOW_WINDOW, maxWidth, pressedLook, radius, space, target, type TextSize } from './sizes';

export type Look = Pick<Settings, 'fontFamily' | 'fontScale' | 'highContrast'>;

export interface Theme extends Look {
  colors: Palette;
  /** The width of a card's or a control's edge. */
  edge: number;
  text(size: TextSize, weight?: Weight): TextStyle & { fontSize: number; lineHeight: number };
}

export function themeFor(look: Look): Theme {
  return {
    ...look,
    colors: look.highContrast ? STRONG_PALETTE : CALM_PALETTE,
    edge: look.highContrast ? 2 : 1,
    text(size, weight = 'regular') {
      // Large text grows by no more points than body text does, so that titles still fit.
      const base = TEXT_SIZES[size];
      const fontSize = Math.round(base + Math.min(base, TEXT_SIZES.body) * (look.fontScale - 1));
      return {
        ...fontStyle(look.fontFamily, weight),
        fontSize,
        lineHeight: Math.round(fontSize * 1.3),
      };
    },
  };
}

export const CurrentTheme = createContext(
  themeFor({ fontFamily: 'system', fontScale: 1, highContrast: false }),
);

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}

/** Makes a hook that gives a style sheet, built once for each theme however many use it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    return sheetFor(useTheme());
  };

  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
}
