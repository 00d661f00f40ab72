import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { profileRecord } from '@/services/family/records';
import { routineRecord } from '@/services/routine/records';
import { boardsRecord } from '@/services/talk/records';

import {
  control,
  enterPin,
  hasControl,
  launchApp,
  openPinPad,
  pressAndroidBack,
  tap,
  type,
  unlock,
} from '../../test/launchApp';

async function choosePin(pin) {
  await tap('Get started');
  await enterPin(pin);
  await enterPin(pin);
}

async function nameChild(name) {
  await type('Child’s name', name);
  await tap('Continue', 'Finish');
}

test('first run gives its warnings, takes a photo and seeds the samples once', async () => {
  const phone = await launchApp();
  expect(screen.getByText(/home helper, not a medical device/)).toBeVisible();
  expect(screen.getByText(/supervise/)).toBeVisible();
  await tap('Get started');
  expect(screen.getByText(/only reinstalling resets it/)).toBeVisible();
  await enterPin('902817');
  await enterPin('902817');
  await tap('Take photo');
  await nameChild('  Sam ');

  await launchApp({ phone });
  expect(screen.getByRole('heading', { name: 'Hello Sam' })).toBeVisible();
  const { photoPath } = await phone.saved(profileRecord);
  expect(phone.disk.files.get(photoPath)).toBe('a photo, squared');
  expect(phone.disk.temporary.size).toBe(0);
  expect(await phone.saved(boardsRecord)).toHaveLength(1);
  expect((await phone.saved(routineRecord)).steps).toHaveLength(4);
  expect(phone.disk.everything()).not.toContain('902817');
});

test('a PIN needs four digits, typed the same twice, and its leading zeros count', async () => {
  await launchApp();
  await tap('Get started', '0', '0', '4');
  expect(control('OK')).toBeDisabled();
  await enterPin('2');
  await enterPin('0043');
  expect(screen.getByRole('alert', { name: /did not match/ })).toBeVisible();
  await enterPin('00042');
  await enterPin('00042');
  await nameChild('Sam');

  await unlock('0042');
  expect(hasControl('Boards')).toBe(false);
  await enterPin('00042');
  expect(hasControl('Boards')).toBe(true);
});

test('a missing or overlong name is refused beside its field', async () => {
  await launchApp();
  await choosePin('2468');
  await tap('Continue');
  expect(screen.getByRole('alert', { name: 'Type your child’s name.' })).toBeVisible();
  await type('Child’s name', 'x'.repeat(41));
  await tap('Continue');
  expect(screen.getByRole('alert', { name: 'Use 40 characters or fewer.' })).toBeVisible();
});

test('going back a step keeps the name, by Android’s own Back too', async () => {
  await launchApp();
  await choosePin('2468');
  await type('Child’s name', 'Sam');
  await tap('Continue');
  await (Platform.OS === 'android' ? pressAndroidBack() : tap('Back'));
  expect(screen.getByLabelText('Child’s name')).toHaveDisplayValue('Sam');
});

test('an interrupted first run resumes behind the PIN', async () => {
  const phone = await launchApp();
  await choosePin('2468');

  await launchApp({ phone });
  expect(screen.queryByLabelText('Child’s name')).toBeNull();
  await enterPin('2468');
  await nameChild('Sam');
  await tap('Talk');
  expect(hasControl('juice')).toBe(true);
});

test('a reinstall starts afresh although the keychain still holds the old PIN', async () => {
  const phone = await launchApp({ family: 'demo' });
  phone.disk.files.clear();
  phone.disk.values.clear();

  await launchApp({ phone });
  await choosePin('2468');
  await nameChild('Sam');
  await openPinPad();
  await enterPin('1234');
  expect(screen.getByRole('alert', { name: /not the PIN/ })).toBeVisible();
});

test('storage that cannot be read is no first run: nothing is written, and the child can talk', async () => {
  const phone = await launchApp({
    family: 'premium',
    before: ({ disk }) => (disk.beforeRead = () => Promise.reject(new Error('I/O error'))),
  });
  await tap('Talk', 'help');
  expect(phone.heard()).toEqual(['help']);
  expect(phone.disk.writes).toEqual([]);
});
