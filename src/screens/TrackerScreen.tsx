import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function TrackerScreen(): ReactNode {
  return <Screen title="Tracker" />;
}
