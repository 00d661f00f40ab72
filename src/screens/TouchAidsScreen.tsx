import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function TouchAidsScreen(): ReactNode {
  return <Screen title="TouchAids" />;
}
