import type { Device } from '@/services/device/Device';

import { ACCOUNTS, FakeBillingService, type StoreAccount } from './FakeBillingService';
import { FAMILY_NAMES } from './families/names';
import { seedFamily } from './families/seedFamily';
import { storedApart } from './storedApart';

const SLOW_MS = 3000;
const ACCOUNT_KEY = 'store-account';
const SEEDED_KEY = 'seeded';

export const BILLING_CHOICES = [
  'success',
  'slow',
  'cancelled',
  'unreachable',
  'refused',
  'restorable',
  'lapsed',
] as const;

export interface DevChoices {
  family: string | null;
  billing: string | null;
}

async function fakeBilling(
  { secrets }: Device,
  choice: string | null,
  paying: boolean,
): Promise<FakeBillingService> {
  const kept = await secrets.get(ACCOUNT_KEY);
  const account: StoreAccount = kept
    ? JSON.parse(kept)
    : ACCOUNTS[paying ? 'subscribed' : 'unsubscribed'];
  const billing = new FakeBillingService(
    account,
    (next) => void secrets.set(ACCOUNT_KEY, JSON.stringify(next)),
  );

  const chosen = BILLING_CHOICES.find((name) => name === choice) ?? 'success';
  if (chosen === 'slow') billing.delayMs = SLOW_MS;
  else if (chosen === 'lapsed') billing.account = ACCOUNTS.unsubscribed;
  else if (chosen !== 'restorable') billing.outcome = chosen;
  else if (!account.productId) billing.account = ACCOUNTS.restorable;
  return billing;
}

/** The device with a fake store and, if one was chosen, a sample family. */
export async function devDevice(real: Device, choices: DevChoices): Promise<Device> {
  const family = FAMILY_NAMES.find((name) => name === choices.family);
  const apart = storedApart(real, family ?? 'own');
  const billing = await fakeBilling(apart, choices.billing, !!family && family !== 'demo');

  if (family && !(await apart.secrets.get(SEEDED_KEY))) {
    await seedFamily(apart, family);
    await apart.secrets.set(SEEDED_KEY, 'yes');
  }
  return { ...apart, billing };
}
