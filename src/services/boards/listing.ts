import type { Board } from '@/types/talk';

/** One line of the list of boards. A set's lines go by its first board. */
export interface Listed {
  kind: 'board' | 'set' | 'removal' | 'member';
  board: Board;
  /** All the boards that belong with it, itself included. */
  group: Board[];
}

/** The boards as the parent orders them: those of one import together, and any other alone. */
export function groupBoards(boards: readonly Board[]): Board[][] {
  const groups = new Map<string, Board[]>();
  for (const board of boards) {
    const key = board.setId ? `set ${board.setId}` : board.id;
    const group = groups.get(key) ?? [];
    group.push(board);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function listBoards(boards: readonly Board[], openSetId: string | null): Listed[] {
  return groupBoards(boards).flatMap((group): Listed[] => {
    const [board] = group;
    if (!board) return [];
    if (group.length === 1) return [{ kind: 'board', board, group }];
    if (board.setId !== openSetId) return [{ kind: 'set', board, group }];
    return [
      { kind: 'set', board, group },
      { kind: 'removal', board, group },
      ...group.map((member): Listed => ({ kind: 'member', board: member, group })),
    ];
  });
}
