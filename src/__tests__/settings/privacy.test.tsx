import { screen } from '@testing-library/react-native';

import { diagnosticsRecord } from '@/services/diagnostics/log';
import { saveProfile } from '@/services/family/profile';
import { entitlementRecord } from '@/services/family/records';
import { checkInsRecord } from '@/services/tracker/records';

import { mediaFile, saveSettings, saveTileChanges } from '../../../test/arrange';
import {
  enterPin,
  hasControl,
  launchApp,
  sentence,
  setPresence,
  tap,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

const NAME = 'Ottoline';
const LABEL = 'Mr Snuffles';
const NOTE = 'Upset at the gate';
const TRACES = new RegExp([NAME, LABEL, NOTE, 'her face', 'her voice'].join('|'));

async function liveIn(phone) {
  const now = new Date().toISOString();
  await saveSettings(phone, { diagnosticsOptIn: true });
  await saveTileChanges(phone, 'juice', { label: LABEL, audioPath: mediaFile(phone, 'her voice') });
  await phone.save(async (saved) => {
    await saveProfile({ name: NAME, photoPath: mediaFile(phone, 'her face', 'jpg') })(saved);
    await saved.write(diagnosticsRecord, [{ at: now, area: 'clip', kind: 'Error' }]);
    await saved.write(checkInsRecord('2027-03'), [
      {
        ...{ id: 'one', date: '2027-03-01', createdAt: now, updatedAt: now, notes: NOTE },
        ...{ mood: 2, energy: 3, stress: 4, sleepHours: 8, tags: [], challenges: [], helps: [] },
      },
    ]);
  });
  phone.disk.values.set('check-ins.2020-01', `{"version":99,"data":"${NOTE}"}`);
  phone.disk.files.set('set-aside/check-ins.2020-02.x', NOTE);
  phone.disk.files.set('set-aside/draft.x', NOTE);
  phone.disk.files.set('set-aside/profile.x', NAME);
}

async function askToDelete(action) {
  await unlock();
  await tap('Settings', 'Privacy', action);
  await enterPin('1234');
}

test.each(['demo', 'premium'])('a %s family can delete its tracker data alone', async (family) => {
  const phone = await launchApp({ family, before: liveIn });
  await askToDelete('Delete all tracker data');
  await tap('Delete them');
  expect(screen.getByRole('alert')).toHaveTextContent('The tracker data is deleted.');
  expect(phone.disk.everything()).not.toMatch(new RegExp(`${NOTE}|check-ins`));
  expect(phone.disk.everything()).toContain(LABEL);
  expect(phone.disk.everything()).toContain('her face');
});

test.each(['Delete all tracker data', 'Delete all content'])(
  '%s can be called off',
  async (action) => {
    const phone = await launchApp({ family: 'demo', before: liveIn });
    await askToDelete(action);
    const before = phone.disk.everything();
    await tap('Cancel');
    expect(hasControl('Diagnostics')).toBe(true);
    expect(phone.disk.everything()).toBe(before);
  },
);

test('Delete all content leaves no trace, and keeps the PIN and the subscription', async () => {
  const phone = await launchApp({ family: 'premium', before: liveIn });
  phone.disk.files.set('inbox/new.jpg', 'her face');
  phone.disk.temporary.set('file:///cache/picked', 'her face');
  await tap('Talk', LABEL, 'Food', 'Home');
  await askToDelete('Delete all content');
  await tap('Delete everything');

  expect(phone.disk.everything()).not.toMatch(TRACES);
  expect([...phone.disk.values.keys()].sort()).toEqual(['entitlement', 'settings']);
  expect([...phone.disk.files.keys()].sort()).toEqual([
    'records/entitlement',
    'records/settings',
    'set-up',
  ]);
  expect((await phone.saved(entitlementRecord)).isPremium).toBe(true);

  expect(screen.getByLabelText('Child’s name')).toHaveDisplayValue('');
  await type('Child’s name', 'Sam');
  await tap('Continue', 'Finish', 'Talk');
  expect(sentence()).toEqual([]);
  expect([hasControl('juice'), hasControl('Food')]).toEqual([true, false]);
  await tap('Home');
  await unlock();
  expect(screen.getByText('Premium')).toBeVisible();
});

test('a deletion that the lock interrupts is finished, and set-up waits behind the PIN', async () => {
  const phone = await launchApp({ family: 'demo', before: liveIn });
  await askToDelete('Delete all content');
  phone.disk.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 100));
  await tap('Delete everything');
  expect(screen.getByRole('progressbar', { name: 'Deleting' })).toBeVisible();
  await setPresence(phone, 'background');
  await wait(10_000);
  expect(phone.disk.everything()).not.toMatch(TRACES);
  expect(screen.getByText('Enter your PIN')).toBeVisible();
});

test('a deletion that the app’s end interrupts is finished at the next launch', async () => {
  const phone = await launchApp({ family: 'demo', before: liveIn });
  await askToDelete('Delete all content');
  phone.disk.beforeWrite = (target) => target === 'routine' && new Promise(() => {});
  await tap('Delete everything');
  phone.disk.beforeWrite = () => {};
  await launchApp({ phone });
  expect(phone.disk.everything()).not.toMatch(TRACES);
});

test('on a full disk, deleting all content makes its own room', async () => {
  const { disk } = await launchApp({ family: 'demo', before: liveIn });
  await askToDelete('Delete all content');
  disk.beforeWrite = () => (disk.full = disk.everything().includes('her face'));
  await tap('Delete everything');
  expect(disk.everything()).not.toMatch(TRACES);
});

test('a deletion that fails says so', async () => {
  const phone = await launchApp({ family: 'demo', before: liveIn });
  await askToDelete('Delete all tracker data');
  phone.disk.beforeWrite = () => Promise.reject(new Error('EIO'));
  await tap('Delete them');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not everything could be deleted/);
});

test('diagnostics keep a log only while they are on', async () => {
  const phone = await launchApp({ family: 'demo' });
  phone.billing.getStatus = () => Promise.reject(new TypeError(`Failed for ${NAME}`));
  await unlock();
  await tap('Settings', 'Privacy', 'Diagnostics', 'Error log');
  expect(screen.getByText('No errors')).toBeVisible();

  await launchApp({ phone });
  await unlock();
  await tap('Settings', 'Privacy', 'Error log');
  expect(screen.getByText('A request to the store failed')).toBeVisible();
  expect(screen.getByText('1 Mar 2027, 08:00 · TypeError')).toBeVisible();
  expect(phone.disk.everything()).not.toContain(NAME);

  await tap('Back', 'Diagnostics');
  expect(phone.disk.everything()).not.toContain('TypeError');
});
