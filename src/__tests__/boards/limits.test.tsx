import { screen } from '@testing-library/react-native';

import { addTiles } from '@/services/boards/edits';
import { boardsRecord } from '@/services/talk/records';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import { savedTiles, saveTileChanges } from '../../../test/arrange';
import { numberedBoard } from '../../../test/bigBoards';
import { openBoards, openMyWords, savedSlots, savedTile } from '../../../test/boardEditor';
import type { FakePhone } from '../../../test/fakePhone';
import { control, hasControl, setPresence, tap, type, unlock } from '../../../test/launchApp';

async function growTo(phone: FakePhone, count: number) {
  const [board] = await phone.saved(boardsRecord);
  await phone.save(addTiles(board.id, numberedBoard('More', count - 12).tiles));
}

async function expectSubscriptionFrom(...names: string[]) {
  for (const name of names) {
    await tap(name);
    expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
    expect(screen.getByText(/^The free demo has room for/)).toBeOnTheScreen();
    await tap('Back');
  }
}

const openLapsed = () =>
  openBoards({
    family: 'premium',
    before(phone) {
      phone.billing.account = ACCOUNTS.unsubscribed;
      return growTo(phone, 22);
    },
  });

test('the demo takes a 20th tile, and opens Subscription for a 21st or a second board', async () => {
  const phone = await openMyWords({
    async before(phone) {
      await saveTileChanges(phone, 'juice', { label: 'squash' });
      await growTo(phone, 19);
    },
  });
  await tap('Add tile');
  await type('Label', 'park');
  await tap('Save');
  await expectSubscriptionFrom('Add tile', 'Add many', 'Gap in row 6, column 1');
  await tap('Back');
  await expectSubscriptionFrom('Add board', 'Bring back the sample words');
  expect(await savedTiles(phone)).toHaveLength(20);
});

test('subscribing at a limit leads back to the board, which then takes the tile', async () => {
  const phone = await openMyWords({ before: (phone) => growTo(phone, 20) });
  await tap('Add tile', 'Subscribe');
  expect(screen.queryByText(/^The free demo has room for/)).toBeNull();
  await tap('Continue', 'Add tile');
  await type('Label', 'park');
  await tap('Save');
  expect(await savedTiles(phone)).toHaveLength(21);
});

test('after a lapse the extras are read-only and in order, and with Premium they can be changed', async () => {
  const phone = await openLapsed();
  const before = await savedSlots(phone);
  expect(hasControl(/^Move /)).toBe(false);
  await tap('Feelings', 'happy, read-only');
  expect(hasControl('Save')).toBe(false);
  await tap('Back');
  await expectSubscriptionFrom('Add tile');
  await tap('Back', 'My words', 'word 7');
  expect(control('Move down')).toBeDisabled();
  await tap('Back', 'Board details');
  expect(control('Columns: less')).toBeDisabled();
  await tap('Back');
  expect(hasControl('word 8, read-only')).toBe(true);

  phone.billing.account = ACCOUNTS.subscribed;
  await openMyWords({ phone });
  await tap('word 8', 'Hide for now', 'Save', 'Back', 'Feelings');
  expect(hasControl('happy')).toBe(true);
  expect(await savedTile(phone, 'word 8')).toMatchObject({ hidden: true });
  expect(await savedSlots(phone)).toEqual(before);
});

test('a read-only tile or board can always be deleted', async () => {
  const phone = await openLapsed();
  await tap('Feelings', 'happy, read-only', 'Delete tile', 'Delete');
  expect(await savedTiles(phone, 'Feelings')).toHaveLength(11);
  await tap('Board details', 'Delete board', 'Delete');
  expect(await phone.saved(boardsRecord)).toHaveLength(4);
  await tap('My words', 'word 8, read-only', 'Delete tile', 'Delete');
  expect(hasControl('word 9, read-only')).toBe(true);
  expect(await savedTiles(phone)).toHaveLength(21);
});

test('a form begun with Premium cannot pass a limit once Premium has ended', async () => {
  const phone = await openBoards({ family: 'premium' });
  await tap('Add board');
  await type('Name', 'School');
  await setPresence(phone, 'background');
  phone.billing.account = ACCOUNTS.unsubscribed;
  await setPresence(phone, 'active');
  await unlock();
  await tap('Save');
  expect(screen.getByText(/needs Premium/)).toBeOnTheScreen();
  expect(await phone.saved(boardsRecord)).toHaveLength(5);
});

test('a half-changed tile that has become read-only does not reopen at every unlock', async () => {
  const phone = await openBoards({ family: 'premium' });
  await tap('Feelings', 'happy', 'Hide for now');
  await setPresence(phone, 'background');
  phone.billing.account = ACCOUNTS.unsubscribed;
  await setPresence(phone, 'active');
  await unlock();
  expect(screen.getByText(/This tile is read-only/)).toBeOnTheScreen();
  await tap('Back', 'Back', 'Back', 'Back to Kid mode');
  await unlock();
  expect(hasControl('Back to Kid mode')).toBe(true);
});
