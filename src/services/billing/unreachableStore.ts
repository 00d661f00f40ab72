import { BillingError, type BillingService } from './BillingService';

const unreachable = (): Promise<never> => Promise.reject(new BillingError('unreachable'));

/** Stands where the store adapter goes at release. It never grants premium. */
export const unreachableStore: BillingService = {
  getStatus: unreachable,
  purchase: unreachable,
  restore: unreachable,
  getOffers: unreachable,
};
