import { cacheEntitlement } from '@/services/billing/cache';
import { DEMO, planFor, type Plan } from '@/services/billing/plan';
import { entitlementRecord } from '@/services/family/records';
import type { Entitlement } from '@/types/family';

import { savedData } from '../held';
import type { BurrowState, Slice } from '../types';

export interface PlanSlice {
  plan: Plan;
  /** The store's last answer, where a full disk kept it from the cache. It counts all the same. */
  unsavedEntitlement: Entitlement | null;
  /** Works the plan out again from the entitlement and the clock. */
  reviewPlan(): void;
  /** Caches what the store answers, unless a later answer has come. Rejects only as the store does. */
  askStore(question: () => Promise<Entitlement>): Promise<Entitlement>;
  /** Asks for the status in silence. If that fails, the cache stays in force. */
  refreshEntitlement(): Promise<void>;
  retryEntitlementSave(): Promise<void>;
}

export function entitlementOf(state: BurrowState): Entitlement | null {
  return state.unsavedEntitlement ?? savedData(state, entitlementRecord);
}

export const planSlice: Slice<PlanSlice> =
  ({ device, records, noteFault }) =>
  (set, get) => {
    let asked = 0;
    let answered = 0;

    async function adopt(entitlement: Entitlement): Promise<void> {
      try {
        await records.commit(cacheEntitlement(entitlement));
        set({ unsavedEntitlement: null });
      } catch (error) {
        set({ unsavedEntitlement: entitlement });
        noteFault('save', error);
      }
      get().reviewPlan();
    }

    return {
      plan: DEMO,
      unsavedEntitlement: null,
      reviewPlan() {
        const state = get();
        const plan = planFor(entitlementOf(state), Date.now());
        const midSentence = !state.unlocked && state.sentence.length > 0;
        if (plan !== state.plan && (plan.premium || !midSentence)) set({ plan });
      },
      async askStore(question) {
        const turn = ++asked;
        const entitlement = await question();
        if (turn > answered || entitlement.isPremium) {
          // A status that was asked for while a purchase was under way knows nothing of it.
          answered = entitlement.isPremium ? asked : turn;
          await adopt(entitlement);
        }
        return entitlement;
      },
      async refreshEntitlement() {
        get().reviewPlan();
        await get()
          .askStore(() => device.billing.getStatus())
          .catch((error: unknown) => noteFault('store', error));
      },
      async retryEntitlementSave() {
        const { unsavedEntitlement } = get();
        if (unsavedEntitlement) await adopt(unsavedEntitlement);
      },
    };
  };
