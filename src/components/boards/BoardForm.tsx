import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PictureField } from '@/components/media/PictureField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import { boardsInPlan } from '@/services/billing/plan';
import { boardForm, boardValues, changeBoard, createBoard } from '@/services/boards/boardForm';
import type { Board } from '@/types/talk';

import { BoardShape } from './BoardShape';
import { boardDeletion } from './deletions';

interface Props {
  board: Board;
  isNew: boolean;
  onSaved(): void;
  onDeleted(): void;
}

export function BoardForm({ board, isNew, onSaved, onDeleted }: Props): ReactNode {
  const plan = usePlan();
  const { form, submit, saving, abandon } = useDraftForm({
    schema: boardForm(board),
    defaults: boardValues(board),
    edit: (values) => (isNew ? createBoard : changeBoard)(board, values, plan),
    onSaved,
    onAbandoned: onDeleted,
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { value: inTabs, onChange: setInTabs } = useController({ control, name: 'inTabs' }).field;
  const otherTab = boardsInPlan(plan, useBoards()).find(
    (each) => each.inTabs && each.id !== board.id,
  );
  const isOnlyTab = inTabs && !otherTab;

  return (
    <Screen
      title={isNew ? 'New board' : 'Board details'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus={isNew}
          enterKeyHint="done"
        />
        <PictureField
          control={control}
          name="imagePath"
          label={name}
          title="Tab picture"
          libraryOnly
        />
      </Card>
      <BoardShape control={control} board={board} />
      <Card flush>
        <Toggle
          label="Show as a tab"
          detail={
            isOnlyTab
              ? 'Talk needs at least one tab.'
              : 'Without a tab, this board needs a tile that opens it.'
          }
          disabled={isOnlyTab}
          value={inTabs}
          onChange={setInTabs}
        />
      </Card>
      {!isNew && <DeleteButton {...boardDeletion(board)} onDeleted={abandon} />}
    </Screen>
  );
}
