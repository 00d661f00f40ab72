import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';

interface Props {
  subject: 'timer' | 'breathing';
  running: boolean;
  onPause(): void;
  onResume(): void;
  onStop(): void;
}

/** Pause and Go on are two buttons, since a second tap on one would take back the first. */
export function RunButtons({ subject, running, onPause, onResume, onStop }: Props): ReactNode {
  return (
    <>
      <KidButton label="Pause" icon={Pause} grow disabled={!running} onPress={onPause} />
      <KidButton
        label="Go on"
        icon={Play}
        grow
        primary={!running}
        disabled={running}
        onPress={onResume}
      />
      <KidButton label={`Stop ${subject}`} caption="Stop" icon={Square} grow onPress={onStop} />
    </>
  );
}
