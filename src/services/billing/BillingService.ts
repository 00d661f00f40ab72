import type { Entitlement } from '@/types/family';

export interface Offer {
  productId: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

/** Every method rejects with a `BillingError`, and with nothing else. */
export interface BillingService {
  getStatus(): Promise<Entitlement>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getOffers(): Promise<Offer[]>;
}

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'unreachable' | 'refused') {
    super(`Billing ${reason}`);
    this.name = 'BillingError';
  }
}
