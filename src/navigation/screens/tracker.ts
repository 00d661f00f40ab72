import type { TrackerRoutes } from '@/types/routes/tracker';

import type { ScreenTable } from './ScreenTable';

export const TRACKER_SCREENS: ScreenTable<TrackerRoutes> = {
  Tracker: () => require('@/screens/TrackerScreen').default,
};
