import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

import { LONGEST_LABEL } from '@/services/talk/records';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { characters, tidy } from '@/services/text';

import { translations, type ObfBoard, type ObfButton } from './schema';

/** The labels of buttons that have no words. */
export const STAND_INS = { sound: 'Sound', other: 'No label' };

/** An action may also stand in the place of the spoken text. */
const ACTION = /^(\+\S|:[a-z][\w-]{2,}(\(.*\))?$)/;

export type Purpose = 'word' | 'link' | 'home' | 'spellingKeys' | 'controlKeys';

export function purposeOf(button: ObfButton): Purpose {
  if (button.load_board && !button.ext_coughdrop_link_disabled) return 'link';
  const all = [button.action, ...button.actions, button.vocalization]
    .map((text) => text?.trim() ?? '')
    .filter((text) => ACTION.test(text));
  if (all.length === 0) return 'word';
  if (all.some((text) => text.startsWith('+') || text === ':space')) return 'spellingKeys';
  return all.includes(':home') ? 'home' : 'controlKeys';
}

export function spokenTextOf({ vocalization = '' }: ObfButton): string {
  return ACTION.test(vocalization.trim()) ? '' : vocalization;
}

/** Gives a function that tidies a board's text, which may be a key into its `strings`. */
export function wordingOf({ locale = 'en', strings }: ObfBoard): (text?: string) => string {
  const own = translations.parse(strings.get(locale) ?? strings.get(locale.replace(/[-_].*/, '')));
  return (text = '') => tidy(own.get(text) || text);
}

/** Cuts after a whole word, unless that would lose most of the text. */
export function shortened(text: string): string {
  const all = characters(text);
  if (all.length <= LONGEST_LABEL) return text;
  const space = all.lastIndexOf(' ', LONGEST_LABEL - 1);
  return `${all.slice(0, space > LONGEST_LABEL / 2 ? space : LONGEST_LABEL - 1).join('')}…`;
}

/** A tile is opaque, so a see-through colour becomes what it looked like on white. */
export function fillOf(written = ''): string {
  extend([names]);
  const color = [written.trim(), `#${written.trim()}`].map(colord).find((one) => one.isValid());
  if (!color) return WORD_CLASSES.other.fill;
  const { r, g, b, a } = color.toRgb();
  const onWhite = (channel: number): number => channel * a + 255 * (1 - a);
  return colord({ r: onWhite(r), g: onWhite(g), b: onWhite(b) })
    .toHex()
    .toUpperCase();
}
