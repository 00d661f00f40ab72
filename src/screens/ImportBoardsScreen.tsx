import type { ReactNode } from 'react';

import { ImportHelp } from '@/components/import/ImportHelp';
import { SetPreview } from '@/components/import/SetPreview';
import { SetSummary } from '@/components/import/SetSummary';
import { ChooseFile } from '@/components/transfer/ChooseFile';
import { TransferProgress } from '@/components/transfer/TransferProgress';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePickedFile } from '@/hooks/usePickedFile';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import { useTransfer } from '@/hooks/useTransfer';
import { hasRoomForBoards } from '@/services/billing/plan';
import { addBoards } from '@/services/boards/edits';
import { readBoards, type BoardSet } from '@/services/import/readBoards';
import type { ScreenProps } from '@/types/routes';

const TITLE = 'Import boards';

export default function ImportBoardsScreen({ navigation }: ScreenProps<'ImportBoards'>): ReactNode {
  const burrow = useBurrow();
  const plan = usePlan();
  const present = useBoards();
  const transfer = useTransfer('import', 'No boards were added.');
  const { found: set, choose } = usePickedFile<BoardSet>(transfer, {
    title: 'Reading the boards',
    read: (file, job) => readBoards(burrow, file, job),
    release: (found) => found.release(),
  });

  const [add] = useOneAtATime(({ boards }: BoardSet) =>
    transfer.run('Adding the boards', async (job) => {
      await job.enterLastStep();
      await burrow.records.commit(addBoards(boards));
      const { id, name } = boards[0].board;
      burrow.store.getState().tell(`“${name}” is now a tab in Talk.`);
      if (navigation.isFocused()) navigation.replace('Board', { boardId: id });
    }),
  );

  const { running, problem } = transfer;
  if (running) return <TransferProgress title={TITLE} running={running} />;
  if (!set) {
    return (
      <ChooseFile title={TITLE} problem={problem} onChoose={choose}>
        <ImportHelp />
      </ChooseFile>
    );
  }

  const [first] = set.boards;
  const hasNamesake = present.some(({ name }) => name === first.board.name);
  const size = { boards: set.boards.length, tiles: set.tally.tiles };
  const fits = hasRoomForBoards(plan, present.length, size);
  const onAdd = (): void => (fits ? add(set) : navigation.navigate('Subscription'));
  return (
    <Screen title={TITLE} footer={<Button label="Add these boards" onPress={onAdd} />}>
      {!!problem && <Notice warning text={problem} />}
      {!fits && <Notice text="This is more than the free demo holds, so it needs Premium." />}
      {hasNamesake && (
        <Notice text="You already have a board with this name. It stays as it is, and this one is added too." />
      )}
      <SetPreview {...first} />
      <SetSummary set={set} />
      <Button label="Choose another file" kind="plain" onPress={choose} />
    </Screen>
  );
}
