import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { newFinger, openPinPad, touch, wait } from '../launchApp';

type Element = typeof screen.root;

const CONTROLS = new Set(['button', 'tab', 'checkbox', 'radio', 'switch', 'link']);

export const nameOf = ({ props }: Element) => props['aria-label'] ?? props.accessibilityLabel;

/** The screens and controls on show. One walk, since queries by role are too slow for thousands. */
export function glance() {
  const routes = new Set<string>();
  const controls: Element[] = [];
  function visit(element: Element | string) {
    if (typeof element === 'string') return;
    const { props, type } = element;
    if (props.route?.name) routes.add(props.route.name);
    if (props['aria-hidden'] || props.accessibilityElementsHidden) return;
    const isControl =
      typeof type === 'string' && CONTROLS.has(props.role ?? props.accessibilityRole);
    if (isControl) controls.push(element);
    else element.children.forEach(visit);
  }
  visit(screen.root);
  return { routes: [...routes], controls };
}

/** Fingers that land and lift one by one. A control's place is wherever a finger is put on it. */
export function createHand() {
  let down: { element: Element; point: object }[] = [];
  let aimedAt: string;
  let identifier = 0;
  const points = () => down.map(({ point }) => point);

  View.prototype.getBoundingClientRect = function () {
    return { left: 0, right: nameOf(this) === aimedAt ? Infinity : 0, top: 0, bottom: Infinity };
  };

  function send({ element, point }: (typeof down)[number], handler: string) {
    try {
      void element.props;
    } catch {
      // The control has gone from under the finger, and a phone then reports nothing more.
      return;
    }
    act(() => touch(element, handler, [point], points()));
  }

  function lift(finger: (typeof down)[number], handler = 'onTouchEnd') {
    down = down.filter((other) => other !== finger);
    send(finger, handler);
  }

  function land(element: Element) {
    const finger = { element, point: { ...newFinger(), identifier: identifier++ } };
    aimedAt = nameOf(element);
    down.push(finger);
    send(finger, 'onTouchStart');
    return finger;
  }

  return {
    rest(element: Element) {
      const [oldest, other] = down;
      land(element);
      if (other) lift(oldest);
    },
    async press(element: Element, ms = 0) {
      if (nameOf(element) === 'Grown-ups' && ms >= 2000) return openPinPad();
      if (!element.props.onTouchStart) return void fireEvent.press(element);
      const finger = land(element);
      if (ms) await wait(ms);
      lift(finger);
    },
    liftAll: (handler?: 'onTouchCancel') => down.forEach((finger) => lift(finger, handler)),
  };
}
