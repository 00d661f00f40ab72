import type { Deletion } from '@/components/ui/DeleteButton';
import { deleteBoards, deleteTile } from '@/services/boards/edits';
import type { Board, Tile } from '@/types/talk';

export const tileDeletion = (tile: Tile): Deletion => ({
  label: 'Delete tile',
  title: `Delete “${tile.label}”?`,
  message: 'Any photo or recording goes with it. It leaves a gap, so no other word moves.',
  edit: deleteTile(tile),
});

export const boardDeletion = (board: Board): Deletion => ({
  label: 'Delete board',
  title: `Delete “${board.name}”?`,
  message: 'Its tiles, photos and voice clips go with it. This cannot be undone.',
  edit: deleteBoards([board.id]),
});

export const setDeletion = (name: string, boards: Board[]): Deletion => ({
  label: `Delete all ${boards.length} boards`,
  title: `Delete the set “${name}”?`,
  message: `All ${boards.length} boards go, with their tiles, photos and voice clips. This cannot be undone.`,
  edit: deleteBoards(boards.map(({ id }) => id)),
});
