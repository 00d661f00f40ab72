import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CheckInPlace } from './tracker';

export type KidRoutes = {
  KidHome: undefined;
  Talk: undefined;
  KidRoutine: undefined;
  CalmDown: undefined;
  /** The timer of a routine step, or with null that of Calm Down. */
  Timer: { stepId: string | null };
  Breathing: undefined;
  ParentUnlock: undefined;
};

export type ParentRoutes = {
  ParentHome: undefined;

  Boards: undefined;
  Board: { boardId: string; /** A tile to bring into view and mark. */ tileId?: string };
  /** With no `boardId`, a new board. */
  BoardDetails: { boardId?: string };
  /** With no `tileId`, a new tile, for `slot` or else for the first gap. */
  TileEditor: { boardId: string; tileId?: string; slot?: number };

  ReadyBoards: undefined;
  ReadyBoard: { readyId: string };
  AddMany: { boardId: string };
  FindWord: undefined;
  ImportBoards: undefined;
  TouchAids: undefined;

  RoutineEditor: undefined;
  StepEditor: { stepId?: string };
  Categories: undefined;
  CategoryEditor: { categoryId?: string };
  ReadyRoutines: undefined;
  CalmSettings: undefined;

  Tracker: undefined;
  /** A new check-in, unless given one to edit. */
  CheckIn: CheckInPlace | undefined;
  CheckInSearch: undefined;
  TrackerCharts: undefined;
  TrackerPatterns: undefined;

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

  Backup: undefined;
  Restore: undefined;
};

export type Routes = { FirstRun: undefined } & KidRoutes & ParentRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it types useNavigation()
    interface RootParamList extends Routes {}
  }
}
