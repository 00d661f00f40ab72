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

/** A switch, where a table would register every picture at launch. */
function lookup(all: Source[]): Output {
  const code = [
    '// Written by scripts/build-assets.ts.',
    'export function pictureAsset(id: string): number | undefined {',
    '  switch (id) {',
    ...all.map(({ id }) => `    case '${id}': return require('./pictures/${id}.webp');`),
    '    default: return undefined;',
    '  }',
    '}',
    '',
  ].join('\n');
  return { file: 'pictures.ts', input: code, make: () => code };
}

export function pictureOutputs(): Output[] {
  const all = sources();
  return [...all.map(picture), lookup(all)];
}
