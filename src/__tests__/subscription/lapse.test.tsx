import { screen } from '@testing-library/react-native';

import { entitlementRecord } from '@/services/family/records';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import {
  hasControl,
  launchApp,
  openPinPad,
  sentence,
  setPresence,
  tap,
  unlock,
  wait,
} from '../../../test/launchApp';

const passDays = (days) => jest.setSystemTime(Date.now() + days * 24 * 60 * 60 * 1000);

const launchAfter = (days, store = {}) =>
  launchApp({
    family: 'premium',
    before({ billing }) {
      Object.assign(billing, store);
      passDays(days);
    },
  });

const contentOf = ({ disk }) =>
  [...disk.values].filter(([key]) => key !== 'entitlement' && key !== 'lapse');

test('a lapse is explained and deletes nothing, and premium brings everything back', async () => {
  const phone = await launchAfter(0, { account: ACCOUNTS.unsubscribed });
  const before = contentOf(phone);
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/Premium has ended. Nothing is deleted/);
  await tap('Back to Kid mode', 'Talk');
  expect([hasControl('juice'), hasControl('Food')]).toEqual([true, false]);

  await tap('Home');
  await unlock();
  await tap('See Subscription', 'Subscribe', 'Back');
  expect(screen.queryByText(/has ended/)).toBeNull();
  await tap('Back to Kid mode', 'Talk', 'Food');
  expect(hasControl('apple')).toBe(true);
  expect(contentOf(phone)).toEqual(before);
});

test('a lapse found at launch waits for the parent, and once dismissed stays away', async () => {
  const phone = await launchAfter(8, { account: ACCOUNTS.unsubscribed });
  await launchApp({ phone });
  await unlock();
  await tap('Not now');
  await launchApp({ phone });
  await unlock();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a family that never paid hears of no lapse', async () => {
  await launchApp({ family: 'demo' });
  await unlock();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a lapse never falls in the middle of a sentence', async () => {
  const phone = await launchAfter(8, { account: ACCOUNTS.unsubscribed, delayMs: 3000 });
  await tap('Talk', 'want', 'Food');
  await wait(3000);
  await setPresence(phone, 'background');
  await setPresence(phone, 'active');
  await tap('apple');
  expect(sentence()).toEqual(['want', 'apple']);
  await tap('Clear');
  expect(hasControl('Food')).toBe(false);
});

test('on day 29 offline the family is still premium', async () => {
  await launchAfter(29, { outcome: 'unreachable' });
  await tap('Talk');
  expect(hasControl('Food')).toBe(true);
  await tap('Home');
  await unlock();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('on day 31 offline premium pauses, says why, and returns with the connection', async () => {
  const phone = await launchAfter(31, { outcome: 'unreachable' });
  await tap('Talk');
  expect(hasControl('Food')).toBe(false);
  await tap('Home');
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/not been checked for over 30 days/);

  phone.billing.outcome = 'success';
  await tap('Back to Kid mode');
  await unlock();
  expect(screen.getByText('Premium')).toBeVisible();
});

test('the cache is trusted past the date that it was paid until', async () => {
  await launchApp({
    family: 'premium',
    async before({ billing, save }) {
      billing.outcome = 'unreachable';
      const expiresAt = new Date().toISOString();
      await save((saved) => saved.update(entitlementRecord, (old) => ({ ...old, expiresAt })));
      passDays(3);
    },
  });
  await unlock();
  await tap('Subscription');
  expect(screen.getByText('Everything is unlocked')).toBeVisible();
});

test('launch renews a week-old cache once, in silence, and does not wait for it', async () => {
  const phone = await launchAfter(8, { delayMs: 60_000 });
  await tap('Talk', 'juice');
  expect(phone.heard()).toEqual(['juice']);
  await wait(60_000);
  expect(screen.queryByRole('alert')).toBeNull();
  await launchApp({ phone });
  expect(phone.billing.calls).toEqual(['getStatus']);
});

test.each(['demo', 'premium'])('Kid mode never calls the store for a %s family', async (family) => {
  const phone = await launchApp({ family, before: () => passDays(6) });
  for (const place of ['Talk', 'Routine', 'Calm Down']) {
    await tap(place);
    await setPresence(phone, 'background');
    passDays(10);
    await setPresence(phone, 'active');
    expect(screen.queryByText(/premium|subscri|buy|£/i)).toBeNull();
    await tap('Home');
  }
  await openPinPad();
  expect(phone.billing.calls).toEqual([]);
});
