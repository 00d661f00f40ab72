import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function FindWordScreen(): ReactNode {
  return <Screen title="FindWord" />;
}
