const SMALLEST = 9;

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

/** The largest font size, up to `wanted`, at which a label fits two lines with no word broken. */
export function fitLabel(
  label: string,
  width: number,
  wanted: number,
): { fontSize: number; lines: 1 | 2 } {
  const words = label.split(' ');
  const oneLine = width / widthOf(label);
  const widerHalves = words
    .slice(1)
    .map((_, index) =>
      Math.max(
        widthOf(words.slice(0, index + 1).join(' ')),
        widthOf(words.slice(index + 1).join(' ')),
      ),
    );
  const clamp = (size: number): number => Math.floor(Math.max(SMALLEST, Math.min(wanted, size)));

  if (oneLine >= wanted * 0.8) return { fontSize: clamp(oneLine), lines: 1 };
  if (words.length > 1) return { fontSize: clamp(width / Math.min(...widerHalves)), lines: 2 };
  return { fontSize: clamp(oneLine), lines: oneLine < SMALLEST ? 2 : 1 };
}
