import type { SettingsRoutes } from '@/types/routes/settings';

import type { ScreenTable } from './ScreenTable';

export const SETTINGS_SCREENS: ScreenTable<SettingsRoutes> = {
  Settings: () => require('@/screens/SettingsScreen').default,
  Subscription: () => require('@/screens/SubscriptionScreen').default,
};
