import type { ReactNode } from 'react';

import { AskPin } from '@/components/lock/AskPin';
import { Screen } from '@/components/ui/Screen';
import { useBurrowState } from '@/hooks/useBurrow';

export default function ParentUnlockScreen(): ReactNode {
  const unlock = useBurrowState((state) => state.unlock);
  return (
    <Screen title="For grown-ups">
      <AskPin allowBiometrics onPass={unlock} />
    </Screen>
  );
}
