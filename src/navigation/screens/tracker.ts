import type { TrackerRoutes } from '@/types/routes/tracker';

import type { ScreenTable } from './ScreenTable';

export const TRACKER_SCREENS: ScreenTable<TrackerRoutes> = {
  Tracker: () => require('@/screens/TrackerScreen').default,
  CheckIn: () => require('@/screens/CheckInScreen').default,
  CheckInSearch: () => require('@/screens/CheckInSearchScreen').default,
  TrackerCharts: () => require('@/screens/TrackerChartsScreen').default,
  TrackerPatterns: () => require('@/screens/TrackerPatternsScreen').default,
};
