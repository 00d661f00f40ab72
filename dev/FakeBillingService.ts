import { BillingError, type BillingService, type Offer } from '@/services/billing/BillingService';
import type { Entitlement } from '@/types/family';

const DAY_MS = 24 * 60 * 60 * 1000;

const MONTHLY: Offer = { productId: 'premium.monthly', price: '£4.99', period: 'month' };
const YEARLY: Offer = { productId: 'premium.yearly', price: '£39.99', period: 'year' };

export interface StoreAccount {
  /** The product that the account is subscribed to. */
  productId: string | null;
  /** False after a reinstall, until Restore. */
  knownHere: boolean;
}

export const ACCOUNTS = {
  unsubscribed: { productId: null, knownHere: false },
  restorable: { productId: MONTHLY.productId, knownHere: false },
  subscribed: { productId: MONTHLY.productId, knownHere: true },
} satisfies Record<string, StoreAccount>;

/** A store in memory, for the dev build and the tests. */
export class FakeBillingService implements BillingService {
  outcome: 'success' | BillingError['reason'] = 'success';
  delayMs = 0;
  readonly calls: (keyof BillingService)[] = [];

  constructor(
    public account: StoreAccount = ACCOUNTS.unsubscribed,
    private readonly onChange: (account: StoreAccount) => void = () => {},
  ) {}

  async getStatus(): Promise<Entitlement> {
    await this.reach('getStatus');
    return this.entitlement();
  }

  async purchase(productId: string): Promise<Entitlement> {
    await this.reach('purchase');
    if (![MONTHLY, YEARLY].some((offer) => offer.productId === productId)) {
      throw new BillingError('refused');
    }
    return this.agree({ productId, knownHere: true });
  }

  async restore(): Promise<Entitlement> {
    await this.reach('restore');
    return this.agree({ ...this.account, knownHere: true });
  }

  async getOffers(): Promise<Offer[]> {
    await this.reach('getOffers');
    return [MONTHLY, YEARLY];
  }

  private async reach(call: keyof BillingService): Promise<void> {
    this.calls.push(call);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.outcome === 'unreachable') throw new BillingError('unreachable');
  }

  private agree(account: StoreAccount): Entitlement {
    if (this.outcome !== 'success') throw new BillingError(this.outcome);
    this.account = account;
    this.onChange(account);
    return this.entitlement();
  }

  private entitlement(): Entitlement {
    const productId = this.account.knownHere ? this.account.productId : null;
    const days = productId === YEARLY.productId ? 365 : 30;
    return {
      isPremium: productId !== null,
      productId,
      expiresAt: productId && new Date(Date.now() + days * DAY_MS).toISOString(),
      lastCheckedAt: new Date().toISOString(),
    };
  }
}
