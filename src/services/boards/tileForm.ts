import { z } from 'zod';

import type { Plan } from '@/services/billing/plan';
import type { Edit } from '@/services/records/transaction';
import { LONGEST_LABEL, tilesRecord } from '@/services/talk/records';
import { characters, lineOfText } from '@/services/text';
import type { Tile } from '@/types/talk';

import { insistOnPlan, readAccess } from './access';
import { addTiles, deleteTile, moveTile, withClaimedFiles } from './edits';

export type TileValues = Omit<Tile, 'id' | 'isSample' | 'spokenAs'> & { spokenAs: string };

/** An import may bring longer text than can be typed, which must not block other changes. */
export function roomFor(usual: number, saved: string | null): number {
  return Math.max(usual, characters(saved ?? '').length);
}

export function tileForm(tile: Tile): z.ZodType<TileValues, TileValues> {
  return z.object({
    label: lineOfText(roomFor(LONGEST_LABEL, tile.label), 'Type the word for this tile.'),
    spokenAs: lineOfText(roomFor(200, tile.spokenAs)),
    imagePath: z.string().nullable(),
    audioPath: z.string().nullable(),
    color: z.string(),
    hidden: z.boolean(),
    linkBoardId: z.string().nullable(),
    boardId: z.string(),
    position: z.int(),
  });
}

export function tileValues({ id, isSample, spokenAs, ...rest }: Tile): TileValues {
  return { ...rest, spokenAs: spokenAs ?? '' };
}

function withValues(tile: Tile, values: TileValues): Tile {
  return {
    ...tile,
    ...values,
    spokenAs: values.spokenAs || null,
    linkBoardId: values.linkBoardId === values.boardId ? null : values.linkBoardId,
  };
}

export function createTile(blank: Tile, values: TileValues, plan: Plan): Edit {
  return async (transaction) => {
    const tile = withValues(blank, values);
    insistOnPlan((await readAccess(transaction, plan, tile.boardId)).canAddTile);
    await addTiles(tile.boardId, [tile])(transaction);
    await moveTile(tile, tile.position)(transaction);
  };
}

export function changeTile(saved: Tile, values: TileValues, plan: Plan): Edit {
  return async (transaction) => {
    insistOnPlan(saved.position < (await readAccess(transaction, plan, saved.boardId)).openSlots);
    const tile = withClaimedFiles(transaction, withValues(saved, values));
    if (tile.boardId !== saved.boardId) {
      insistOnPlan((await readAccess(transaction, plan, tile.boardId)).canAddTile);
      await deleteTile(saved)(transaction);
      return addTiles(tile.boardId, [tile])(transaction);
    }
    await transaction.update(tilesRecord(tile.boardId), (tiles) =>
      tiles.map((each) => (each.id === tile.id ? { ...tile, position: each.position } : each)),
    );
    await moveTile(tile, tile.position)(transaction);
  };
}
