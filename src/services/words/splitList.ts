import { tidy } from '@/services/text';

const INVISIBLE = /[\0-\x08\x0E-\x1F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]/;
const SEPARATOR = /[\t,;，；、､،؛|•◦▪‣●]|: | [·/] /;
/** A spreadsheet quotes a cell that holds a comma, and so does a careful person. */
const QUOTED_CELL = /(?<=^|[\t,;]) {0,3}["“]([^"“”]{1,200})["”] {0,3}(?=$|[\t,;])/;
const ALL_IN_BRACKETS = /^\[([^[\]]+)\]$/;
const ALL_IN_QUOTES = /^["“]([^"“”]+)["”]$/;

/** A spreadsheet's row number or tick, or a word processor's bullet that has lost its symbol font. */
const MARGIN =
  /^ {0,16}(?:\p{Nd}{1,4}[\t、](?!\p{Nd})|[oØü](?:\t| {2,16})(?=\S\S)|(?:TRUE|FALSE|[✅☑✔]\uFE0F?)\t)/u;
const TABBED_NUMBER = /^(\s*\(?(?:\w|[ivx]{2,5})[.)])\t/i;
const STARTS_NUMBERED = /^\s*\d{1,4}[.)]\s/;
const LATER_NUMBERS = / \d{1,4}[.)] /g;

/** What may stand before a word in a list, in the order in which they come. */
const LIST_MARKS = [
  /^[^\p{L}\p{N}\p{Sc}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}¿¡[(（]+/u,
  /^[[(（]?\p{Nd}{1,4}(?:\.\p{Nd}{1,2})?(?:[.．)）\]](?!\p{Nd})| [-–—] )/u,
  /^(?:\(?(?:[a-z]|[ivx]{2,5})[.)](?=\s)|[①-⒛❶-➓]|\d\uFE0F?\u20E3(?=\s*\p{L}))/iu,
  /^[[(][ x✓✔]?[\])]/i,
  // An emoji before a word is a bullet too: the voice would read it out.
  /^[^\p{L}\p{N}\p{Sc}¿¡]{1,40}(?=[\p{L}\p{N}\p{Sc}¿¡])/u,
];

const LAST_OF_A_SENTENCE = /^ (?:and|or|&) /;
const SAYS_SOMETHING = /[\p{L}\p{N}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]/u;

/** Each opening mark, with the closing ones that are left over once it has gone. */
const PAIRS: [opening: RegExp, closing: RegExp][] = [
  [/["“„«「]/, / ?["”“»」]$/],
  [/['‘]/, /['’]$/],
  [/[*_`]/, /[*_`]{1,3}$/],
  [/[[(]$/, /[\])]$/],
];

const withoutMarks = (text: string): string =>
  LIST_MARKS.reduce((rest, mark) => rest.trimStart().replace(mark, ''), text).trimStart();

/** The stop that ends a sentence or a heading. "P.E." keeps its own. */
const withoutStop = (text: string): string => text.replace(/^([^.]*)[.。:]$/, '$1');

function wordIn(cell: string): string {
  const whole = tidy(cell);
  const rest = withoutMarks(whole);
  const before = whole.slice(0, whole.length - rest.length);
  const closed = PAIRS.reduce(
    (word, [opening, closing]) => (opening.test(before) ? word.replace(closing, '') : word),
    withoutStop(rest),
  );
  return withoutStop(closed).trim();
}

function cellsIn(line: string): string[] {
  const items = STARTS_NUMBERED.test(line) ? line.replace(LATER_NUMBERS, '\t') : line;
  const cells = items
    .replace(MARGIN, '')
    .replace(TABBED_NUMBER, '$1 ')
    .split(QUOTED_CELL)
    .flatMap((part, at) => (at % 2 === 1 ? [part] : part.split(SEPARATOR)));
  return cells.map((cell, at) =>
    at >= 2 && at === cells.length - 1 ? cell.replace(LAST_OF_A_SENTENCE, '') : cell,
  );
}

/** The entries of a typed or pasted list, in order, free of its bullets, numbers and quotes. */
export function splitList(text: string): string[] {
  return text
    .replace(INVISIBLE, '')
    .trim()
    .replace(ALL_IN_BRACKETS, '$1')
    .replace(ALL_IN_QUOTES, '$1')
    .split(LINE_BREAKS)
    .flatMap(cellsIn)
    .map(wordIn)
    .filter((entry) => SAYS_SOMETHING.test(entry));
}
