import { encode } from '@/services/records/SavedRecord';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import type { App } from './app';

/** Opens the premium family with these boards in place of its own. */
export async function openWithBoards(app: App, sets: { board: Board; tiles: Tile[] }[]) {
  const family = 'family=premium';
  await app.open(family);
  const boards = sets.map(({ board }, position) => ({ ...board, position }));
  await app.storeValue(family, boardsRecord.key, encode(boardsRecord, boards));
  for (const { board, tiles } of sets) {
    const record = tilesRecord(board.id);
    await app.storeValue(family, record.key, encode(record, tiles));
  }
  await app.open(family);
}
