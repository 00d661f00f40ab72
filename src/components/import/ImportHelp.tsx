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
        In the other app, export them in Open Board Format. The file’s name ends in .obz or .obf.
      </Point>
      <Point icon={Eye}>You will see what it holds before anything is added.</Point>
    </>
  );
}
