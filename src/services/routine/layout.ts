import type { Size } from '@/services/talk/grid';

/** The current step is at least this many times as long as the others. */
const EMPHASIS = 1.7;
/** How far the other steps grow into room that is left over. */
const STRETCH = 1.25;

export interface StepsLayout {
  /** How many cards show at once. */
  shown: number;
  small: Size;
  large: Size;
}

interface Glass {
  sideways: boolean;
  tablet: boolean;
  gutter: number;
}

/** Fits the day's cards into one line: downwards when upright, and across when sideways. */
export function layOutSteps(
  count: number,
  room: Size,
  { sideways, tablet, gutter }: Glass,
): StepsLayout {
  const [length, breadth] = sideways ? [room.width, room.height] : [room.height, room.width];
  const least = (sideways ? 128 : 72) * (tablet ? 1.5 : 1);
  const leastLarge = Math.max(least * EMPHASIS, length / 4);
  const others = Math.max(
    0,
    Math.min(count - 1, Math.floor((length - leastLarge) / (least + gutter))),
  );
  const large = Math.min(length - others * (least + gutter), Math.max(breadth, leastLarge) * 1.1);
  const small = Math.max(
    least,
    Math.min(least * STRETCH, (length - large) / (others || 1) - gutter),
  );
  const card = (side: number): Size =>
    sideways
      ? { width: Math.floor(side), height: Math.min(breadth, Math.floor(side * 1.8)) }
      : { width: breadth, height: Math.floor(side) };
  return { shown: others + 1, small: card(small), large: card(large) };
}

/** The first card to show so that the current one is in view, after the one before if it fits. */
export function startAround(current: number, shown: number): number {
  return shown > 2 ? current - 1 : current;
}
