import type { ZodType } from 'zod';

import * as field from '@/services/records/fields';
import type { Board, Tile } from '@/types/talk';

import { newBoard } from './blanks';

/** The boards that can still be made out in a damaged list of them. */
export function boardsLeftIn(remains: string, schema: ZodType<Board>): Board[] {
  return (remains.match(/\{[^{}]*\}/g) ?? []).flatMap((piece) => {
    try {
      return schema.parse(JSON.parse(piece));
    } catch {
      return [];
    }
  });
}

/**
 * A board for each set of tiles, oldest first. One that has to be made up is a tab unless a board
 * before it links to it, so that every word is within reach.
 */
export function boardsFor(tilesByBoard: Map<string, Tile[]>, left: Board[]): Board[] {
  const known = new Map(left.map((board) => [board.id, board]));
  const linked = new Set<string | null>();
  return [...new Set([...known.keys(), ...tilesByBoard.keys()])].map((id, position) => {
    const tiles = tilesByBoard.get(id) ?? [];
    const inTabs = !linked.has(id);
    for (const { hidden, linkBoardId } of tiles) if (!hidden) linked.add(linkBoardId);
    const pictured = tiles.find(
      ({ imagePath }) => field.libraryPicture.safeParse(imagePath).success,
    );
    return newBoard({
      id,
      name: `Board ${position + 1}`,
      inTabs,
      imagePath: pictured?.imagePath ?? null,
      isSample: tiles.some(({ isSample }) => isSample),
      ...known.get(id),
      position,
    });
  });
}
