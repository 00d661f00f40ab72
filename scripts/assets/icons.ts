import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { figure } from './figure';
import { BRAND } from './folders';
import type { Output } from './output';

const GROUND = '#F0F7FF';

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'icon.png', size: 1024, fill: 0.76, opaque: true },
  // Android may mask all but a circle 61% as wide, and the mascot's corners must stay inside it.
  { file: 'adaptive-icon.png', size: 1024, fill: 0.45, opaque: false },
  // Android shows the splash picture through a circle two thirds as wide.
  { file: 'splash.png', size: 1024, fill: 0.49, opaque: false },
  { file: 'favicon.png', size: 64, fill: 0.96, opaque: false },
];

export function iconOutputs(): Output[] {
  const mascot = readFileSync(path.join(BRAND, 'mascot.svg'), 'utf8');
  return ICONS.map(({ file, size, fill, opaque }) => ({
    file,
    input: mascot,
    async make() {
      const clear = await (await figure(mascot, size, fill)).png().toBuffer();
      return opaque ? sharp(clear).flatten({ background: GROUND }).png().toBuffer() : clear;
    },
  }));
}
