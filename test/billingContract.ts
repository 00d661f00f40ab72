import { BillingError, type BillingService } from '@/services/billing/BillingService';
import { entitlementRecord } from '@/services/family/records';

/** A store account that has bought nothing, and the means to play its part. */
export interface StoreUnderTest {
  billing: BillingService;
  /** Decides how the store, or the person at its sheet, answers from now on. */
  answerWith(outcome: 'success' | BillingError['reason']): void;
  endSubscription(): void;
  /** The service as a fresh install on the same account has it. */
  reinstall(): BillingService;
}

/** Declares the tests that any `BillingService` must pass. */
export function testBillingContract(openStore: () => StoreUnderTest | Promise<StoreUnderTest>) {
  let store: StoreUnderTest;
  let billing: BillingService;
  let productId: string;

  beforeEach(async () => {
    store = await openStore();
    billing = store.billing;
    [{ productId }] = await billing.getOffers();
  });

  async function expectFailure(call: Promise<unknown>, reason: BillingError['reason']) {
    await expect(call).rejects.toBeInstanceOf(BillingError);
    await expect(call).rejects.toMatchObject({ reason });
  }

  test('each offer has a product of its own, a formatted price and a period', async () => {
    const offers = await billing.getOffers();
    expect(new Set(offers.map((offer) => offer.productId)).size).toBe(offers.length);
    for (const offer of offers) {
      expect(offer.price).toMatch(/\p{Nd}/u);
      expect(['month', 'year']).toContain(offer.period);
    }
  });

  test('an account that has bought nothing is not premium, even after a restore', async () => {
    const nothing = { isPremium: false, productId: null };
    expect(await billing.getStatus()).toMatchObject(nothing);
    expect(await billing.restore()).toMatchObject(nothing);
  });

  test('a purchase gives premium, and the status agrees', async () => {
    const bought = await billing.purchase(productId);
    expect(bought).toMatchObject({ isPremium: true, productId });
    expect(await billing.getStatus()).toMatchObject({ isPremium: true, productId });
  });

  test('every answer can be cached, and says when it was checked', async () => {
    const start = Date.now();
    const answers = [
      await billing.getStatus(),
      await billing.purchase(productId),
      await billing.restore(),
    ];
    for (const answer of answers) {
      expect(entitlementRecord.schema.parse(answer)).toEqual(answer);
      expect(Date.parse(answer.lastCheckedAt)).toBeGreaterThanOrEqual(start);
      expect(Date.parse(answer.lastCheckedAt)).toBeLessThanOrEqual(Date.now());
    }
  });

  test('a restore finds the subscription after a reinstall', async () => {
    await billing.purchase(productId);
    const fresh = store.reinstall();
    expect(await fresh.restore()).toMatchObject({ isPremium: true, productId });
    expect(await fresh.getStatus()).toMatchObject({ isPremium: true });
  });

  test('a subscription that has ended is not premium, and cannot be restored', async () => {
    await billing.purchase(productId);
    store.endSubscription();
    expect(await billing.getStatus()).toMatchObject({ isPremium: false });
    expect(await billing.restore()).toMatchObject({ isPremium: false });
  });

  test.each(['cancelled', 'refused', 'unreachable'] as const)(
    'a purchase that is %s says so, and gives nothing',
    async (reason) => {
      store.answerWith(reason);
      await expectFailure(billing.purchase(productId), reason);
      store.answerWith('success');
      expect(await billing.getStatus()).toMatchObject({ isPremium: false });
    },
  );

  test('a product that is not on offer is refused', async () => {
    await expectFailure(billing.purchase('no.such.product'), 'refused');
  });

  test('out of reach it rejects, and never passes that off as a lapse', async () => {
    await billing.purchase(productId);
    store.answerWith('unreachable');
    await expectFailure(billing.getStatus(), 'unreachable');
    await expectFailure(billing.restore(), 'unreachable');
    await expectFailure(billing.getOffers(), 'unreachable');
  });
}
