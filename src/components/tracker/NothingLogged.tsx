import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function NothingLogged(): ReactNode {
  return (
    <EmptyState
      picture="mascot-resting"
      title="No check-ins for these days"
      message="This fills in as you add them. Earlier ones are still in the Tracker’s list."
    />
  );
}
