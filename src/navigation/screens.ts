import type { ComponentType } from 'react';

import type { KidRoutes, ParentRoutes } from '@/types/routes';

/** A screen's code runs when it is first opened, and not at launch. */
type ScreenTable<Routes> = Record<keyof Routes, () => ComponentType>;

const firstRun: ScreenTable<{ FirstRun: undefined }> = {
  FirstRun: () => require('@/screens/FirstRunScreen').default,
};

const kid: ScreenTable<KidRoutes> = {
  KidHome: () => require('@/screens/KidHomeScreen').default,
  Talk: () => require('@/screens/TalkScreen').default,
  KidRoutine: () => require('@/screens/KidRoutineScreen').default,
  CalmDown: () => require('@/screens/CalmDownScreen').default,
  Timer: () => require('@/screens/TimerScreen').default,
  Breathing: () => require('@/screens/BreathingScreen').default,
  ParentUnlock: () => require('@/screens/ParentUnlockScreen').default,
};

const parent: ScreenTable<ParentRoutes> = {
  ParentHome: () => require('@/screens/ParentHomeScreen').default,

  Boards: () => require('@/screens/BoardsScreen').default,
  Board: () => require('@/screens/BoardScreen').default,
  BoardDetails: () => require('@/screens/BoardDetailsScreen').default,
  TileEditor: () => require('@/screens/TileEditorScreen').default,

  ReadyBoards: () => require('@/screens/ReadyBoardsScreen').default,
  ReadyBoard: () => require('@/screens/ReadyBoardScreen').default,
  AddMany: () => require('@/screens/AddManyScreen').default,
  FindWord: () => require('@/screens/FindWordScreen').default,
  ImportBoards: () => require('@/screens/ImportBoardsScreen').default,
  TouchAids: () => require('@/screens/TouchAidsScreen').default,

  RoutineEditor: () => require('@/screens/RoutineEditorScreen').default,
  StepEditor: () => require('@/screens/StepEditorScreen').default,
  Categories: () => require('@/screens/CategoriesScreen').default,
  CategoryEditor: () => require('@/screens/CategoryEditorScreen').default,
  ReadyRoutines: () => require('@/screens/ReadyRoutinesScreen').default,
  CalmSettings: () => require('@/screens/CalmSettingsScreen').default,

  Tracker: () => require('@/screens/TrackerScreen').default,
  CheckIn: () => require('@/screens/CheckInScreen').default,
  CheckInSearch: () => require('@/screens/CheckInSearchScreen').default,
  TrackerCharts: () => require('@/screens/TrackerChartsScreen').default,
  TrackerPatterns: () => require('@/screens/TrackerPatternsScreen').default,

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

  Backup: () => require('@/screens/BackupScreen').default,
  Restore: () => require('@/screens/RestoreScreen').default,
};

/** Each group opens on its first screen. */
export const SCREEN_GROUPS = {
  firstRun,
  firstRunUnlocked: { ...firstRun, Restore: parent.Restore },
  kid,
  parent,
};
