import { useState, type ReactNode } from 'react';

import { AskPin } from '@/components/lock/AskPin';
import { Screen } from '@/components/ui/Screen';
import { Waiting } from '@/components/ui/Waiting';
import { useBurrow } from '@/hooks/useBurrow';
import { useDeletion } from '@/hooks/useDeletion';
import { DELETIONS } from '@/services/settings/deletions';
import type { ScreenProps } from '@/types/routes';

export default function DeleteDataScreen({
  navigation,
  route,
}: ScreenProps<'DeleteData'>): ReactNode {
  const { deletion } = route.params;
  const { label, question, warning, confirmLabel, done } = DELETIONS[deletion];
  const { store } = useBurrow();
  const runDeletion = useDeletion();
  const [deleting, setDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const { confirm, tell } = store.getState();
    if (await confirm({ title: question, message: warning, confirmLabel, danger: true })) {
      setDeleting(true);
      if (await runDeletion(deletion)) tell(done);
    }
    // The lock and the return to first run each take the whole stack away.
    const { unlocked, stage } = store.getState();
    if (unlocked && stage === 'ready' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={label}>
      {deleting ? (
        <Waiting label="Deleting" />
      ) : (
        <AskPin note="Nothing is deleted until you confirm." onPass={confirmAndDelete} />
      )}
    </Screen>
  );
}
