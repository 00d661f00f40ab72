import Delete from 'lucide-react-native/icons/delete';
import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';
import { useBurrow } from '@/hooks/useBurrow';

export function SentenceButtons({ grow }: { grow?: boolean }): ReactNode {
  const { saySentence, deleteLastWord, clearSentence } = useBurrow().store.getState();
  return (
    <>
      <KidButton
        label="Speak all"
        caption="Speak"
        icon={Volume}
        primary
        grow={grow}
        onPress={saySentence}
      />
      <KidButton label="Delete last" caption="Delete" icon={Delete} onPress={deleteLastWord} />
      <KidButton label="Clear" icon={Trash} onPress={clearSentence} />
    </>
  );
}
