import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { fitLabel } from '@/services/talk/labelFit';
import { tileColors } from '@/services/talk/tileColors';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { characters, tidy } from '@/services/text';

extend([a11y]);

test('a label keeps its size, then shrinks, then takes two lines, and is then cut', () => {
  const fit = (label) => fitLabel(label, { width: 80, height: 40 }, 16);
  expect(fit('juice')).toEqual({ fontSize: 16, lines: 1 });
  expect(fit('strawberry')).toEqual({ fontSize: 13, lines: 1 });
  expect(fit('orange juice')).toEqual({ fontSize: 16, lines: 2 });
  expect(fit('WOW WOW WOW WOW WOW WOW WOW WO')).toEqual({ fontSize: 8, lines: 2 });
});

test('text meets AA on any tile colour, and 7:1 in high contrast', () => {
  const levels = Array.from({ length: 16 }, (_, level) => level * 17);
  const fills = [
    ...Object.values(WORD_CLASSES).map(({ fill }) => fill),
    ...levels.flatMap((r) => levels.flatMap((g) => levels.map((b) => colord({ r, g, b }).toHex()))),
  ];
  const worst = (highContrast) =>
    Math.min(
      ...fills
        .map((color) => tileColors(color, highContrast))
        .map(({ fill, text }) => colord(fill).contrast(text)),
    );
  expect(worst(false)).toBeGreaterThanOrEqual(4.5);
  expect(worst(true)).toBeGreaterThanOrEqual(7);
});

test('text is counted and tidied as a person sees it', () => {
  expect(characters('a👨‍👩‍👧‍👦🇬🇧👍🏽e\u0301')).toHaveLength(5);
  expect(tidy('\uFEFF all\u00A0 done\n')).toBe('all done');
  expect(tidy('cafe\u0301')).toBe('caf\u00E9');
});
