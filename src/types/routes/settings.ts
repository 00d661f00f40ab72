export type SettingsRoutes = {
  Settings: undefined;
  ChildProfile: undefined;
  Display: undefined;
  Sound: undefined;
  Voices: undefined;
  ChangePin: undefined;
  Privacy: undefined;
  DeleteData: { deletion: 'checkIns' | 'everything' };
  ErrorLog: undefined;
  Guide: undefined;
  Legal: { page: 'privacy' | 'terms' };
  About: undefined;
  Subscription: undefined;
};
