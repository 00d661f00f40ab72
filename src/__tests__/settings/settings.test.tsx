import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { lastBackupRecord } from '@/services/backup/records';
import { profileRecord, settingsRecord } from '@/services/family/records';

import { control, hasControl, launchApp, tap, type, unlock, wait } from '../../../test/launchApp';

async function openSettings(before) {
  const phone = await launchApp({ family: 'demo', before });
  await unlock();
  await tap('Settings');
  return phone;
}

test('font, size and contrast change at once, reach Kid mode and outlast a restart', async () => {
  const phone = await openSettings();
  await tap('Display', 'Andika', 'High contrast', ...Array(6).fill('Text size: more'));
  expect(control('Text size: more')).toBeDisabled();
  expect(screen.getByText('Text size')).toHaveStyle({
    fontFamily: 'andika-bold',
    fontSize: 26,
    color: '#000000',
  });
  expect(screen.getByText('juice')).toHaveStyle({ fontFamily: 'andika-bold' });

  await launchApp({ phone });
  expect(screen.getByText('Sam')).toHaveStyle({ fontFamily: 'andika-bold', color: '#000000' });
  expect((await phone.saved(settingsRecord)).fontScale).toBe(1.6);
});

test('quick taps on a stepper all count, however slow the disk', async () => {
  const phone = await openSettings();
  await tap('Display');
  phone.disk.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 100));
  await tap('Text size: more', 'Text size: more', 'Text size: more');
  await wait(700);
  await tap('Text size: more');
  expect(screen.getByText('140%')).toBeVisible();
  await wait(10_000);
  expect((await phone.saved(settingsRecord)).fontScale).toBe(1.4);
});

test('a setting that is not saved says so and goes back', async () => {
  const phone = await openSettings();
  phone.disk.full = true;
  await tap('Display', 'High contrast');
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
  expect(control('High contrast')).not.toBeChecked();
});

test('the profile takes a new name and photo, and a removed photo leaves no file', async () => {
  const phone = await openSettings();
  await tap('Child’s profile');
  await type('Child’s name', ' ');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Type your child’s name.');
  await type('Child’s name', ' Zoë ');
  await tap('Take photo', 'Save', 'Back', 'Back to Kid mode');
  expect(screen.getByRole('heading', { name: 'Hello Zoë' })).toBeVisible();
  expect(phone.disk.files.has((await phone.saved(profileRecord)).photoPath)).toBe(true);

  await unlock();
  await tap('Settings', 'Child’s profile', 'Remove photo', 'Save');
  expect(phone.disk.everything()).not.toContain('a photo');
});

test('the backup row says when the last one was saved', async () => {
  await openSettings();
  expect(screen.getByText('None saved yet')).toBeVisible();
  await openSettings(({ save }) =>
    save((saved) => saved.write(lastBackupRecord, new Date(2027, 1, 14, 23).toISOString())),
  );
  expect(screen.getByText('Last saved 14 February 2027')).toBeVisible();
});

test('the guide tells how to keep a child in the app on this kind of phone', async () => {
  await openSettings();
  await tap('Guide');
  expect(screen.getByText(/hold the small lock/)).toBeVisible();
  expect(!!screen.queryByText(/Guided Access/)).toBe(Platform.OS === 'ios');
  expect(!!screen.queryByText(/app pinning/)).toBe(Platform.OS === 'android');
});

test('the policy, the terms and the credits open with no connection', async () => {
  const phone = await openSettings();
  await tap('Privacy policy');
  expect(screen.getByText(/cloud service, the service will upload it/)).toBeVisible();
  await tap('Back', 'Terms of use');
  expect(screen.getByText(/not a medical device/)).toBeVisible();
  await tap('Back', 'About');
  for (const credit of [/OpenMoji.*cropped.*CC BY-SA 4.0/, /Open Font/, /Project Core.*CC BY 4/]) {
    expect(screen.getByText(credit)).toBeVisible();
  }
  expect(phone.world.opened).toEqual([]);
});

describe('a published policy', () => {
  const publish = ({ device }) => (device.system.legalUrls = { privacy: 'https://example.test/p' });

  test('opens in place of the bundled one, and ends the unlock', async () => {
    const phone = await openSettings(publish);
    await tap('Privacy policy');
    expect(phone.world.opened).toEqual(['https://example.test/p']);
    expect(hasControl('Grown-ups')).toBe(true);
  });

  test('gives way to the bundled one where no browser will open it', async () => {
    const phone = await openSettings(publish);
    phone.device.system.openUrl = () => Promise.reject(new Error('No browser'));
    await tap('Privacy policy');
    expect(screen.getByRole('heading', { name: 'In short' })).toBeVisible();
  });
});
