import type { BackupRoutes } from '@/types/routes/backup';

import type { ScreenTable } from './ScreenTable';

export const BACKUP_SCREENS: ScreenTable<BackupRoutes> = {
  Backup: () => require('@/screens/BackupScreen').default,
  Restore: () => require('@/screens/RestoreScreen').default,
};
