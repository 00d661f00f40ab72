import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readCatalogue } from '../../src/services/pictures/catalogue';
import { figure } from './figure';
import { BRAND, DRAWINGS, OPENMOJI } from './folders';
import type { Output } from './output';

const SIZE = 384;
const FILL = 0.94;

interface Source {
  id: string;
  file: string;
}

function sources(): Source[] {
  const library = readCatalogue()
    .flatMap((topic) => topic.entries)
    .map(({ id, code }) => ({
      id,
      file: code ? path.join(OPENMOJI, `${code}.svg`) : path.join(DRAWINGS, `${id}.svg`),
    }));
  const appArt = readdirSync(BRAND)
    .filter((file) => file.endsWith('.svg'))
    .map((file) => ({ id: path.basename(file, '.svg'), file: path.join(BRAND, file) }));
  return [...appArt, ...library];
}

function picture({ id, file }: Source): Output {
  const svg = readFileSync(file, 'utf8');
  return {
    file: `pictures/${id}.webp`,
    input: svg,
    make: async () =>
      (await figure(svg, SIZE, FILL)).webp({ quality: 75, alphaQuality: 60, effort: 2 }).toBuffer(),
  };
}

function switchOn(name: string, subject: string, cases: [string, string][]): string[] {
  return [
    `function ${name}(id: string): number | undefined {`,
    `  switch (${subject}) {`,
    ...cases.map(([value, result]) => `    case '${value}': return ${result};`),
    '    default: return undefined;',
    '  }',
    '}',
  ];
}

/**
 * Switches of `require`s, so that launch evaluates no picture. They are split by the id's first
 * two letters, so that finding one picture neither compiles nor compares a thousand cases.
 */
function lookup(all: Source[]): Output {
  const starts = [...new Set(all.map(({ id }) => id.slice(0, 2)))];
  const casesOf = (start: string): [string, string][] =>
    all
      .filter(({ id }) => id.slice(0, 2) === start)
      .map(({ id }) => [id, `require('./pictures/${id}.webp')`]);
  const code = [
    '// Written by scripts/build-assets.ts.',
    ...starts.flatMap((start, index) => switchOn(`group${index}`, 'id', casesOf(start))),
    ...switchOn(
      'pictureAsset',
      'id.slice(0, 2)',
      starts.map((start, index) => [start, `group${index}(id)`]),
    ),
    'export { pictureAsset };',
    '',
  ].join('\n');
  return { file: 'pictures.ts', input: code, make: () => code };
}

export function pictureOutputs(): Output[] {
  const all = sources();
  return [...all.map(picture), lookup(all)];
}
