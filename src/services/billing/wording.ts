import { BillingError } from './BillingService';
import { DEMO } from './plan';

export const KEPT_AFTER_LAPSE = `Nothing is deleted. Your child sees the first board and the first ${DEMO.steps} steps, and the rest comes back with Premium.`;

export const RENEWAL =
  'Your store account is charged when you confirm. The subscription renews by itself unless you cancel at least 24 hours before the period ends. Cancel at any time in your store account, and Premium lasts until the end of the period you paid for.';

export const UNCONFIRMED =
  'Your subscription has not been checked for over 30 days, so Premium is paused. Nothing has been deleted. Go online, then tap Restore under Subscription.';

/** What to tell the parent. Null where they cancelled, which needs no telling. */
export function explainStoreFailure(error: unknown): string | null {
  const reason = error instanceof BillingError ? error.reason : 'unreachable';
  return {
    cancelled: null,
    unreachable: 'The store could not be reached. Check your connection and try again.',
    refused: 'The store declined that. Check your store account and its payment details.',
  }[reason];
}
