import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { WORD_CLASSES } from './wordClasses';

export interface TileColors {
  fill: string;
  border: string;
  text: string;
  /** True where a picture's black outlines would vanish without a light plate behind them. */
  needsPlate: boolean;
}

const INK = '#1E293B';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

const known = new Map<string, TileColors>(
  Object.values(WORD_CLASSES).map(({ fill, border }) => [
    fill,
    { fill, border, text: INK, needsPlate: false },
  ]),
);

/** An imported tile may be any colour. Black or white, whichever is clearer, always meets AA. */
function workOut(fill: string): TileColors {
  extend([a11y]);
  const color = colord(fill);
  const isDark = color.contrast(WHITE) > color.contrast(BLACK);
  const border = isDark ? fill : colord({ ...color.toHsl(), l: 30 }).toHex();
  const colors = { fill, border, text: isDark ? WHITE : BLACK, needsPlate: isDark };
  known.set(fill, colors);
  return colors;
}

export function tileColors(fill: string, highContrast: boolean): TileColors {
  const colors = known.get(fill) ?? workOut(fill);
  if (!highContrast) return colors;
  // The key's own fills are pale enough for 7:1. Any other keeps its colour in the border alone.
  return { ...colors, fill: colors.text === INK ? fill : WHITE, text: BLACK, needsPlate: false };
}
