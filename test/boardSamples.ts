import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** What an import of one file must reach. `buttons` counts those placed in a grid. */
export interface BoardSample {
  file: string;
  path: string;
  valid: boolean;
  boards: number;
  buttons: number;
  embeddedImages: number;
  embeddedSounds: number;
  root: { name: string; rows: number; columns: number; firstRow: (string | null)[] };
}

const folder = process.env.BOARD_SAMPLES;

/**
 * Real exports, which are other people's work and so are not kept here. To check against some, set
 * BOARD_SAMPLES to a folder of them whose index.json lists each under `files`.
 */
export const BOARD_SAMPLES: BoardSample[] = folder
  ? JSON.parse(readFileSync(join(folder, 'index.json'), 'utf8')).files.map(
      (sample: BoardSample) => ({
        ...sample,
        path: join(folder, sample.file),
      }),
    )
  : [];
