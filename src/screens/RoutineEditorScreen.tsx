import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function RoutineEditorScreen(): ReactNode {
  return <Screen title="RoutineEditor" />;
}
