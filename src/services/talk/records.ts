import { z } from 'zod';

import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Board, Tile } from '@/types/talk';

import { boardsFor, boardsLeftIn } from './lostBoards';

export const LONGEST_LABEL = 30;
export const MAX_COLUMNS = 24;
export const MAX_ROWS = 24;
/** The slots of one board. It keeps a record well under the 2 MB that Android can read. */
export const MAX_SLOTS = 1200;
export const TILES_PREFIX = 'tiles.';

const board = z.object({
  id: field.id,
  name: field.text,
  position: field.position,
  isSample: z.boolean(),
  columns: z.int().min(1).max(MAX_COLUMNS),
  rows: z.int().min(1).max(MAX_ROWS),
  imagePath: field.libraryPicture.nullable(),
  inTabs: z.boolean(),
  setId: field.id.nullable(),
});

/** The boards, kept in order of position. */
export const boardsRecord: SavedRecord<Board[]> = {
  key: 'boards',
  schema: z.array(board),
  empty: [],
  async rebuild(saved, remains) {
    const tilesByBoard = new Map<string, Tile[]>();
    for (const key of await saved.keys(TILES_PREFIX)) {
      const id = key.slice(TILES_PREFIX.length);
      tilesByBoard.set(id, await saved.read(tilesRecord(id)).catch(() => []));
    }
    const boards = boardsFor(tilesByBoard, boardsLeftIn(remains, board));
    return boards.length > 0 ? boards : undefined;
  },
};

const tilesOfABoard: Omit<SavedRecord<Tile[]>, 'key'> = {
  schema: z.array(
    z.object({
      id: field.id,
      boardId: field.id,
      label: field.text,
      spokenAs: field.text.nullable(),
      imagePath: field.picture.nullable(),
      audioPath: field.mediaFile.nullable(),
      color: field.color,
      position: field.position.lt(MAX_SLOTS),
      hidden: z.boolean(),
      linkBoardId: field.id.nullable(),
      isSample: z.boolean(),
    }),
  ),
  empty: [],
  paths: (tiles) => tiles.flatMap((tile) => [tile.imagePath, tile.audioPath]),
};

export function tilesRecord(boardId: string): SavedRecord<Tile[]> {
  return { ...tilesOfABoard, key: TILES_PREFIX + boardId };
}
