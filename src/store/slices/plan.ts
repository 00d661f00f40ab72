import { DEMO, planFor, type Plan } from '@/services/billing/plan';
import { entitlementRecord } from '@/services/family/records';
import type { Entitlement } from '@/types/family';

import { savedData } from '../held';
import type { Slice } from '../types';

export interface PlanSlice {
  plan: Plan;
  /** Works the plan out again from the cached entitlement and the clock. */
  reviewPlan(): void;
  /** Caches what the store answers, unless a later question has been answered meanwhile. */
  askStore(question: () => Promise<Entitlement>): Promise<Entitlement>;
  /** Asks for the status in silence. If that fails, the cache stays in force. */
  refreshEntitlement(): Promise<void>;
}

export const planSlice: Slice<PlanSlice> =
  ({ device, records, noteFault }) =>
  (set, get) => {
    let asked = 0;
    let answered = 0;

    return {
      plan: DEMO,
      reviewPlan() {
        const state = get();
        const plan = planFor(savedData(state, entitlementRecord), Date.now());
        const midSentence = !state.unlocked && state.sentence.length > 0;
        if (plan !== state.plan && (plan.premium || !midSentence)) set({ plan });
      },
      async askStore(question) {
        const turn = ++asked;
        const entitlement = await question();
        if (turn > answered || entitlement.isPremium) {
          answered = turn;
          await records.commit((transaction) => transaction.write(entitlementRecord, entitlement));
          get().reviewPlan();
        }
        return entitlement;
      },
      async refreshEntitlement() {
        get().reviewPlan();
        await get()
          .askStore(() => device.billing.getStatus())
          .catch((error: unknown) => noteFault('store', error));
      },
    };
  };
