import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { Point } from '@/components/ui/Point';

export function RestoreHelp(): ReactNode {
  return (
    <>
      <Point icon={Archive}>
        Choose a file whose name starts with “Dayburrow backup”. It can come from any phone or
        tablet.
      </Point>
      <Point icon={Eye}>You will see what it holds before anything is replaced.</Point>
    </>
  );
}
