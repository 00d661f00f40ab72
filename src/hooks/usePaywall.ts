import { useEffect, useEffectEvent, useState } from 'react';

import type { Offer } from '@/services/billing/BillingService';
import { explainStoreFailure } from '@/services/billing/wording';
import type { Entitlement } from '@/types/family';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { useOuting } from './useOuting';
import { usePlan } from './usePlan';

export interface Paywall {
  /** Undefined while the store is asked. Empty if it gave none. */
  offers: Offer[] | undefined;
  askForOffers(): void;
  subscribe(offer: Offer): void;
  restore(): void;
  /** A purchase or a restore is under way. */
  waiting: boolean;
}

export function usePaywall(): Paywall {
  const { device, store, noteFault } = useBurrow();
  const { askStore, tell } = store.getState();
  const { premium } = usePlan();
  const outing = useOuting();
  const [offers, setOffers] = useState<Offer[]>();

  function explain(error: unknown): void {
    const explanation = explainStoreFailure(error);
    if (!explanation) return;
    tell(explanation);
    noteFault('store', error);
  }

  const [fetchOffers, fetching] = useOneAtATime((onFailure: (error: unknown) => void) =>
    device.billing.getOffers().then(setOffers, (error: unknown) => {
      setOffers([]);
      onFailure(error);
    }),
  );
  const fetchQuietly = useEffectEvent(() => fetchOffers((error) => noteFault('store', error)));
  useEffect(() => void (premium || fetchQuietly()), [premium]);

  const [visitStore, waiting] = useOneAtATime(
    (question: () => Promise<Entitlement>, granted: string, notGranted: string) =>
      outing(() => askStore(question)).then(
        ({ isPremium }) => tell(isPremium ? granted : notGranted),
        explain,
      ),
  );

  return {
    offers: fetching ? undefined : offers,
    askForOffers: () => fetchOffers(explain),
    subscribe: ({ productId }) =>
      visitStore(
        () => device.billing.purchase(productId),
        'Thank you. Premium is on.',
        'The store has not confirmed the payment yet. Tap Restore once it has.',
      ),
    restore: () =>
      visitStore(
        () => device.billing.restore(),
        'Your subscription is restored.',
        'No subscription was found. Check that this device uses the store account that paid.',
      ),
    waiting,
  };
}
