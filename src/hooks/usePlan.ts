import type { Plan } from '@/services/billing/plan';

import { useBurrowState } from './useBurrow';

export function usePlan(): Plan {
  return useBurrowState((state) => state.plan);
}
