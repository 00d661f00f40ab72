import Delete from 'lucide-react-native/icons/delete';
import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';
import { useBurrowState } from '@/hooks/useBurrow';

export function SpeakButton(): ReactNode {
  const saySentence = useBurrowState((state) => state.saySentence);
  return (
    <KidButton label="Speak all" caption="Speak" icon={Volume} primary onPress={saySentence} />
  );
}

export function EraseButtons({ grow }: { grow?: boolean }): ReactNode {
  const deleteLastWord = useBurrowState((state) => state.deleteLastWord);
  const clearSentence = useBurrowState((state) => state.clearSentence);
  return (
    <>
      <KidButton
        label="Delete last"
        caption="Delete"
        icon={Delete}
        grow={grow}
        onPress={deleteLastWord}
      />
      <KidButton label="Clear" icon={Trash} grow={grow} onPress={clearSentence} />
    </>
  );
}
