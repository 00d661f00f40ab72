import { z } from 'zod';

import { settingsRecord } from '@/services/family/records';
import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Edit } from '@/services/records/transaction';

const KEPT_FAULTS = 50;

const fault = z.object({
  at: field.moment,
  area: z.enum([
    'screen',
    'save',
    'speech',
    'clip',
    'photo',
    'recording',
    'store',
    'import',
    'backup',
  ]),
  /** The error's class. Its message is left out, since that can quote a label or a name. */
  kind: z.string(),
});

export type Fault = z.infer<typeof fault>;

export const diagnosticsRecord: SavedRecord<Fault[]> = {
  key: 'diagnostics',
  schema: z.array(fault),
  empty: [],
};

export function logFault(area: Fault['area'], error: unknown): Edit {
  return async (transaction) => {
    if (!(await transaction.read(settingsRecord)).diagnosticsOptIn) return;
    const kind = error instanceof Error ? error.name : 'Error';
    await transaction.update(diagnosticsRecord, (faults) =>
      [{ at: new Date().toISOString(), area, kind }, ...faults].slice(0, KEPT_FAULTS),
    );
  };
}
