import { useMemo, useState } from 'react';

import { editorPage, pageOf, type EditorPage } from '@/services/boards/editorPages';
import type { Board, Tile } from '@/types/talk';

/** The open page of a board in the editor. Each new `landing` turns to the page of its tile. */
export function useEditorPage(
  board: Board | undefined,
  tiles: Tile[] | undefined,
  landing: { tileId?: string },
): [page: EditorPage | undefined, turnTo: (page: number) => void] {
  const [wanted, turnTo] = useState(0);
  const [landed, setLanded] = useState<typeof landing>();

  if (board && tiles && landed !== landing) {
    const tile = tiles.find(({ id }) => id === landing.tileId);
    setLanded(landing);
    if (tile) turnTo(pageOf(tile.position, board.columns));
  }

  const page = useMemo(
    () => board && tiles && editorPage(board, tiles, wanted),
    [board, tiles, wanted],
  );
  return [page, turnTo];
}
