import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { counted } from '@/services/text';

export function MissingFiles({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  const gone = counted(count, 'photo or clip', 'photos or clips');
  return (
    <Notice
      warning
      text={`This backup lacks ${gone} that had already gone from the device. Every tile and step is in it.`}
    />
  );
}
