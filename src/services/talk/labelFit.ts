import type { Size } from './grid';

export const LINE_HEIGHT = 1.2;
const SMALLEST = 8;

/** About how wide text is at a font size of 1, erring wide, in the widest of the app's fonts. */
function widthOf(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[ijlI.,'’!:; ]/.test(character)) width += 0.34;
    else if (/[frt]/.test(character)) width += 0.45;
    else if (/[mwMW]/.test(character)) width += 1;
    else if (/[a-z]/.test(character)) width += 0.64;
    else width += character < '\u2000' ? 0.76 : 1.25;
  }
  return width;
}

/** The largest font size, up to `wanted`, at which a label fits a box with no word broken. */
export function fitLabel(
  label: string,
  box: Size,
  wanted: number,
): { fontSize: number; lines: 1 | 2 } {
  const words = label.split(' ');
  const widerHalves = words
    .slice(1)
    .map((_, index) =>
      Math.max(
        widthOf(words.slice(0, index + 1).join(' ')),
        widthOf(words.slice(index + 1).join(' ')),
      ),
    );
  const sizeFor = (lines: number, widest: number): number =>
    Math.floor(Math.min(wanted, box.width / widest, box.height / lines / LINE_HEIGHT));

  const onOne = sizeFor(1, widthOf(label));
  const onTwo = sizeFor(2, Math.min(...widerHalves));
  if (onOne >= SMALLEST && onOne >= onTwo * 0.8) return { fontSize: onOne, lines: 1 };
  if (onTwo >= SMALLEST) return { fontSize: onTwo, lines: 2 };
  return { fontSize: SMALLEST, lines: box.height >= 2 * SMALLEST * LINE_HEIGHT ? 2 : 1 };
}
