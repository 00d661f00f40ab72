import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readCatalogue } from '@/services/pictures/catalogue';
import { libraryAsset, libraryPath } from '@/services/pictures/paths';

const ASSETS = path.join(__dirname, '../../../assets');
const generated = (file: string): Buffer => readFileSync(path.join(ASSETS, 'generated', file));

const APP_ART = [
  ...['mascot', 'mascot-waiting', 'mascot-resting', 'mascot-puzzled'],
  ...['home-talk', 'home-routine', 'home-calm'],
];

const entries = readCatalogue().flatMap((topic) => topic.entries);
const ids = [...APP_ART, ...entries.map(({ id }) => id)];

describe('the assets built on install', () => {
  it('hold a small WebP file for every id', () => {
    const unfit = ids.filter((id) => {
      const file = generated(`pictures/${id}.webp`);
      return file.toString('ascii', 8, 12) !== 'WEBP' || file.length > 32_000;
    });
    expect(unfit).toEqual([]);
  });

  it('resolve the path of every id', () => {
    expect(ids.filter((id) => libraryAsset(libraryPath(id)) === undefined)).toEqual([]);
  });

  it.each(['apple', 'photos/apple', 'library/', 'library/unheard-of', 'library/constructor'])(
    'have nothing at "%s"',
    (other) => {
      expect(libraryAsset(other)).toBeUndefined();
    },
  );

  it('leave no drawing out', () => {
    const drawn = entries.filter(({ code }) => !code).map(({ id }) => `${id}.svg`);
    const files = readdirSync(path.join(ASSETS, 'drawings')).filter((file) =>
      file.endsWith('.svg'),
    );
    expect(files.sort()).toEqual(drawn.sort());
  });

  it('include an icon that the stores accept: 1024 square, with no alpha channel', () => {
    const icon = generated('icon.png');
    const plainRgb = 2;
    expect([icon.readUInt32BE(16), icon.readUInt32BE(20), icon[25]]).toEqual([
      1024,
      1024,
      plainRgb,
    ]);
  });

  it('include a short, soft chime with no click', () => {
    const wav = generated('chime.wav');
    const levels = Array.from(
      { length: wav.readUInt32LE(40) / 2 },
      (_, at) => wav.readInt16LE(44 + at * 2) / 32_768,
    );
    const steps = [...levels, 0].map((level, at) => Math.abs(level - (levels[at - 1] ?? 0)));

    expect(levels.length / wav.readUInt32LE(24)).toBeCloseTo(0.6);
    expect(Math.max(...levels)).toBeGreaterThan(0.2);
    expect(Math.max(...levels)).toBeLessThan(0.5);
    expect(Math.max(...steps)).toBeLessThan(0.1);
    expect([levels[0], levels.at(-1)]).toEqual([0, 0]);
  });
});
