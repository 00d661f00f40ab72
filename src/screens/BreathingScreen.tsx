import { useState, type ReactNode } from 'react';

import { BreathingCue } from '@/components/calm/BreathingCue';
import { BreathingSquare } from '@/components/calm/BreathingSquare';
import { BreathingStart } from '@/components/calm/BreathingStart';
import { CalmEnd } from '@/components/calm/CalmEnd';
import { CalmHeader } from '@/components/calm/CalmHeader';
import { CalmStage, useStage } from '@/components/calm/CalmStage';
import { RunButtons } from '@/components/calm/RunButtons';
import { VoicedScreen } from '@/components/calm/VoicedScreen';
import { useBreathing } from '@/hooks/useBreathing';
import { useSettings } from '@/hooks/useRecord';
import { isOver, isRunning } from '@/services/calm/countdown';
import type { ScreenProps } from '@/types/routes';

export default function BreathingScreen({ navigation }: ScreenProps<'Breathing'>): ReactNode {
  const [cycles, setCycles] = useState(useSettings().breathingCycles);
  const { countdown, start, pause, resume, stop } = useBreathing();
  const { figure } = useStage();
  const ended = !!countdown && isOver(countdown);

  return (
    <VoicedScreen header={<CalmHeader title="Breathing" onBack={navigation.goBack} />}>
      {!countdown && (
        <BreathingStart cycles={cycles} onCycles={setCycles} onStart={() => start(cycles)} />
      )}
      {countdown && !ended && (
        <CalmStage
          figure={<BreathingSquare countdown={countdown} size={figure} />}
          caption={<BreathingCue countdown={countdown} />}
        >
          <RunButtons
            subject="breathing"
            running={isRunning(countdown)}
            onPause={pause}
            onResume={resume}
            onStop={stop}
          />
        </CalmStage>
      )}
      {ended && <CalmEnd onAgain={stop} onLeave={navigation.goBack} />}
    </VoicedScreen>
  );
}
