import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';
import { Picture } from '@/components/ui/Picture';
import { libraryPath } from '@/services/pictures/paths';

import { CalmStage, Caption, useStage } from './CalmStage';

export function CalmEnd({ onAgain, onLeave }: { onAgain(): void; onLeave(): void }): ReactNode {
  const { figure } = useStage();
  return (
    <CalmStage
      figure={<Picture path={libraryPath('all-done')} size={figure} />}
      caption={<Caption>All done</Caption>}
    >
      <KidButton label="Again" icon={RotateCw} grow onPress={onAgain} />
      <KidButton label="OK" icon={Check} grow primary onPress={onLeave} />
    </CalmStage>
  );
}
