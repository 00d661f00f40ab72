import { readFileSync } from 'node:fs';

import { Refusal } from '@/services/records/saveFailure';

import { BOARD_SAMPLES } from '../../../test/boardSamples';
import { importBoards } from '../../../test/transfers';

if (BOARD_SAMPLES.length === 0)
  test.skip('real exports, when BOARD_SAMPLES names their folder', () => {});

for (const { file, path, valid, root, ...counts } of BOARD_SAMPLES) {
  if (!valid) {
    test(`${file} gives its words, or is refused in plain words`, async () => {
      const outcome = await importBoards(readFileSync(path)).catch((error) => error);
      expect(outcome instanceof Refusal || outcome.tally.tiles > 0).toBe(true);
    });
    continue;
  }

  test(`${file} reaches its counts, less what the summary names`, async () => {
    const { boards, tiles, tally } = await importBoards(readFileSync(path));
    const leftOut = tally.spellingKeys + tally.controlKeys + tally.blankButtons;
    expect(boards).toHaveLength(counts.boards);
    expect(tally.tiles + leftOut).toBe(counts.buttons);
    expect(tally.unusablePictures).toBe(0);
    // A file that several buttons share is counted for each.
    expect(tally.pictures + leftOut).toBeGreaterThanOrEqual(counts.embeddedImages);
    expect(tally.sounds).toBeGreaterThanOrEqual(counts.embeddedSounds);

    expect(boards[0]).toMatchObject({ name: root.name, rows: root.rows, columns: root.columns });
    const differing = root.firstRow.filter(
      (label, at) =>
        (label?.normalize() ?? null) !==
        (tiles.find(({ position }) => position === at)?.label ?? null),
    );
    expect(differing.filter((label) => !label?.startsWith('+'))).toEqual([]);
  });
}
