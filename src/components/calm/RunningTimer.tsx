import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { useBurrow } from '@/hooks/useBurrow';
import { useBeats } from '@/hooks/useCountdown';
import {
  clockFace,
  isRunning,
  SECOND_MS,
  timeSpent,
  type Countdown,
} from '@/services/calm/countdown';
import { DOUBLE_TAP_MS } from '@/services/routine/taps';

import { CalmStage, Caption, useStage } from './CalmStage';
import { CountdownRing } from './CountdownRing';
import { RunButtons } from './RunButtons';

function TimeLeft({ countdown }: { countdown: Countdown }): ReactNode {
  const face = clockFace(countdown.totalMs / SECOND_MS - useBeats(countdown, SECOND_MS));
  return (
    <View accessible role="timer" aria-label={`${face} left`}>
      <Caption>{face}</Caption>
    </View>
  );
}

interface Props {
  countdown: Countdown;
  picture: string;
  onStop(): void;
}

export function RunningTimer({ countdown, picture, onStop }: Props): ReactNode {
  const { pauseTimer, resumeTimer } = useBurrow().store.getState();
  const { figure } = useStage();
  // The buttons appear under the finger that began the timer, and its second tap is not for them.
  const onceBegun = (act: () => void) => (): void => {
    if (timeSpent(countdown, Date.now()) >= DOUBLE_TAP_MS) act();
  };
  return (
    <CalmStage
      figure={
        <CountdownRing countdown={countdown} size={figure}>
          <Picture path={picture} size={figure / 2} />
        </CountdownRing>
      }
      caption={<TimeLeft countdown={countdown} />}
    >
      <RunButtons
        subject="timer"
        running={isRunning(countdown)}
        onPause={onceBegun(pauseTimer)}
        onResume={resumeTimer}
        onStop={onceBegun(onStop)}
      />
    </CalmStage>
  );
}
