import type { KidRoutes, ParentRoutes } from '@/types/routes';

import { BACKUP_SCREENS } from './backup';
import { BOARD_SCREENS } from './boards';
import { CALM_SCREENS } from './calm';
import { ROUTINE_SCREENS } from './routine';
import type { ScreenTable } from './ScreenTable';
import { SETTINGS_SCREENS } from './settings';
import { TRACKER_SCREENS } from './tracker';
import { WORD_SCREENS } from './words';

const firstRun: ScreenTable<{ FirstRun: undefined }> = {
  FirstRun: () => require('@/screens/FirstRunScreen').default,
};

const kid: ScreenTable<KidRoutes> = {
  KidHome: () => require('@/screens/KidHomeScreen').default,
  Talk: () => require('@/screens/TalkScreen').default,
  KidRoutine: () => require('@/screens/KidRoutineScreen').default,
  ParentUnlock: () => require('@/screens/ParentUnlockScreen').default,
  ...CALM_SCREENS,
};

const parent: ScreenTable<ParentRoutes> = {
  ParentHome: () => require('@/screens/ParentHomeScreen').default,
  ...BOARD_SCREENS,
  ...WORD_SCREENS,
  ...ROUTINE_SCREENS,
  ...TRACKER_SCREENS,
  ...SETTINGS_SCREENS,
  ...BACKUP_SCREENS,
};

/** Each group opens on its first screen. */
export const SCREEN_GROUPS = {
  firstRun,
  firstRunUnlocked: { ...firstRun, Restore: parent.Restore },
  kid,
  parent,
};
