import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function AddManyScreen(): ReactNode {
  return <Screen title="AddMany" />;
}
