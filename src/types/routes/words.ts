export type WordRoutes = {
  ReadyBoards: undefined;
  ReadyBoard: { readyId: string };
  AddMany: { boardId: string };
  FindWord: undefined;
  ImportBoards: undefined;
  TouchAids: undefined;
};
