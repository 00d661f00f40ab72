export type BoardRoutes = {
  Boards: undefined;
  Board: { boardId: string; /** A tile to bring into view and mark. */ tileId?: string };
  /** With no `boardId`, a new board. */
  BoardDetails: { boardId?: string };
  /** With no `tileId`, a new tile, for `slot` or else for the first gap. */
  TileEditor: { boardId: string; tileId?: string; slot?: number };
};
