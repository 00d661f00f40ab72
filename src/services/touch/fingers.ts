import type { TouchAids } from '@/types/family';

/** How far a finger may drift inside a scrolling list before it is taken to be scrolling. */
const SCROLL_SLOP = 24;
/** A finger that stays down this long while another taps is holding the device, not choosing. */
const RESTING_MS = 700;

export const NO_AIDS: TouchAids = { holdMs: 0, ignoreRepeatsMs: 0, selectOnTouch: false };

export interface Point {
  x: number;
  y: number;
}

export interface TouchTarget {
  /** Stands for what the control shows. A finger's choice is void if that changes under it. */
  identity(): unknown;
  aids(): TouchAids;
  scrolls: boolean;
  showPressed(pressed: boolean): void;
  select(): void;
}

export interface Fingers {
  down(id: number | string, target: TouchTarget, at: Point): void;
  move(id: number | string, at: Point): void;
  up(id: number | string): void;
  cancel(id: number | string): void;
  /** Forgets every finger but these, without choosing anything. */
  keepOnly(ids: (number | string)[]): void;
}

interface Finger {
  target: TouchTarget;
  identity: unknown;
  from: Point;
  downAt: number;
  /** Its tap has been given or called off, so lifting it does nothing. */
  spent: boolean;
  /** Another finger came down later and chose something while this one stayed. */
  overtaken: boolean;
  hold?: ReturnType<typeof setTimeout>;
}

/**
 * Turns a young child's touches into choices. Each finger is followed by itself, and chooses the
 * control that it landed on, however long it stays and wherever it slides.
 */
export function createFingers(): Fingers {
  const fingers = new Map<number | string, Finger>();
  let lastChoice: { identity: unknown; at: number } | undefined;

  function spend(finger: Finger): void {
    finger.spent = true;
    clearTimeout(finger.hold);
  }

  function choose(finger: Finger): void {
    const { target, identity } = finger;
    const at = Date.now();
    // The wait runs from the last word and not the last tap, or steady tapping would never speak.
    const isRepeat =
      !!lastChoice &&
      lastChoice.identity === identity &&
      Math.abs(at - lastChoice.at) < target.aids().ignoreRepeatsMs;
    if (!isRepeat && target.identity() === identity) {
      lastChoice = { identity, at };
      target.select();
    }

    let cameEarlier = true;
    for (const other of fingers.values()) {
      if (other === finger) cameEarlier = false;
      if (cameEarlier) other.overtaken = true;
      // Two fingers on one tile are one tap.
      if (other.target === target) spend(other);
    }
  }

  function joinsAnother(finger: Finger): boolean {
    return [...fingers.values()].some(
      (other) =>
        other !== finger &&
        other.target === finger.target &&
        finger.downAt - other.downAt <= RESTING_MS,
    );
  }

  function forget(id: number | string): void {
    const finger = fingers.get(id);
    if (!finger) return;
    spend(finger);
    fingers.delete(id);
    const stillHeld = [...fingers.values()].some(({ target }) => target === finger.target);
    if (!stillHeld) finger.target.showPressed(false);
  }

  return {
    down(id, target, from) {
      forget(id);
      const finger: Finger = {
        target,
        identity: target.identity(),
        from,
        downAt: Date.now(),
        spent: false,
        overtaken: false,
      };
      fingers.set(id, finger);
      const { holdMs, selectOnTouch } = target.aids();
      if (holdMs > 0) finger.hold = setTimeout(() => choose(finger), holdMs);
      else if (selectOnTouch && joinsAnother(finger)) spend(finger);
      else if (selectOnTouch) choose(finger);
      target.showPressed(true);
    },
    move(id, { x, y }) {
      const finger = fingers.get(id);
      if (!finger?.target.scrolls) return;
      if (Math.hypot(x - finger.from.x, y - finger.from.y) > SCROLL_SLOP) forget(id);
    },
    up(id) {
      const finger = fingers.get(id);
      if (!finger) return;
      const wasResting = finger.overtaken && Date.now() - finger.downAt > RESTING_MS;
      if (!finger.spent && !wasResting && finger.hold === undefined) choose(finger);
      forget(id);
    },
    cancel: forget,
    keepOnly(ids) {
      for (const id of [...fingers.keys()]) if (!ids.includes(id)) forget(id);
    },
  };
}
