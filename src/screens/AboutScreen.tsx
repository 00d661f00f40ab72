import type { ReactNode } from 'react';

import { Passages } from '@/components/settings/Passages';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { CREDITS } from '@/services/legal/credits';

export default function AboutScreen(): ReactNode {
  const { version } = useBurrow().device.system;
  return (
    <Screen title="About">
      <EmptyState
        picture="mascot"
        title={`Dayburrow ${version}`}
        message="A home helper, not a medical device."
      />
      <Passages passages={CREDITS} />
    </Screen>
  );
}
