import { unreachableStore } from '@/services/billing/unreachableStore';

import { devDevice } from '../../../dev/devDevice';
import { ACCOUNTS, FakeBillingService } from '../../../dev/FakeBillingService';
import { testBillingContract } from '../../../test/billingContract';
import { createFakePhone } from '../../../test/fakePhone';

describe('the fake store', () => {
  testBillingContract(() => {
    const billing = new FakeBillingService();
    return {
      billing,
      answerWith: (outcome) => (billing.outcome = outcome),
      endSubscription: () => (billing.account = ACCOUNTS.unsubscribed),
      reinstall: () => new FakeBillingService({ ...billing.account, knownHere: false }),
    };
  });
});

test.each(['getStatus', 'purchase', 'restore', 'getOffers'])(
  'the release’s stand-in store answers %s with "unreachable", and never with premium',
  async (method) => {
    await expect(unreachableStore[method]('premium.monthly')).rejects.toMatchObject({
      reason: 'unreachable',
    });
  },
);

describe('the dev build’s choice of billing', () => {
  const storeFor = async (billing, family = null, { device } = createFakePhone()) =>
    (await devDevice(device, { family, billing })).billing;

  test.each(['cancelled', 'unreachable', 'refused'])('%s fails a purchase', async (reason) => {
    const store = await storeFor(reason);
    await expect(store.purchase('premium.monthly')).rejects.toMatchObject({ reason });
  });

  test('restorable is premium only after a restore', async () => {
    const store = await storeFor('restorable');
    expect((await store.getStatus()).isPremium).toBe(false);
    expect((await store.restore()).isPremium).toBe(true);
  });

  test('lapsed ends the premium family’s subscription', async () => {
    expect((await (await storeFor(null, 'premium')).getStatus()).isPremium).toBe(true);
    expect((await (await storeFor('lapsed', 'premium')).getStatus()).isPremium).toBe(false);
  });

  test('a purchase outlasts a reload', async () => {
    const phone = createFakePhone();
    await (await storeFor(null, null, phone)).purchase('premium.yearly');
    const reloaded = await storeFor(null, null, phone);
    expect(await reloaded.getStatus()).toMatchObject({ productId: 'premium.yearly' });
  });
});
