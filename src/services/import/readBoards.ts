import type { PickedDocument } from '@/services/device/Device';
import { newId } from '@/services/ids';
import { libraryPath } from '@/services/pictures/paths';
import { surePicture } from '@/services/pictures/search';
import { Refusal } from '@/services/records/saveFailure';
import { createArrivals, type Arrivals, type Stores } from '@/services/transfer/arrivals';
import type { Job } from '@/services/transfer/job';
import type { Board, Tile } from '@/types/talk';

import { openBoardFile } from './boardFile';
import { convertBoard, type Converted } from './convertBoard';
import { linkBoards } from './links';
import { mediaFrom } from './media';
import { EMPTY_TALLY, type Tally } from './tally';
import { settleUnnamed } from './unnamed';

export interface FilledBoard {
  board: Board;
  tiles: Tile[];
}

/** A set that is ready for `addBoards`. Until then its pictures and sounds lie in the inbox. */
export interface BoardSet {
  /** The first is the set's tab. */
  boards: [FilledBoard, ...FilledBoard[]];
  tally: Tally;
  /** Clears the inbox of the set's files. Those that have been saved are safe from it. */
  release(): Promise<void>;
}

/** A child who cannot read tells tabs apart by their pictures, so the usual one comes last. */
function tabPicture({ board, tiles, unnamed }: Converted): string {
  const shown = tiles.filter((tile) => !tile.hidden && !unnamed.includes(tile));
  const named = [board.name, ...shown.map(({ label }) => label)].find(surePicture);
  return surePicture(named ?? '') ?? libraryPath('home-talk');
}

async function readSet(document: PickedDocument, arrivals: Arrivals, job: Job): Promise<BoardSet> {
  const file = await openBoardFile(document, job);
  const bringMedia = mediaFrom(file, arrivals);
  const tally = { ...EMPTY_TALLY };
  const converted: Converted[] = [];

  for (const [index, { name, read }] of file.boards.entries()) {
    const breathe = (part: number): Promise<void> =>
      job.breathe((index + part) / file.boards.length);
    const obf = await read();
    if (obf) converted.push(await convertBoard(obf, { name, bringMedia, tally, breathe }));
    else tally.unreadableBoards += 1;
  }

  const [first, ...others] = converted;
  if (!first) throw new Refusal('The boards in this file are damaged. Export them again.');
  if (tally.tiles === 0) {
    throw new Refusal(
      tally.spellingKeys > 0
        ? 'This file holds only spelling keys, and tiles say whole words. Choose another file.'
        : 'The boards in this file have no words on them. Choose another file.',
    );
  }

  const { root, ...linking } = linkBoards([first, ...others], file);
  const unnamed = settleUnnamed(converted);
  const setId = others.length > 0 ? newId() : null;
  function inSet(one: Converted): FilledBoard {
    const { board, tiles } = one;
    const imagePath = tabPicture(one);
    return { board: { ...board, setId, imagePath, inTabs: board === root.board }, tiles };
  }

  await job.enterLastStep();
  return {
    boards: [inSet(root), ...converted.filter((one) => one !== root).map(inSet)],
    tally: { ...tally, ...linking, ...unnamed },
    release: arrivals.clear,
  };
}

/** Reads an .obf or .obz and saves nothing. If it rejects, it leaves nothing behind. */
export async function readBoards(
  stores: Stores,
  document: PickedDocument,
  job: Job,
): Promise<BoardSet> {
  const arrivals = createArrivals(stores);
  return readSet(document, arrivals, job).catch(async (error: unknown) => {
    await arrivals.clear();
    throw error;
  });
}
