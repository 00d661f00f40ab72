export const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;

const NEXT_NUMBER = new RegExp(String.raw`[\s,]*(${NUMBER})`, 'y');
const NEXT_FLAG = /[\s,]*([01])/y;

const ARGUMENTS = new Map(Object.entries({ m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 }));

/** The numbers after a command, in whole sets. An arc's two flags need no space after them. */
function argumentsOf(command: string, text: string): string[] {
  const count = ARGUMENTS.get(command) ?? Infinity;
  const found: string[] = [];
  for (let at = 0; ;) {
    const place = found.length % count;
    const next = command === 'a' && (place === 3 || place === 4) ? NEXT_FLAG : NEXT_NUMBER;
    next.lastIndex = at;
    const number = next.exec(text)?.[1];
    if (!number) return found.slice(0, found.length - place);
    found.push(number);
    at = next.lastIndex;
  }
}

/**
 * Writes a path again up to its first mistake, where a browser would stop drawing. Android's
 * native parser throws there instead, and no error boundary can catch that.
 */
export function soundPath(data: string): string {
  const steps: string[] = [];
  for (const step of data.match(/[a-df-z][^a-df-z]*/gi) ?? []) {
    const command = step.charAt(0).toLowerCase();
    const numbers = argumentsOf(command, step.slice(1));
    const isWhole = command === 'z' || numbers.length > 0;
    const isInRange = numbers.every((number) => Math.abs(Number(number)) < 1e9);
    if (!isWhole || !isInRange || (steps.length === 0 && command !== 'm')) break;
    steps.push(step.charAt(0) + numbers.join(' '));
  }
  return steps.join('');
}

export function soundPoints(points: string): string {
  return /[a-df-z]/i.test(points) ? '' : soundPath(`M${points}`).slice(1);
}
