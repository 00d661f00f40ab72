import { screen } from '@testing-library/react-native';

import { boardsRecord } from '@/services/talk/records';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import { FAMILY_PIN } from '../../../dev/families/names';
import { mediaFile, saveTileChanges } from '../../../test/arrange';
import { phoneWith } from '../../../test/fakePhone';
import {
  control,
  enterPin,
  hasControl,
  launchApp,
  setPresence,
  tap,
  unlock,
  wait,
} from '../../../test/launchApp';
import { backUp, contentOf, filesIn, slowDown } from '../../../test/transfers';

const withClip = (phone) =>
  saveTileChanges(phone, 'want', { audioPath: mediaFile(phone, 'our voice') });

async function premiumBackup() {
  const phone = await phoneWith('premium');
  await withClip(phone);
  return backUp(phone);
}

async function openFromSettings(row: string, before = withClip) {
  const phone = await launchApp({ family: 'demo', before });
  phone.world.document = await premiumBackup();
  await unlock();
  await tap('Settings', row);
  return phone;
}

test.each([
  ['Save a backup', 'Choose a folder'],
  ['Restore a backup', 'Restore this backup'],
])('“%s” waits for the typed PIN', async (row, action) => {
  await openFromSettings(row);
  await enterPin('9999');
  expect(hasControl(action)).toBe(false);
  await enterPin(FAMILY_PIN);
  expect(hasControl(action)).toBe(true);
});

describe('saving', () => {
  async function openBackup(before?) {
    const phone = await openFromSettings('Save a backup', before);
    await enterPin(FAMILY_PIN);
    return phone;
  }

  test('the parent is told who can read it, and Settings then shows when it was saved', async () => {
    const phone = await openBackup();
    screen.getByText('Anyone who has the file can read it.');
    screen.getByText(/cloud folder/);
    expect(control('Include check-ins')).not.toBeChecked();
    await tap('Include check-ins', 'Choose a folder', 'Done');
    screen.getByText(/^Last saved/);
    expect(String(Buffer.from(phone.world.savedDocuments[0].bytes))).toContain(
      '"withCheckIns":true',
    );
  });

  test('closing the folder picker, Cancel and a full disk each save no file', async () => {
    const phone = await openBackup();
    phone.world.picksFolder = false;
    await tap('Choose a folder');

    phone.world.picksFolder = true;
    slowDown(phone, 'media');
    await tap('Choose a folder', 'Cancel');
    await wait(5000);
    expect(screen.queryByRole('alert')).toBeNull();

    phone.disk.full = true;
    await tap('Choose a folder');
    await wait(5000);
    expect(screen.getByRole('alert')).toHaveTextContent(/No backup was saved.*full/);
    expect(phone.world.savedDocuments).toEqual([]);
  });

  test('a clip that has gone is reported', async () => {
    await openBackup((phone) => saveTileChanges(phone, 'want', { audioPath: 'media/gone.m4a' }));
    await tap('Choose a folder');
    screen.getByText('Backup saved');
    expect(screen.getByRole('alert')).toHaveTextContent(/lacks 1 photo or clip/);
  });
});

describe('restoring', () => {
  async function openRestore() {
    const phone = await openFromSettings('Restore a backup');
    await enterPin(FAMILY_PIN);
    return phone;
  }

  test('it shows what the backup holds, and replaces nothing without a yes', async () => {
    const phone = await openRestore();
    screen.getByText('5 boards with 100 tiles');
    screen.getByText('No check-ins. Any on this device stay as they are.');
    const before = contentOf(phone);
    await tap('Restore this backup', 'Cancel');
    expect(contentOf(phone)).toEqual(before);
  });

  test('in the demo everything comes back, and the child has the first board', async () => {
    const phone = await openRestore();
    screen.getByText(/read-only/);
    await tap('Restore this backup', 'Replace');
    screen.getByText('The backup is restored.');
    expect(await phone.saved(boardsRecord)).toHaveLength(5);

    await tap('Back', 'Back to Kid mode', 'Talk', 'want');
    expect(phone.heard()).toEqual([expect.stringContaining('our voice')]);
    expect(hasControl('Feelings')).toBe(false);
  });

  test.each([
    ['Cancel', () => tap('Cancel')],
    ['the lock', (phone) => setPresence(phone, 'background')],
  ])('%s part of the way through changes nothing', async (_, leave) => {
    const phone = await openRestore();
    const before = contentOf(phone);
    slowDown(phone, 'inbox');
    await tap('Restore this backup', 'Replace');
    await leave(phone);
    await wait(10_000);
    expect(contentOf(phone)).toEqual(before);
    expect(filesIn(phone, 'inbox')).toEqual([]);
  });

  async function restoreOnNewPhone(store = {}) {
    const phone = await launchApp();
    Object.assign(phone.billing, store);
    phone.world.document = await premiumBackup();
    await tap('Get started');
    await enterPin('8642');
    await enterPin('8642');
    await tap('Restore a backup', 'Restore this backup');
    return phone;
  }

  test.each([
    ['success', true],
    ['unreachable', false],
  ])(
    'a subscriber’s new phone, the store’s answer being %s, has every board at once: %s',
    async (outcome, hasAll) => {
      await restoreOnNewPhone({ account: ACCOUNTS.subscribed, outcome });
      await tap('Talk');
      expect([hasControl('want'), hasControl('Feelings')]).toEqual([true, hasAll]);
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  test('on a new phone it follows the new PIN, and opens Kid Home locked', async () => {
    const phone = await restoreOnNewPhone();
    screen.getByRole('heading', { name: 'Hello Sam' });
    await tap('Talk', 'want', 'Home');
    expect(phone.heard()).toEqual([expect.stringContaining('our voice')]);
    await unlock('8642');
    expect(hasControl('Settings')).toBe(true);
  });
});
