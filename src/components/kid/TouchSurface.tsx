import { useFocusEffect } from '@react-navigation/native';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';

import {
  createFingers,
  type Fingers,
  type Point,
  type TouchTarget,
} from '@/services/touch/fingers';

export interface SurfaceTarget extends TouchTarget {
  contains(point: Point): boolean;
}

export interface Surface {
  fingers: Fingers;
  add(target: SurfaceTarget): () => void;
  /** Lets its targets be found by their place, until the returned function is called. */
  show(): () => void;
  /** A target says that the touch now on its way up to the surface has passed through it. */
  passThrough(target: SurfaceTarget): void;
  handlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'>;
}

export const CurrentSurface = createContext<Surface | null>(null);

const changedIn = ({ nativeEvent }: GestureResponderEvent): (Point & { id: string })[] =>
  Array.from(nativeEvent.changedTouches, (touch) => ({
    id: touch.identifier,
    x: touch.pageX,
    y: touch.pageY,
  }));

const idsDownIn = ({ nativeEvent }: GestureResponderEvent): string[] =>
  Array.from(nativeEvent.touches, (touch) => touch.identifier);

const targetsOnShow = new Set<Set<SurfaceTarget>>();

// Android sends every later finger to the view under the first, even if that view is on an
// earlier screen, so only the finger's place tells what it touched.
const targetAt = (point: Point): SurfaceTarget | undefined =>
  [...targetsOnShow].flatMap((targets) => [...targets]).find((one) => one.contains(point));

const DOUBLE_TAP = { ms: 350, distance: 20 };

let lastLift: (Point & { at: number; by: Fingers }) | undefined;

/** The second half of a double tap, whose first half has opened another screen under it. */
const echoesLastScreen = ({ x, y }: Point, by: Fingers): boolean =>
  !!lastLift &&
  lastLift.by !== by &&
  performance.now() - lastLift.at < DOUBLE_TAP.ms &&
  Math.hypot(x - lastLift.x, y - lastLift.y) < DOUBLE_TAP.distance;

function createSurface(isMenu: boolean): Surface {
  const fingers = createFingers();
  const targets = new Set<SurfaceTarget>();
  let passedThrough: SurfaceTarget | undefined;
  let landedTogether = '';

  return {
    fingers,
    add(target) {
      targets.add(target);
      return () => targets.delete(target);
    },
    show() {
      targetsOnShow.add(targets);
      return () => targetsOnShow.delete(targets);
    },
    passThrough: (target) => void (passedThrough ??= target),
    handlers: {
      onTouchStart(event) {
        const down = idsDownIn(event);
        const touched = passedThrough;
        passedThrough = undefined;
        const landed = changedIn(event);
        // iOS reports fingers that land together once for each view that they land on.
        const ids = landed.length > 1 ? landed.map(({ id }) => id).join() : '';
        if (ids && ids === landedTogether) return;
        landedTogether = ids;
        fingers.keepOnly(down);
        for (const touch of landed) {
          const target = down.length > 1 ? targetAt(touch) : touched;
          if (target && !echoesLastScreen(touch, fingers)) fingers.down(touch.id, target, touch);
        }
      },
      onTouchMove: (event) => changedIn(event).forEach((touch) => fingers.move(touch.id, touch)),
      onTouchEnd(event) {
        landedTogether = '';
        for (const touch of changedIn(event)) {
          fingers.up(touch.id);
          if (isMenu) lastLift = { ...touch, at: performance.now(), by: fingers };
        }
      },
      // iOS may call off one touch, such as a palm, while the others stay.
      onTouchCancel(event) {
        landedTogether = '';
        fingers.keepOnly(idsDownIn(event));
      },
    },
  };
}

export interface TouchSurfaceProps extends ViewProps {
  /** Its taps open screens, where the rest of a double tap would say a word or tick a step. */
  isMenu?: boolean;
}

/**
 * Follows every finger for the `KidPress` controls inside it. `Pressable` will not do for a
 * child: the whole screen shares one responder, so a resting thumb blocks every other tap.
 */
export function TouchSurface({ isMenu = false, ...props }: TouchSurfaceProps): ReactNode {
  const [surface] = useState(() => createSurface(isMenu));
  useFocusEffect(surface.show);
  useEffect(() => () => surface.fingers.keepOnly([]), [surface]);
  return (
    <CurrentSurface value={surface}>
      <View collapsable={false} {...props} {...surface.handlers} />
    </CurrentSurface>
  );
}
