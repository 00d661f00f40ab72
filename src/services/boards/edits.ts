import { Refusal } from '@/services/records/saveFailure';
import type { Edit, Transaction } from '@/services/records/transaction';
import { boardsRecord, MAX_SLOTS, tilesRecord } from '@/services/talk/records';
import type { Board, Tile } from '@/types/talk';

import { groupBoards } from './listing';
import { freeSlots, inSlotOrder, swapSlots } from './slots';

/** A tile that has yet to be given a place. */
export type LooseTile = Omit<Tile, 'boardId' | 'position'>;

export function withClaimedFiles<T extends LooseTile>(transaction: Transaction, tile: T): T {
  return {
    ...tile,
    imagePath: transaction.claim(tile.imagePath),
    audioPath: transaction.claim(tile.audioPath),
  };
}

function arrangeBoards(arrange: (boards: Board[]) => Board[]): Edit {
  return (transaction) =>
    transaction.update(boardsRecord, (boards) =>
      arrange(boards).map((board, position) => ({ ...board, position })),
    );
}

/** Appends boards after those there are. Each tile keeps the slot that it comes with. */
export function addBoards(sets: { board: Board; tiles: Tile[] }[]): Edit {
  return async (transaction) => {
    await arrangeBoards((boards) => [...boards, ...sets.map(({ board }) => board)])(transaction);
    for (const { board, tiles } of sets) {
      await transaction.write(
        tilesRecord(board.id),
        tiles.map((tile) => ({ ...withClaimedFiles(transaction, tile), boardId: board.id })),
      );
    }
  };
}

/** Puts tiles, in order, into a board's first gaps. No word that is there moves. */
export function addTiles(boardId: string, tiles: LooseTile[]): Edit {
  return async (transaction) => {
    const board = (await transaction.read(boardsRecord)).find(({ id }) => id === boardId);
    if (!board) throw new Refusal('That board has been deleted. Choose another.');
    await transaction.update(tilesRecord(boardId), (present) => {
      const gaps = freeSlots(present);
      const added = tiles.map((tile, index) => {
        const position = gaps[index];
        if (position === undefined) {
          throw new Refusal(
            `There is no room on “${board.name}”, which can hold ${MAX_SLOTS} tiles. Use another board.`,
          );
        }
        return { ...withClaimedFiles(transaction, tile), boardId, position };
      });
      return inSlotOrder([...present, ...added]);
    });
  };
}

/** Moves a tile to a gap, or swaps it with the tile that is there. */
export function moveTile({ boardId, id }: Pick<Tile, 'boardId' | 'id'>, slot: number): Edit {
  return (transaction) =>
    transaction.update(tilesRecord(boardId), (tiles) => {
      const from = tiles.find((tile) => tile.id === id)?.position ?? slot;
      return from === slot ? tiles : swapSlots(tiles, from, slot);
    });
}

export function deleteTile({ boardId, id }: Pick<Tile, 'boardId' | 'id'>): Edit {
  return (transaction) =>
    transaction.update(tilesRecord(boardId), (tiles) => tiles.filter((tile) => tile.id !== id));
}

/** Links to these boards are left as they are: a tile whose board is gone speaks like any other. */
export function deleteBoards(boardIds: string[]): Edit {
  return async (transaction) => {
    const going = new Set(boardIds);
    await arrangeBoards((boards) => boards.filter(({ id }) => !going.has(id)))(transaction);
    for (const id of going) await transaction.remove(tilesRecord(id));
  };
}

/** Moves a board, with the rest of its set, to where another is in the order. */
export function moveBoard(boardId: string, targetId: string): Edit {
  return arrangeBoards((boards) => {
    const groups = groupBoards(boards);
    const [from = -1, to = -1] = [boardId, targetId].map((wanted) =>
      groups.findIndex((group) => group.some(({ id }) => id === wanted)),
    );
    if (from >= 0 && to >= 0) groups.splice(to, 0, ...groups.splice(from, 1));
    return groups.flat();
  });
}
