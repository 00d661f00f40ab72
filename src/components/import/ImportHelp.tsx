import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { Point } from '@/components/ui/Point';

export function ImportHelp(): ReactNode {
  return (
    <>
      <Point icon={LayoutGrid}>
        Bring in boards from Cboard, CoughDrop, AsTeRICS or your child’s therapist.
      </Point>
      <Point icon={FileDown}>
        Export them in Open Board Format: one .obz or .obf file, of up to 500 boards and 250 MB.
      </Point>
      <Point icon={Eye}>You will see what it holds before anything is added.</Point>
    </>
  );
}
