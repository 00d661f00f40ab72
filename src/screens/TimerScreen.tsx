import { useLayoutEffect, type ReactNode } from 'react';

import { CalmEnd } from '@/components/calm/CalmEnd';
import { CalmHeader } from '@/components/calm/CalmHeader';
import { MinuteChoices } from '@/components/calm/MinuteChoices';
import { RunningTimer } from '@/components/calm/RunningTimer';
import { VoicedScreen } from '@/components/calm/VoicedScreen';
import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import { useTimerOf } from '@/hooks/useCountdown';
import { usePlan } from '@/hooks/usePlan';
import { isOver, MINUTE_MS } from '@/services/calm/countdown';
import { libraryPath } from '@/services/pictures/paths';
import { routineRecord } from '@/services/routine/records';
import { savedData } from '@/store/held';
import type { ScreenProps } from '@/types/routes';

export default function TimerScreen({ navigation, route }: ScreenProps<'Timer'>): ReactNode {
  const { stepId } = route.params;
  const { startTimer, stopTimer, hideToast } = useBurrow().store.getState();
  const plan = usePlan();
  const step = useBurrowState((state) =>
    savedData(state, routineRecord).steps.find(({ id }) => id === stepId),
  );
  const countdown = useTimerOf(stepId);
  const ended = !!countdown && isOver(countdown);

  useLayoutEffect(() => {
    // The message that the timer has finished is for a child who is on another screen.
    if (ended && navigation.isFocused()) hideToast();
  }, [ended, hideToast, navigation]);

  function leave(): void {
    navigation.goBack();
    stopTimer();
  }

  return (
    <VoicedScreen header={<CalmHeader title={step?.label ?? 'Timer'} onBack={navigation.goBack} />}>
      {!countdown && !stepId && (
        <MinuteChoices
          choices={plan.timerMinutes}
          onChoose={(minutes) => startTimer(minutes, stepId)}
        />
      )}
      {countdown && !ended && (
        <RunningTimer
          countdown={countdown}
          picture={step?.imagePath ?? libraryPath(step ? 'sand-timer' : 'home-calm')}
          onStop={leave}
        />
      )}
      {ended && (
        <CalmEnd
          onAgain={() => startTimer(countdown.totalMs / MINUTE_MS, stepId)}
          onLeave={navigation.goBack}
        />
      )}
    </VoicedScreen>
  );
}
