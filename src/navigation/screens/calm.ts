import type { CalmRoutes } from '@/types/routes/calm';

import type { ScreenTable } from './ScreenTable';

export const CALM_SCREENS: ScreenTable<CalmRoutes> = {
  CalmDown: () => require('@/screens/CalmDownScreen').default,
  Timer: () => require('@/screens/TimerScreen').default,
  Breathing: () => require('@/screens/BreathingScreen').default,
};
