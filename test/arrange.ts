import { settingsRecord } from '@/services/family/records';
import { newId } from '@/services/ids';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import type { Settings } from '@/types/family';
import type { Tile } from '@/types/talk';

import type { FakePhone } from './fakePhone';

/** Puts a photo or clip among the saved files, and gives its path. */
export function mediaFile(phone: FakePhone, content: string, extension = 'm4a') {
  const path = `media/${newId()}.${extension}`;
  phone.disk.files.set(path, content);
  return path;
}

export const saveSettings = (phone: FakePhone, changes: Partial<Settings>) =>
  phone.save((saved) => saved.update(settingsRecord, (settings) => ({ ...settings, ...changes })));

export const saveFirstBoard = (phone: FakePhone, change: (tiles: Tile[]) => Tile[]) =>
  phone.save(async (saved) => {
    const [board] = await saved.read(boardsRecord);
    await saved.update(tilesRecord(board.id), change);
  });

/** Changes the tile of the first board that has this label. */
export const saveTileChanges = (phone: FakePhone, label: string, changes: Partial<Tile>) =>
  saveFirstBoard(phone, (tiles) =>
    tiles.map((tile) => (tile.label === label ? { ...tile, ...changes } : tile)),
  );

/** The tiles on the disk for the board with this name, or for the first board. */
export async function savedTiles(phone: FakePhone, boardName?: string) {
  const boards = await phone.saved(boardsRecord);
  const board = boardName ? boards.find(({ name }) => name === boardName) : boards[0];
  return phone.saved(tilesRecord(board!.id));
}
