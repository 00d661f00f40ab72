import { diagnosticsRecord } from '@/services/diagnostics/log';
import type { Edit } from '@/services/records/transaction';
import type { Settings } from '@/types/family';

import { settingsRecord } from './records';

/** Turning diagnostics off deletes their log in the same commit. */
export function changeSettings(changes: Partial<Settings>): Edit {
  return async (transaction) => {
    await transaction.update(settingsRecord, (settings) => ({ ...settings, ...changes }));
    if (changes.diagnosticsOptIn === false) transaction.erase(diagnosticsRecord.key);
  };
}
