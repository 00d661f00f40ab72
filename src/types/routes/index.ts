import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupRoutes } from './backup';
import type { BoardRoutes } from './boards';
import type { CalmRoutes } from './calm';
import type { RoutineRoutes } from './routine';
import type { SettingsRoutes } from './settings';
import type { TrackerRoutes } from './tracker';
import type { WordRoutes } from './words';

export type KidRoutes = CalmRoutes & {
  KidHome: undefined;
  Talk: undefined;
  KidRoutine: undefined;
  ParentUnlock: undefined;
};

export type ParentRoutes = { ParentHome: undefined } & BoardRoutes &
  WordRoutes &
  RoutineRoutes &
  TrackerRoutes &
  SettingsRoutes &
  BackupRoutes;

export type Routes = { FirstRun: undefined } & KidRoutes & ParentRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it types useNavigation()
    interface RootParamList extends Routes {}
  }
}
