import { useState, type ReactNode } from 'react';

import { BoardForm } from '@/components/boards/BoardForm';
import { ReadOnlyNotice } from '@/components/boards/BoardNotices';
import { boardDeletion } from '@/components/boards/deletions';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Screen } from '@/components/ui/Screen';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import { boardsInPlan } from '@/services/billing/plan';
import { newBoard } from '@/services/talk/blanks';
import type { ScreenProps } from '@/types/routes';

export default function BoardDetailsScreen({
  navigation,
  route: { params },
}: ScreenProps<'BoardDetails'>): ReactNode {
  const plan = usePlan();
  const boards = useBoards();
  const saved = boards.find(({ id }) => id === params.boardId);
  // Kept as it was opened, so that the screen holds still while it leaves after a deletion.
  const [board] = useState(() => saved ?? newBoard({ name: '', position: boards.length }));
  const isNew = board.id !== params.boardId;
  const toBoards = (): void => navigation.popTo('Boards');

  if (saved && !boardsInPlan(plan, boards).includes(saved)) {
    return (
      <Screen title="Board details">
        <ReadOnlyNotice
          text={`“${board.name}” is read-only without Premium. You can still delete it.`}
        />
        <DeleteButton {...boardDeletion(board)} onDeleted={toBoards} />
      </Screen>
    );
  }

  return (
    <BoardForm
      board={board}
      isNew={isNew}
      onSaved={() =>
        isNew ? navigation.replace('Board', { boardId: board.id }) : navigation.goBack()
      }
      onDeleted={toBoards}
    />
  );
}
