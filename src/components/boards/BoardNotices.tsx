import type { ReactNode } from 'react';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Notice } from '@/components/ui/Notice';

export function ReadOnlyNotice({ text }: { text: string }): ReactNode {
  return (
    <Notice text={text}>
      <SubscriptionButton />
    </Notice>
  );
}
