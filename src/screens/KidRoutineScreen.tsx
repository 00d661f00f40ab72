import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function KidRoutineScreen(): ReactNode {
  return <Screen title="KidRoutine" />;
}
