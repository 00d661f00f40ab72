import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';

import { BackupChoices } from '@/components/backup/BackupChoices';
import { BehindPin } from '@/components/backup/BehindPin';
import { MissingFiles } from '@/components/backup/MissingFiles';
import { TransferProgress } from '@/components/transfer/TransferProgress';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useOuting } from '@/hooks/useOuting';
import { useTransfer } from '@/hooks/useTransfer';
import { backupName, saveBackup, type SavedBackup } from '@/services/backup/saveBackup';
import type { ScreenProps } from '@/types/routes';

const TITLE = 'Save a backup';

function SaveBackup({ onDone }: { onDone(): void }): ReactNode {
  const burrow = useBurrow();
  const outing = useOuting();
  const { running, problem, run, fail } = useTransfer('backup', 'No backup was saved.');
  const [withCheckIns, setWithCheckIns] = useState(false);
  const [saved, setSaved] = useState<SavedBackup>();

  const [save] = useOneAtATime(async () => {
    const document = await outing(() => burrow.device.documents.create(backupName())).catch(fail);
    if (!document) return;
    await run('Saving the backup', async (job) =>
      setSaved(await saveBackup(burrow, document, { withCheckIns }, job)),
    );
  });

  if (saved) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={onDone} />}>
        <MissingFiles count={saved.missingFiles} />
        <EmptyState
          picture="mascot"
          title="Backup saved"
          message="It is called “Dayburrow backup”, with today’s date. Keep a copy away from this device too."
        />
      </Screen>
    );
  }
  if (running) return <TransferProgress title={TITLE} running={running} />;
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Choose a folder" icon={FolderOpen} onPress={save} />}
    >
      {!!problem && <Notice warning text={problem} />}
      <BackupChoices withCheckIns={withCheckIns} onChange={setWithCheckIns} />
    </Screen>
  );
}

export default function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  return (
    <BehindPin title={TITLE}>
      <SaveBackup onDone={navigation.goBack} />
    </BehindPin>
  );
}
