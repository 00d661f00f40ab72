import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { unreachableStore } from '@/services/billing/unreachableStore';
import { entitlementRecord } from '@/services/family/records';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import {
  control,
  enterPin,
  hasControl,
  launchApp,
  setPresence,
  tap,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

async function openPaywall(options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await unlock();
  await tap('Subscription');
  return phone;
}

const cachedAsPremium = async (phone) => !!(await phone.saved(entitlementRecord))?.isPremium;

test('the paywall has all that a store’s review asks for', async () => {
  await openPaywall();
  for (const text of [
    'Free demo',
    'Unlimited boards and tiles',
    '£4.99 a month, until you cancel',
    /renews by itself unless you cancel/,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(['Restore', 'Privacy policy', 'Terms of use'].every(hasControl)).toBe(true);
});

test('buying the chosen offer gives premium, which lasts through a restart offline', async () => {
  const phone = await openPaywall();
  await tap('£39.99 a year', 'Subscribe');
  expect(screen.getByText('Paid until 29 February 2028')).toBeVisible();
  expect(hasControl('Subscribe')).toBe(false);

  phone.billing.outcome = 'unreachable';
  await openPaywall({ phone });
  expect(screen.getByText('Premium')).toBeVisible();
});

test('a slow store shows progress, keeps the status, and is asked once', async () => {
  const phone = await openPaywall({ before: ({ billing }) => (billing.delayMs = 3000) });
  expect(screen.getByRole('progressbar', { name: 'Getting the prices' })).toBeVisible();
  await wait(3000);
  await tap('Subscribe', 'Restore');
  expect(screen.getByRole('progressbar', { name: 'Waiting for the store' })).toBeVisible();
  expect(screen.getByText('Free demo')).toBeVisible();
  await wait(3000);
  expect(screen.getByText('Premium')).toBeVisible();
  expect(phone.billing.calls).toEqual(['getStatus', 'getOffers', 'purchase']);
});

test.each([
  ['unreachable', /could not be reached/],
  ['refused', /declined/],
])('%s keeps the cached status and shows a toast', async (outcome, toast) => {
  const demo = await openPaywall();
  demo.billing.outcome = outcome;
  await tap('Subscribe');
  expect(screen.getByRole('alert')).toHaveTextContent(toast);
  expect(await cachedAsPremium(demo)).toBe(false);

  const paying = await openPaywall({ family: 'premium' });
  paying.billing.outcome = outcome;
  await tap('Restore');
  expect(screen.getByRole('alert')).toHaveTextContent(toast);
  expect(screen.getByText('Premium')).toBeVisible();
});

test('a screen reader is told of the wait, and of the new plan', async () => {
  await openPaywall({ before: ({ billing }) => (billing.delayMs = 3000) });
  await wait(3000);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await tap('Subscribe');
  expect(announce.mock.calls).toEqual([['Waiting for the store…']]);
  await wait(3000);
  expect(announce).toHaveBeenCalledWith('Premium');
});

test('cancelling is quiet', async () => {
  const phone = await openPaywall();
  phone.billing.outcome = 'cancelled';
  await tap('Subscribe');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(control('Subscribe')).toBeEnabled();
});

test('prices that did not come can be asked for again', async () => {
  const phone = await openPaywall({ before: ({ billing }) => (billing.outcome = 'unreachable') });
  expect(hasControl('Subscribe')).toBe(false);
  phone.billing.outcome = 'success';
  await tap('Try again');
  expect(hasControl('Subscribe')).toBe(true);
});

test('with the release’s stand-in store, nothing on the paywall gives premium', async () => {
  const phone = await openPaywall({ before: ({ device }) => (device.billing = unreachableStore) });
  await tap('Try again', 'Restore');
  expect(screen.getByText(/could not be reached/)).toBeVisible();
  expect(screen.getByText('Free demo')).toBeVisible();
  expect(await cachedAsPremium(phone)).toBe(false);
});

test('Restore on a fresh install lifts the limits', async () => {
  const phone = await launchApp({
    before: ({ billing }) => (billing.account = ACCOUNTS.restorable),
  });
  await tap('Get started');
  await enterPin('1234');
  await enterPin('1234');
  await type('Child’s name', 'Sam');
  await tap('Continue', 'Finish');
  await unlock();
  await tap('Tracker');
  expect(screen.getByText('Free demo')).toBeVisible();
  await tap('Restore');
  expect(await cachedAsPremium(phone)).toBe(true);
  await tap('Back', 'Tracker');
  expect(screen.getByRole('heading', { name: 'Tracker' })).toBeVisible();
});

test('Restore says so when the account has no subscription', async () => {
  await openPaywall();
  await tap('Restore');
  expect(screen.getByRole('alert')).toHaveTextContent(/No subscription was found/);
});

test('a purchase on a full disk gives premium now, and is cached once there is room', async () => {
  const phone = await openPaywall();
  phone.disk.full = true;
  await tap('Subscribe');
  expect(screen.getByText('Premium')).toBeVisible();
  expect(screen.getByText(/too full to remember it/)).toBeVisible();
  await setPresence(phone, 'active');
  expect(screen.getByText('Premium')).toBeVisible();

  phone.disk.full = false;
  await tap('Back', 'Back to Kid mode');
  expect(await cachedAsPremium(phone)).toBe(true);
});

test('the store’s sheet does not end the unlock', async () => {
  const phone = await openPaywall();
  phone.billing.delayMs = 30_000;
  await tap('Subscribe');
  await setPresence(phone, phone.device.system.promptsLeaveApp ? 'background' : 'inactive');
  await wait(30_000);
  await setPresence(phone, 'active');
  expect(screen.getByText('Thank you. Premium is on.')).toBeVisible();
});

test('a purchase that ends after the lock has fallen counts, and the child sees nothing of it', async () => {
  const phone = await openPaywall();
  phone.billing.delayMs = 3000;
  await tap('Subscribe', 'Back', 'Back to Kid mode');
  await wait(3000);
  expect(screen.queryByText(/premium/i)).toBeNull();
  expect(await cachedAsPremium(phone)).toBe(true);
});

test('a late status from before a purchase went through does not undo it', async () => {
  const phone = await openPaywall();
  const unpaid = await phone.billing.getStatus();
  phone.billing.getStatus = () => new Promise((resolve) => setTimeout(resolve, 5000, unpaid));
  phone.billing.delayMs = 3000;
  await tap('Subscribe', 'Back', 'Back to Kid mode');
  await unlock();
  await wait(5000);
  expect(screen.getByText('Premium')).toBeVisible();
});
