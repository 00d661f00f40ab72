import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KidButton } from '@/components/kid/KidButton';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { useKidArea } from '@/hooks/useKidArea';
import { space } from '@/theme';

export function CalmHeader({ title, onBack }: { title: string; onBack?(): void }): ReactNode {
  const { width, button, tablet } = useKidArea();
  const room = width - (onBack ? 3 : 2) * (button + space.sm);
  return (
    <>
      {onBack && <KidButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <View accessible role="heading" aria-label={title} style={{ justifyContent: 'center' }}>
        <FittedLabel width={room} height={button} size={tablet ? 32 : 24}>
          {title}
        </FittedLabel>
      </View>
    </>
  );
}
