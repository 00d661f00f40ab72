import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function BoardsScreen(): ReactNode {
  return <Screen title="Boards" />;
}
