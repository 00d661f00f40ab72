import type { RoutineRoutes } from '@/types/routes/routine';

import type { ScreenTable } from './ScreenTable';

export const ROUTINE_SCREENS: ScreenTable<RoutineRoutes> = {
  RoutineEditor: () => require('@/screens/RoutineEditorScreen').default,
  StepEditor: () => require('@/screens/StepEditorScreen').default,
  Categories: () => require('@/screens/CategoriesScreen').default,
  CategoryEditor: () => require('@/screens/CategoryEditorScreen').default,
  ReadyRoutines: () => require('@/screens/ReadyRoutinesScreen').default,
  CalmSettings: () => require('@/screens/CalmSettingsScreen').default,
};
