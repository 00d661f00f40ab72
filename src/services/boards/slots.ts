import { MAX_SLOTS } from '@/services/talk/records';
import type { Tile } from '@/types/talk';

type Placed = Pick<Tile, 'position'>;

/** Counted from 0. */
interface Place {
  row: number;
  column: number;
}

export function placeOf(slot: number, columns: number): Place {
  return { row: Math.floor(slot / columns), column: slot % columns };
}

export function describePlace(slot: number, columns: number): string {
  const { row, column } = placeOf(slot, columns);
  return `row ${row + 1}, column ${column + 1}`;
}

/** Null past the top or a side of the board. */
export function slotBeside(slot: number, columns: number, by: Place): number | null {
  const from = placeOf(slot, columns);
  const row = from.row + by.row;
  const column = from.column + by.column;
  return row < 0 || column < 0 || column >= columns ? null : row * columns + column;
}

/** Every gap of a board, in order. */
export function freeSlots(tiles: readonly Placed[]): number[] {
  const taken = new Set(tiles.map(({ position }) => position));
  return Array.from({ length: MAX_SLOTS }, (_, slot) => slot).filter((slot) => !taken.has(slot));
}

export function inSlotOrder<T extends Placed>(tiles: readonly T[]): T[] {
  return [...tiles].sort((a, b) => a.position - b.position);
}

/** Exchanges what two slots hold, tile or gap. Nothing else moves. */
export function swapSlots(tiles: readonly Tile[], one: number, other: number): Tile[] {
  return inSlotOrder(
    tiles.map((tile) => {
      if (tile.position === one) return { ...tile, position: other };
      return tile.position === other ? { ...tile, position: one } : tile;
    }),
  );
}

export interface Refitted {
  tiles: Tile[];
  /** The tiles whose place no longer exists. */
  moved: Tile[];
}

/**
 * Lays tiles out in a new number of columns. Each keeps its row and column where that place still
 * exists. The others take the first gaps below them all, since a gap among them may be deliberate.
 */
export function refit(tiles: readonly Tile[], from: number, to: number): Refitted {
  const kept: Tile[] = [];
  const moved: Tile[] = [];
  for (const tile of inSlotOrder(tiles)) {
    const { row, column } = placeOf(tile.position, from);
    const position = row * to + column;
    if (column < to && position < MAX_SLOTS) kept.push({ ...tile, position });
    else moved.push(tile);
  }
  const last = kept.at(-1)?.position ?? -1;
  const free = freeSlots(kept);
  const gaps = [...free.filter((slot) => slot > last), ...free.filter((slot) => slot < last)];
  const rehoused = moved.map((tile, index) => ({ ...tile, position: gaps[index] ?? MAX_SLOTS }));
  return { tiles: inSlotOrder([...kept, ...rehoused]), moved };
}
