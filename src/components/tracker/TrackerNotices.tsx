import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Held } from '@/services/records/records';

const LEFT_OUT = {
  unreadable:
    'Some days could not be read just now, so they are left out here. Close Dayburrow and open it again.',
  newer:
    'Some days were saved by a newer Dayburrow, so they are left out here. Update the app to see them.',
};

export function LeftOutNotice({ unavailable }: Pick<Held, 'unavailable'>): ReactNode {
  return unavailable ? <Notice warning text={LEFT_OUT[unavailable]} /> : null;
}

export function ReadOnlyNotice(): ReactNode {
  return (
    <Notice text="Your check-ins are still here to read or delete. Adding or changing one needs a subscription." />
  );
}
