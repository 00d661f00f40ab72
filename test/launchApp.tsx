import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Presence } from '@/services/device/Device';

import App from '../App';
import { FAMILY_PIN, type FamilyName } from '../dev/families/names';
import { createFakePhone, phoneWith, type FakePhone } from './fakePhone';

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

const CONTROLS = /^(button|tab|checkbox|radio|switch|link)$/;

interface Options {
  /** A fresh install, unless given. */
  family?: FamilyName;
  /** A phone that has run the app before. */
  phone?: FakePhone;
  /** Prepares the phone before the app starts. */
  before?(phone: FakePhone): unknown;
  size?: { width: number; height: number };
}

let running: ReturnType<typeof render> | undefined;
afterEach(() => void (running = undefined));

/** Starts the whole app on a fake phone, closing any that is running. Time is Jest's fake time. */
export async function launchApp({
  family,
  phone: given,
  before,
  size = { width: 390, height: 844 },
}: Options = {}) {
  running?.unmount();
  const phone =
    given ?? (family ? await phoneWith(family, Platform.OS) : createFakePhone(Platform.OS));
  await before?.(phone);
  phone.disk.reads.length = phone.disk.writes.length = 0;
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const insets = { top: 24, bottom: 16, left: 0, right: 0 };
  running = render(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, ...size }, insets }}>
      <App device={phone.device} />
    </SafeAreaProvider>,
  );
  await wait();
  return phone;
}

/** Lets time pass, and all that it sets off finish. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

// Testing Library also matches a role's name against any text inside it, which a label overrides.
const named = (name: Name) =>
  screen.queryAllByRole(CONTROLS, { name }).filter(({ props }) => {
    const label = props['aria-label'] ?? props.accessibilityLabel;
    return label === undefined || (typeof name === 'string' ? label === name : name.test(label));
  });

/** The one button, tab, checkbox, radio or switch with this name. */
export function control(name: Name) {
  const found = named(name);
  if (found.length === 1) return found[0];
  const names = screen
    .queryAllByRole(CONTROLS)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  throw new Error(`${found.length} controls are named ${name}, among: ${names.join(' | ')}`);
}

export const hasControl = (name: Name) => named(name).length > 0;

/** Sends a touch event to an element and up through the views around it, as a phone does. */
export function touch(
  element: Element,
  handler: string,
  changedTouches: object[],
  touches: object[],
) {
  for (let view: Element | null = element; view; view = view.parent) {
    if (typeof view.type === 'string')
      view.props[handler]?.({ nativeEvent: { changedTouches, touches } });
  }
}

let fingers = 0;

/** Nothing has a place in Jest, so each finger lands far from the last, as on another control. */
export const newFinger = () => ({ identifier: 0, pageX: 100 * ++fingers, pageY: 0 });

/** Taps each control in turn with one finger. */
export async function tap(...targets: (Name | Element)[]) {
  for (const target of targets) {
    const element =
      typeof target === 'string' || target instanceof RegExp ? control(target) : target;
    if (element.props.onTouchStart) {
      const finger = newFinger();
      act(() => touch(element, 'onTouchStart', [finger], [finger]));
      act(() => touch(element, 'onTouchEnd', [finger], []));
    } else {
      fireEvent.press(element);
    }
    await wait();
  }
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export const enterPin = (pin: string) => tap(...pin, 'OK');

/** Opens the PIN pad from Kid Home as a screen reader does. The browser tests hold the lock. */
export async function openPinPad() {
  fireEvent(control('Grown-ups'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await wait();
}

export async function unlock(pin = FAMILY_PIN) {
  await openPinPad();
  await enterPin(pin);
}

export async function setPresence(phone: FakePhone, presence: Presence) {
  act(() => phone.setPresence(presence));
  await wait();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

/** The labels in the sentence strip. */
export const sentence = () =>
  within(screen.getByLabelText('Sentence'))
    .queryAllByRole('listitem')
    .map(({ props }) => props['aria-label']);
