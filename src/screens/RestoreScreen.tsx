import type { ReactNode } from 'react';

import { BackupContents } from '@/components/backup/BackupContents';
import { BehindPin } from '@/components/backup/BehindPin';
import { RestoreHelp } from '@/components/backup/RestoreHelp';
import { ChooseFile } from '@/components/transfer/ChooseFile';
import { TransferProgress } from '@/components/transfer/TransferProgress';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePickedFile } from '@/hooks/usePickedFile';
import { usePlan } from '@/hooks/usePlan';
import { useTransfer } from '@/hooks/useTransfer';
import { checkBackup, type CheckedBackup } from '@/services/backup/checkBackup';
import { goesPastPlan, restoreBackup } from '@/services/backup/restoreBackup';
import type { Question } from '@/store/slices/messages';
import type { ScreenProps } from '@/types/routes';

const TITLE = 'Restore a backup';

const replaceQuestion = ({ summary }: CheckedBackup): Question => ({
  title: 'Replace what is here?',
  message: `The profile, boards, routine${summary.checkIns > 0 ? ', check-ins' : ''} and settings on this device will be replaced. This cannot be undone.`,
  confirmLabel: 'Replace',
  danger: true,
});

function RestoreBackup({
  isFirstRun,
  onDone,
}: {
  isFirstRun?: boolean;
  onDone(): void;
}): ReactNode {
  const burrow = useBurrow();
  const plan = usePlan();
  const transfer = useTransfer('backup', 'Nothing was changed.');
  const { found, choose } = usePickedFile(transfer, {
    title: 'Checking the backup',
    read: checkBackup,
  });

  const [restore] = useOneAtATime(async (backup: CheckedBackup) => {
    if (!isFirstRun && !(await burrow.store.getState().confirm(replaceQuestion(backup)))) return;
    await transfer.run('Restoring the backup', (job) =>
      restoreBackup(burrow, backup, job).then(onDone),
    );
  });

  const { running, problem } = transfer;
  if (running) return <TransferProgress title={TITLE} running={running} />;
  if (!found) {
    return (
      <ChooseFile title={TITLE} problem={problem} onChoose={choose}>
        <RestoreHelp />
      </ChooseFile>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Restore this backup" onPress={() => restore(found)} />}
    >
      {!!problem && <Notice warning text={problem} />}
      <BackupContents summary={found.summary} />
      {goesPastPlan(found.summary, plan) && (
        <Notice text="All of it comes back, but some is read-only without Premium. If you have paid before, restore your purchase in Subscription afterwards." />
      )}
      <Button label="Choose another file" kind="plain" onPress={choose} />
    </Screen>
  );
}

export default function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const { lock, refreshEntitlement, setStage, tell } = useBurrow().store.getState();
  const isFirstRun = useBurrowState((state) => state.stage !== 'ready');

  function openKidMode(): void {
    // Otherwise a paying family's child would have one board until the next unlock.
    void refreshEntitlement();
    lock();
    setStage('ready');
  }

  function returnToSettings(): void {
    tell('The backup is restored.');
    if (navigation.isFocused()) navigation.goBack();
  }

  // In first run the PIN has only just been typed.
  if (isFirstRun) return <RestoreBackup isFirstRun onDone={openKidMode} />;
  return (
    <BehindPin title={TITLE}>
      <RestoreBackup onDone={returnToSettings} />
    </BehindPin>
  );
}
