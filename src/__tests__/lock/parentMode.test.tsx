import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { profileRecord } from '@/services/family/records';

import {
  enterPin,
  hasControl,
  launchApp,
  openPinPad,
  pressAndroidBack,
  setPresence,
  tap,
  touch,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

const MINUTE_MS = 60_000;

const isAtKidHome = () => hasControl('Grown-ups');

async function openAsParent(...path) {
  const phone = await launchApp({ family: 'demo' });
  await unlock();
  await tap(...path);
  return phone;
}

test('the background ends the unlock, and a glance at a notification does not', async () => {
  const phone = await openAsParent('Settings');
  await setPresence(phone, 'inactive');
  await setPresence(phone, 'active');
  expect(isAtKidHome()).toBe(false);
  await setPresence(phone, 'background');
  expect(isAtKidHome()).toBe(true);
});

test('a PIN that passes just after the app was left does not keep parent mode open', async () => {
  const phone = await launchApp({ family: 'demo' });
  await openPinPad();
  phone.disk.beforeRead = (target) =>
    target === 'parent-security' && phone.setPresence('background');
  await enterPin('1234');
  await wait(2 * MINUTE_MS);
  await setPresence(phone, 'active');
  expect(hasControl('Back to Kid mode')).toBe(false);
});

test('five idle minutes end the unlock, and an open question with it', async () => {
  const phone = await openAsParent('Settings', 'Privacy', 'Delete all content');
  await enterPin('1234');
  await wait(5 * MINUTE_MS - 1);
  expect(hasControl('Delete everything')).toBe(true);
  await wait(1);
  expect([isAtKidHome(), hasControl('Delete everything')]).toEqual([true, false]);
  expect(await phone.saved(profileRecord)).not.toBeNull();
});

test.each([
  ['a touch', () => act(() => touch(screen.getByText('Photo'), 'onTouchStart', [], []))],
  ['scrolling', () => fireEvent.scroll(screen.getByText('Photo'))],
  ['typing', () => type('Child’s name', 'Sammy')],
])('%s starts the five minutes again', async (_, beActive) => {
  await openAsParent('Settings', 'Child’s profile');
  await wait(4 * MINUTE_MS);
  await beActive();
  await wait(4 * MINUTE_MS);
  expect(isAtKidHome()).toBe(false);
  await wait(MINUTE_MS);
  expect(isAtKidHome()).toBe(true);
});

describe('taking a photo', () => {
  async function openCamera(outingMs) {
    const phone = await openAsParent('Settings', 'Child’s profile');
    phone.world.outingMs = outingMs;
    await type('Child’s name', 'Sammy');
    await tap('Take photo');
    return phone;
  }

  function expectTheFormAsItWas() {
    expect(screen.getByLabelText('Child’s name')).toHaveDisplayValue('Sammy');
    expect(hasControl('Remove photo')).toBe(true);
  }

  test('does not end the unlock', async () => {
    await openCamera(59_000);
    await wait(59_000);
    expectTheFormAsItWas();
  });

  test('for two minutes locks on Android alone, and loses nothing', async () => {
    await openCamera(2 * MINUTE_MS);
    await wait(2 * MINUTE_MS);
    expect(isAtKidHome()).toBe(Platform.OS === 'android');
    if (isAtKidHome()) await unlock();
    expectTheFormAsItWas();
  });

  test('does not excuse the background on iOS, and loses nothing', async () => {
    const phone = await openCamera(10_000);
    await setPresence(phone, 'background');
    await wait(10_000);
    expect(isAtKidHome()).toBe(Platform.OS === 'ios');
    if (isAtKidHome()) await unlock();
    expectTheFormAsItWas();
  });
});

test.each([
  ['its button', () => tap('Back', 'Back', 'Back to Kid mode')],
  ['the background', (phone) => setPresence(phone, 'background')],
])('after leaving by %s, Back never shows a parent screen', async (_, leave) => {
  await leave(await openAsParent('Settings', 'Privacy'));
  for (let presses = 0; presses < 6; presses++) {
    await pressAndroidBack();
    expect(isAtKidHome()).toBe(true);
  }
  expect(screen.queryByText(/Parent mode|Settings/, { includeHiddenElements: true })).toBeNull();
});

if (Platform.OS === 'android') {
  test('Back steps through the parent screens, and from Parent Home to Kid mode', async () => {
    await openAsParent('Settings');
    await pressAndroidBack();
    expect(hasControl('Back to Kid mode')).toBe(true);
    await pressAndroidBack();
    expect(isAtKidHome()).toBe(true);
  });
}
