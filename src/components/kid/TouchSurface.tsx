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

function createSurface(): Surface {
  const fingers = createFingers();
  const targets = new Set<SurfaceTarget>();
  let passedThrough: SurfaceTarget | undefined;

  return {
    fingers,
    add(target) {
      targets.add(target);
      return () => targets.delete(target);
    },
    passThrough: (target) => void (passedThrough ??= target),
    handlers: {
      onTouchStart(event) {
        const down = idsDownIn(event);
        const touched = passedThrough;
        passedThrough = undefined;
        fingers.keepOnly(down);
        for (const touch of changedIn(event)) {
          // Android sends every later finger to the view under the first, so only its place tells.
          const target =
            down.length > 1 ? [...targets].find((one) => one.contains(touch)) : touched;
          if (target) fingers.down(touch.id, target, touch);
        }
      },
      onTouchMove: (event) => changedIn(event).forEach((touch) => fingers.move(touch.id, touch)),
      onTouchEnd: (event) => changedIn(event).forEach((touch) => fingers.up(touch.id)),
      onTouchCancel: () => fingers.keepOnly([]),
    },
  };
}

/**
 * Follows every finger for the `KidPress` controls inside it. `Pressable` will not do for a
 * child: the whole screen shares one responder, so a resting thumb blocks every other tap.
 */
export function TouchSurface(props: ViewProps): ReactNode {
  const [surface] = useState(createSurface);
  useEffect(() => () => surface.fingers.keepOnly([]), [surface]);
  return (
    <CurrentSurface value={surface}>
      <View collapsable={false} {...props} {...surface.handlers} />
    </CurrentSurface>
  );
}
