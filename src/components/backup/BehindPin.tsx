import { useState, type ReactNode } from 'react';

import { AskPin } from '@/components/lock/AskPin';
import { Screen } from '@/components/ui/Screen';

interface Props {
  title: string;
  children: ReactNode;
}

/** A face or finger may have been the child's, so these screens wait for the typed PIN. */
export function BehindPin({ title, children }: Props): ReactNode {
  const [passed, setPassed] = useState(false);
  if (passed) return children;
  return (
    <Screen title={title}>
      <AskPin onPass={() => setPassed(true)} />
    </Screen>
  );
}
