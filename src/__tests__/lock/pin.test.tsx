import { screen } from '@testing-library/react-native';

import { readSecurity, setBiometricUnlock } from '@/services/lock/pin';

import {
  control,
  enterPin,
  hasControl,
  launchApp,
  openPinPad,
  tap,
  unlock,
  wait,
} from '../../../test/launchApp';

const HOUR_MS = 3_600_000;

const isUnlocked = () => hasControl('Back to Kid mode');
const expectProblem = (text) => expect(screen.getByRole('alert')).toHaveTextContent(text);

async function openPad(options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await openPinPad();
  return phone;
}

async function guess(times) {
  for (let tries = 0; tries < times; tries++) await enterPin('9999');
}

describe('the lockout', () => {
  test('follows five wrong PINs, counts down from 60 s, and outlasts restarts', async () => {
    const phone = await openPad();
    await guess(3);
    await openPad({ phone });
    await guess(1);
    expectProblem('That is not the PIN. 1 try left.');
    await guess(1);
    expectProblem(/in 60 s/);
    await wait(20_000);
    expectProblem(/in 40 s/);

    await openPad({ phone });
    await wait(39_000);
    expectProblem(/in 1 s/);
    expect(control('1')).toBeDisabled();
    await wait(1000);
    await enterPin('1234');
    expect(isUnlocked()).toBe(true);
  });

  test.each([
    ['back', -HOUR_MS],
    ['forward', HOUR_MS],
  ])('lasts no longer than 60 s with the clock put %s', async (_, shift) => {
    const phone = await openPad();
    await guess(5);
    jest.setSystemTime(Date.now() + shift);
    await openPad({ phone });
    await wait(30_000);
    await openPad({ phone });
    await wait(30_000);
    await enterPin('1234');
    expect(isUnlocked()).toBe(true);
  });

  test('is not stretched by a clock that is put back while it counts down', async () => {
    await openPad();
    await guess(5);
    jest.setSystemTime(Date.now() - HOUR_MS);
    await wait(1000);
    expectProblem(/in 60 s/);
    await wait(60_000);
    expect(control('1')).toBeEnabled();
  });

  test('starts its count again after the right PIN', async () => {
    await openPad();
    await guess(2);
    await enterPin('1234');
    await tap('Back to Kid mode');
    await unlock('9999');
    expectProblem(/4 tries left/);
  });

  test('holds on a full disk, and then lets the parent in', async () => {
    await openPad({ before: ({ disk }) => (disk.full = true) });
    await guess(5);
    expectProblem(/in 60 s/);
    await wait(60_000);
    await enterPin('1234');
    expect(isUnlocked()).toBe(true);
  });
});

describe('biometrics', () => {
  const openWithBiometrics = (world) =>
    openPad({
      before(phone) {
        Object.assign(phone.world, world);
        return setBiometricUnlock(phone.device, true);
      },
    });

  test('are off until the parent, warned, turns them on', async () => {
    const phone = await launchApp({ family: 'demo' });
    await unlock();
    expect(phone.world.biometricPrompts).toBe(0);
    await tap('Settings');
    expect(screen.getByText(/Any face or finger .* your child’s too/)).toBeVisible();
    await tap('Biometric unlock');
    expect(control('Biometric unlock')).toBeChecked();

    await openPad({ phone });
    await tap('Settings', 'Biometric unlock');
    await openPad({ phone });
    expect(isUnlocked()).toBe(false);
  });

  test('stay off if the first scan fails', async () => {
    await launchApp({ family: 'demo', before: ({ world }) => (world.passesBiometrics = false) });
    await unlock();
    await tap('Settings', 'Biometric unlock');
    expect(control('Biometric unlock')).not.toBeChecked();
    expectProblem(/still off/);
  });

  test('cannot be turned on where none are enrolled', async () => {
    await launchApp({ family: 'demo', before: ({ world }) => (world.enrolled = 'passcode') });
    await unlock();
    await tap('Settings');
    expect(control('Biometric unlock')).toBeDisabled();
  });

  test('fall back to the PIN when cancelled, and do not ask again unbidden', async () => {
    const phone = await openWithBiometrics({ passesBiometrics: false });
    await guess(1);
    expect(phone.world.biometricPrompts).toBe(1);
    await enterPin('1234');
    expect(isUnlocked()).toBe(true);
  });

  test('can be tried again', async () => {
    const phone = await openWithBiometrics({ passesBiometrics: false });
    phone.world.passesBiometrics = true;
    await tap('Face or finger');
    expect(isUnlocked()).toBe(true);
  });

  test('fall back to the PIN once the device has none', async () => {
    const phone = await openWithBiometrics({ enrolled: 'none' });
    expect(phone.world.biometricPrompts).toBe(0);
    expect([hasControl('OK'), hasControl('Face or finger')]).toEqual([true, false]);
  });

  test('do not cut a lockout short', async () => {
    const phone = await openWithBiometrics({ passesBiometrics: false });
    await guess(5);
    phone.world.passesBiometrics = true;
    await openPad({ phone });
    expect(isUnlocked()).toBe(false);
  });

  test.each(['Change PIN', 'Delete all tracker data', 'Delete all content'])(
    'do not stand in for the typed PIN at %s',
    async (action) => {
      const phone = await openWithBiometrics({});
      await tap('Settings', ...(action === 'Change PIN' ? [] : ['Privacy']), action);
      await guess(1);
      expect(screen.getByText('Enter your PIN')).toBeVisible();
      expect(phone.world.biometricPrompts).toBe(1);
    },
  );

  test('stay on when the PIN is changed', async () => {
    const phone = await openWithBiometrics({});
    await tap('Settings', 'Change PIN');
    for (const pin of ['1234', '5678', '5678']) await enterPin(pin);
    expect((await readSecurity(phone.device)).biometricEnabled).toBe(true);
  });
});

test('a changed PIN replaces the old one, keeps its leading zeros and is never stored', async () => {
  const phone = await launchApp({ family: 'demo' });
  await unlock();
  await tap('Settings', 'Change PIN');
  for (const pin of ['1234', '001234', '001234']) await enterPin(pin);
  expectProblem('Your PIN is changed.');
  expect(phone.disk.everything()).not.toMatch(/\b001234\b/);

  await openPad({ phone });
  await enterPin('1234');
  expect(isUnlocked()).toBe(false);
  await enterPin('001234');
  expect(isUnlocked()).toBe(true);
});

test('a lost secret leaves Talk working, and a new PIN needs the device’s own unlock', async () => {
  const phone = await launchApp({ family: 'demo', before: ({ disk }) => disk.secrets.clear() });
  await tap('Talk', 'juice', 'Home');
  expect(phone.heard()).toEqual(['juice']);
  await openPinPad();
  phone.world.passesBiometrics = false;
  await tap('Choose a new PIN');
  expect(hasControl('OK')).toBe(false);
  phone.world.passesBiometrics = true;
  await tap('Choose a new PIN');
  for (const pin of ['2468', '2468']) await enterPin(pin);
  expect(isUnlocked()).toBe(true);
});

test('a secret that cannot be read means "try again", and never a new PIN', async () => {
  const phone = await openPad({
    before({ disk }) {
      disk.beforeRead = (target) => target === 'parent-security' && Promise.reject(new Error());
    },
  });
  await enterPin('1234');
  expectProblem(/could not be checked/);
  expect(hasControl('Choose a new PIN')).toBe(false);
  phone.disk.beforeRead = () => {};
  await enterPin('1234');
  expect(isUnlocked()).toBe(true);
});
