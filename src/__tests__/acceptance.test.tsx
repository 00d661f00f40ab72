import { screen } from '@testing-library/react-native';

import { entitlementRecord } from '@/services/family/records';

import { ACCOUNTS } from '../../dev/FakeBillingService';
import { stepsInView } from '../../test/arrangeRoutine';
import { hearInTalk, openMyWords, savedTile } from '../../test/boardEditor';
import {
  control,
  enterPin,
  hasControl,
  launchApp,
  openPinPad,
  sentence,
  tap,
  type,
  unlock,
  wait,
} from '../../test/launchApp';

const SAMPLE_TILES = 'I,want,more,juice,yes,go,help,toilet,no,stop,all done,hurt'.split(',');
const SAMPLE_STEPS = ['Wake up', 'Get dressed', 'Breakfast', 'Brush teeth'];

async function setUpForSam() {
  await tap('Get started');
  await enterPin('1234');
  await enterPin('1234');
  await type('Child’s name', 'Sam');
  await tap('Continue', 'Finish');
}

async function openRoutineEditor() {
  const phone = await launchApp({ family: 'demo' });
  await unlock();
  await tap('Routine');
  return phone;
}

test('1. First run', async () => {
  await launchApp();
  await setUpForSam();
  expect(screen.getByText('Sam')).toBeVisible();
  await tap('Talk');
  const buttons = screen.getAllByRole('button').map(({ props }) => props['aria-label']);
  expect(buttons.slice(buttons.indexOf('Clear') + 1)).toEqual(SAMPLE_TILES);
});

test('2. Sentence building', async () => {
  const phone = await launchApp({ family: 'demo' });
  await tap('Talk');
  for (const name of ['I', 'want', 'juice', 'Speak all']) {
    await tap(name);
    await wait(1000);
  }
  expect(sentence()).toEqual(['I', 'want', 'juice']);
  expect(phone.heard()).toEqual(['i', 'want', 'juice', 'I want juice']);
});

test('3. Recorded voice', async () => {
  const phone = await openMyWords();
  await tap('juice', 'Record');
  await wait(2000);
  await tap('Stop', 'Save');
  expect(await hearInTalk(phone, 'juice')).toEqual(['clip:a recording']);
});

test('4. Demo limit', async () => {
  await openRoutineEditor();
  await tap('Add step');
  await type('Label', 'Shoes');
  await tap('Save', 'Add step');
  expect(screen.getByRole('heading', { name: 'Subscription' })).toBeVisible();
});

test('5. No purchases in Kid mode', async () => {
  const phone = await launchApp({ family: 'demo' });
  const buying = /subscri|premium|buy|purchase|upgrade|unlock|price|pay|[£$€]/i;
  for (const name of ['Talk', 'Home', 'Routine', 'Home', 'Calm Down', 'Timer', '2 minutes']) {
    await tap(name);
    expect([...screen.queryAllByText(buying), ...screen.queryAllByLabelText(buying)]).toEqual([]);
  }
  expect(phone.billing.calls).toEqual([]);
});

test('6. PIN lockout', async () => {
  await launchApp({ family: 'demo' });
  await openPinPad();
  for (let tries = 0; tries < 5; tries++) await enterPin('9999');
  for (let seconds = 0; seconds < 59; seconds++) await wait(1000);
  expect(control('1')).toBeDisabled();
  await wait(1000);
  await enterPin('1234');
  expect(hasControl('Back to Kid mode')).toBe(true);
});

test('7. Biometric fallback', async () => {
  const { world } = await launchApp({ family: 'demo' });
  await unlock();
  await tap('Settings', 'Biometric unlock', 'Back', 'Back to Kid mode');
  Object.assign(world, { passesBiometrics: false, biometricPrompts: 0 });
  await openPinPad();
  expect(world.biometricPrompts).toBe(1);
  await enterPin('1234');
  expect(hasControl('Back to Kid mode')).toBe(true);
});

test('8. Routine day and reset', async () => {
  const phone = await openRoutineEditor();
  await tap('Wake up', 'Weekdays', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Save');
  await tap('Back', 'Back to Kid mode', 'Routine', 'Wake up');
  expect(control('Wake up')).toBeChecked();

  async function openRoutineOn(dayOfMarch) {
    jest.setSystemTime(new Date(2027, 2, dayOfMarch, 8));
    await launchApp({ phone });
    await tap('Routine');
  }
  await openRoutineOn(2);
  expect(stepsInView()).toEqual(SAMPLE_STEPS.slice(1));
  await openRoutineOn(8);
  expect(control('Wake up')).not.toBeChecked();
});

test('9. Tracker', async () => {
  await launchApp({
    family: 'demo',
    before: ({ billing }) => (billing.account = ACCOUNTS.subscribed),
  });
  await unlock();
  await tap('Tracker', 'Add check-in', 'Mood 4, good', '8 hours', 'And a half', 'school', 'Save');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(hasControl(/^Today.* Mood 4 .* Sleep 8.5 hours.* school/)).toBe(true);
  expect(screen.getByLabelText('Mood: average 4 out of 5 over 1 day')).toBeVisible();
  expect(screen.getByLabelText('Sleep: average 8.5 hours over 1 day')).toBeVisible();
});

test('10. Restore', async () => {
  const phone = await launchApp({
    before: ({ billing }) => (billing.account = ACCOUNTS.restorable),
  });
  await setUpForSam();
  await unlock();
  await tap('Boards', 'Add board', 'Restore');
  expect((await phone.saved(entitlementRecord)).isPremium).toBe(true);

  await launchApp({ phone });
  await unlock();
  await tap('Boards', 'Add board');
  expect(screen.getByRole('heading', { name: 'New board' })).toBeVisible();
});

test('11. Camera permission denied', async () => {
  const phone = await openMyWords({ before: ({ world }) => (world.allowsCamera = false) });
  await tap('Add tile', 'Take photo');
  expect(screen.getByRole('alert', { name: /not allowed to use the camera/ })).toBeVisible();
  expect(hasControl('Open Settings')).toBe(true);
  await type('Label', 'Zuzu');
  await tap('Save');
  expect(await savedTile(phone, 'Zuzu')).toMatchObject({ imagePath: null, audioPath: null });
});

test('12. Empty routine', async () => {
  await openRoutineEditor();
  for (const step of SAMPLE_STEPS) await tap(step, 'Delete step', 'Delete');
  await tap('Back', 'Back to Kid mode', 'Routine');
  expect(screen.getByLabelText('A rabbit waiting')).toBeVisible();
  expect(screen.getByText('No steps yet — ask a grown-up to add some.')).toBeVisible();
});
