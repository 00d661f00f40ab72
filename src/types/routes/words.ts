export type WordRoutes = {
  ReadyBoards: undefined;
  AddMany: { boardId: string };
  FindWord: undefined;
  ImportBoards: undefined;
  TouchAids: undefined;
};
