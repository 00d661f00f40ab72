import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function SubscriptionScreen(): ReactNode {
  return <Screen title="Subscription" />;
}
