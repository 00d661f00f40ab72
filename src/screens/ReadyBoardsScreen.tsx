import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function ReadyBoardsScreen(): ReactNode {
  return <Screen title="ReadyBoards" />;
}
