import type { WordRoutes } from '@/types/routes/words';

import type { ScreenTable } from './ScreenTable';

export const WORD_SCREENS: ScreenTable<WordRoutes> = {
  ReadyBoards: () => require('@/screens/ReadyBoardsScreen').default,
  ReadyBoard: () => require('@/screens/ReadyBoardScreen').default,
  AddMany: () => require('@/screens/AddManyScreen').default,
  FindWord: () => require('@/screens/FindWordScreen').default,
  ImportBoards: () => require('@/screens/ImportBoardsScreen').default,
  TouchAids: () => require('@/screens/TouchAidsScreen').default,
};
