import andikaRegular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import andikaBold from '@expo-google-fonts/andika/Andika_700Bold.ttf';
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import type { TextStyle } from 'react-native';

import type { FontChoice } from '@/types/family';

export type Weight = 'regular' | 'bold';

export const FONT_NAMES: Record<FontChoice, string> = {
  lexend: 'Lexend',
  atkinson: 'Atkinson Hyperlegible',
  andika: 'Andika',
  system: 'This device’s font',
};

/** The files to load before text is drawn in a font, by family name. */
export function fontFiles(font: FontChoice): Record<string, number> {
  if (font === 'system') return {};
  const [regular, bold] = {
    lexend: [Lexend_400Regular, Lexend_600SemiBold] as const,
    atkinson: [AtkinsonHyperlegible_400Regular, AtkinsonHyperlegible_700Bold] as const,
    andika: [andikaRegular, andikaBold] as const,
  }[font];
  return { [`${font}-regular`]: regular, [`${font}-bold`]: bold };
}

export function fontStyle(font: FontChoice, weight: Weight): TextStyle {
  if (font === 'system') return { fontWeight: weight === 'bold' ? '600' : '400' };
  return { fontFamily: `${font}-${weight}` };
}
