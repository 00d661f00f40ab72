import { act } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { saveSettings } from '../../../test/arrange';
import {
  control,
  enterPin,
  launchApp,
  openPinPad,
  sentence,
  tap,
  touch,
  wait,
} from '../../../test/launchApp';

/** The left edge of a few controls, each 100 square. Talk's "want" lies over Home's "Routine". */
const PLACES = new Map([
  ['Talk', 100],
  ['I', 100],
  ['Routine', 200],
  ['want', 200],
]);

const fingerOn = (name: string, identifier: number) => ({
  identifier,
  pageX: (PLACES.get(name) ?? 0) + 50,
  pageY: 50,
});

beforeAll(() => {
  View.prototype.getBoundingClientRect = function () {
    const left = PLACES.get(this.props['aria-label']) ?? -100;
    return { left, right: left + 100, top: 0, bottom: 100 };
  };
});

test('two fingers that land together, which iOS reports twice, say each word once', async () => {
  await launchApp({
    family: 'demo',
    before: (phone) => saveSettings(phone, { selectOnTouch: true }),
  });
  await tap('Talk');
  const both = [fingerOn('I', 0), fingerOn('want', 1)];
  for (const handler of ['onTouchStart', 'onTouchEnd', 'onTouchStart', 'onTouchEnd']) {
    for (const name of ['I', 'want']) {
      act(() => touch(control(name), handler, both, handler === 'onTouchStart' ? both : []));
    }
  }
  expect(sentence()).toEqual(['I', 'want', 'I', 'want']);
});

test('a palm that iOS calls off does not take the finger’s tap with it', async () => {
  await launchApp({ family: 'demo' });
  await tap('Talk');
  const [palm, finger] = [fingerOn('I', 0), fingerOn('want', 1)];
  act(() => touch(control('I'), 'onTouchStart', [palm], [palm]));
  act(() => touch(control('want'), 'onTouchStart', [finger], [palm, finger]));
  act(() => touch(control('I'), 'onTouchCancel', [palm], [finger]));
  act(() => touch(control('want'), 'onTouchEnd', [finger], []));
  expect(sentence()).toEqual(['want']);
});

test('with a thumb resting since Kid Home, where Android sends every tap, tiles speak', async () => {
  await launchApp({ family: 'demo' });
  const underThumb = control('Talk').parent.parent;
  const thumb = fingerOn('the margin', 0);
  act(() => touch(underThumb, 'onTouchStart', [thumb], [thumb]));
  for (const name of ['Talk', 'want']) {
    const finger = fingerOn(name, 1);
    act(() => touch(underThumb, 'onTouchStart', [finger], [thumb, finger]));
    act(() => touch(underThumb, 'onTouchEnd', [finger], [thumb]));
    await wait();
  }
  expect(sentence()).toEqual(['want']);
});

test('a screen reader hears of each wrong PIN, and of the lockout once', async () => {
  await launchApp({ family: 'demo' });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await openPinPad();
  expect(announce).not.toHaveBeenCalled();
  await enterPin('9876');
  expect(announce.mock.calls).toEqual([[expect.stringContaining('PIN')]]);

  for (let tries = 2; tries <= 5; tries++) {
    await wait(3000);
    await enterPin('9876');
  }
  for (let seconds = 0; seconds < 5; seconds++) await wait(1000);
  expect(announce).toHaveBeenCalledTimes(5);
});
