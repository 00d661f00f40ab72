export type SettingsRoutes = {
  Settings: undefined;
  Subscription: undefined;
};
