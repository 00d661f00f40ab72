import type { BoardRoutes } from '@/types/routes/boards';

import type { ScreenTable } from './ScreenTable';

export const BOARD_SCREENS: ScreenTable<BoardRoutes> = {
  Boards: () => require('@/screens/BoardsScreen').default,
  Board: () => require('@/screens/BoardScreen').default,
  BoardDetails: () => require('@/screens/BoardDetailsScreen').default,
  TileEditor: () => require('@/screens/TileEditorScreen').default,
};
