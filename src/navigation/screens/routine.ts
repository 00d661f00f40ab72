import type { RoutineRoutes } from '@/types/routes/routine';

import type { ScreenTable } from './ScreenTable';

export const ROUTINE_SCREENS: ScreenTable<RoutineRoutes> = {
  RoutineEditor: () => require('@/screens/RoutineEditorScreen').default,
};
