import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { NO_AIDS, type Point } from '@/services/touch/fingers';
import { pressedLook } from '@/theme';
import type { TouchAids } from '@/types/family';

import { activation } from './activation';
import { HoldFill } from './HoldFill';
import { CurrentSurface, type SurfaceTarget } from './TouchSurface';

const MOUSE = 'mouse';

const CurrentScrollFrame = createContext<RefObject<View | null> | null>(null);

function covers(view: View | null, { x, y }: Point): boolean {
  const box = view?.getBoundingClientRect();
  return !!box && x >= box.left && x < box.right && y >= box.top && y < box.bottom;
}

/** Goes around a list that scrolls, so that a swipe through it chooses nothing. */
export function KidScrollFrame(props: ViewProps): ReactNode {
  const frame = useRef<View>(null);
  return (
    <CurrentScrollFrame value={frame}>
      <View ref={frame} collapsable={false} {...props} />
    </CurrentScrollFrame>
  );
}

interface Props extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-checked' | 'aria-selected' | 'accessibilityHint'
> {
  /** Null makes it inert and unnamed: a gap, whose view outlives a change of board. */
  label: string | null;
  onPress(): void;
  /** What it stands for, where the label may not tell two apart. */
  identity?: unknown;
  aids?: TouchAids;
  disabled?: boolean;
}

/** Any control of Kid mode. It must sit inside a `TouchSurface`, and not inside another one. */
export function KidPress({
  label,
  onPress,
  identity = label,
  aids = NO_AIDS,
  disabled,
  role = 'button',
  style,
  children,
  ...rest
}: Props): ReactNode {
  const surface = useContext(CurrentSurface);
  const frame = useContext(CurrentScrollFrame);
  const view = useRef<View>(null);
  const target = useRef<SurfaceTarget>(null);
  const latest = useRef({ onPress, identity, aids });
  const [pressed, setPressed] = useState(false);
  const live = label !== null && !disabled;

  useLayoutEffect(() => {
    latest.current = { onPress, identity, aids };
  });

  useLayoutEffect(() => {
    if (!surface || !live) return;
    target.current = {
      identity: () => latest.current.identity,
      aids: () => latest.current.aids,
      scrolls: !!frame,
      showPressed: setPressed,
      select: () => target.current && latest.current.onPress(),
      contains: (point) => covers(view.current, point) && (!frame || covers(frame.current, point)),
    };
    const remove = surface.add(target.current);
    return () => {
      target.current = null;
      remove();
    };
  }, [surface, frame, live]);

  if (label === null) return <View ref={view} collapsable={false} style={style} />;

  return (
    <View
      ref={view}
      collapsable={false}
      {...activation(role, () => live && onPress())}
      aria-label={label}
      aria-disabled={disabled}
      onTouchStart={() => target.current && surface?.passThrough(target.current)}
      onPointerDown={({ nativeEvent: { pointerType, pageX, pageY } }) => {
        if (pointerType !== MOUSE || !target.current) return;
        surface?.fingers.down(MOUSE, target.current, { x: pageX, y: pageY });
      }}
      onPointerUp={() => surface?.fingers.up(MOUSE)}
      onPointerLeave={({ nativeEvent }) => {
        if (nativeEvent.pointerType === MOUSE) surface?.fingers.cancel(MOUSE);
      }}
      {...rest}
      style={[styles.control, style, pressed && pressedLook, disabled && styles.disabled]}
    >
      {pressed && aids.holdMs > 0 && <HoldFill ms={aids.holdMs} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The control itself takes the touch, since a picture inside may be replaced under the finger.
  control: { pointerEvents: 'box-only', userSelect: 'none', cursor: 'pointer' },
  disabled: { opacity: 0.35 },
});
