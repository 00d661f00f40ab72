import { newBoard, newTile } from '@/services/talk/blanks';
import type { Board } from '@/types/talk';

/** A board whose first slots hold "word 0", "word 1" and so on. */
export function numberedBoard(name: string, count: number, details: Partial<Board> = {}) {
  const board = newBoard({ name, position: 0, ...details });
  const tiles = Array.from({ length: count }, (_, position) =>
    newTile({ boardId: board.id, label: `word ${position}`, position, imagePath: 'library/juice' }),
  );
  return { board, tiles };
}

/** Boards as an import leaves them: "Page 0" is a tab, and the rest lie behind links. */
export function importedSet(count: number, tilesEach = 1) {
  return Array.from({ length: count }, (_, index) =>
    numberedBoard(`Page ${index}`, tilesEach, { setId: 'imported', inTabs: index === 0 }),
  );
}
