import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function ImportBoardsScreen(): ReactNode {
  return <Screen title="ImportBoards" />;
}
