import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function BoardScreen(): ReactNode {
  return <Screen title="Board" />;
}
