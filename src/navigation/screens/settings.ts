import type { SettingsRoutes } from '@/types/routes/settings';

import type { ScreenTable } from './ScreenTable';

export const SETTINGS_SCREENS: ScreenTable<SettingsRoutes> = {
  Settings: () => require('@/screens/SettingsScreen').default,
  ChildProfile: () => require('@/screens/ChildProfileScreen').default,
  Display: () => require('@/screens/DisplayScreen').default,
  Sound: () => require('@/screens/SoundScreen').default,
  Voices: () => require('@/screens/VoicesScreen').default,
  ChangePin: () => require('@/screens/ChangePinScreen').default,
  Privacy: () => require('@/screens/PrivacyScreen').default,
  DeleteData: () => require('@/screens/DeleteDataScreen').default,
  ErrorLog: () => require('@/screens/ErrorLogScreen').default,
  Guide: () => require('@/screens/GuideScreen').default,
  Legal: () => require('@/screens/LegalScreen').default,
  About: () => require('@/screens/AboutScreen').default,
  Subscription: () => require('@/screens/SubscriptionScreen').default,
};
