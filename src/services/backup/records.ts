import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';

/** When this device last saved a backup. */
export const lastBackupRecord: SavedRecord<string | null> = {
  key: 'last-backup',
  schema: field.moment,
  empty: null,
};
