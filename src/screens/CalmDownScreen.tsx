import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function CalmDownScreen(): ReactNode {
  return <Screen title="CalmDown" />;
}
