export type BoardRoutes = {
  Boards: undefined;
  Board: { boardId: string; /** A tile to bring into view and mark. */ tileId?: string };
};
