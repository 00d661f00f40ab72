import { z } from 'zod';

import { entitlementRecord } from '@/services/family/records';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Edit } from '@/services/records/transaction';
import type { Entitlement } from '@/types/family';

/** True from the end of premium until the parent has been told, which may be days later. */
export const lapseRecord: SavedRecord<boolean> = {
  key: 'lapse',
  schema: z.boolean(),
  empty: false,
};

/** The store's answer outranks the cache, so it replaces even one that cannot be read. */
export function cacheEntitlement(entitlement: Entitlement): Edit {
  return async (transaction) => {
    const before = await transaction.read(entitlementRecord).catch(() => null);
    await transaction.replace(entitlementRecord, entitlement);
    if (entitlement.isPremium === !!before?.isPremium) return;
    await transaction.replace(lapseRecord, !entitlement.isPremium);
  };
}

export const acknowledgeLapse: Edit = (transaction) => transaction.remove(lapseRecord);
