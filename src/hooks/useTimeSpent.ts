import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { isRunning, timeSpent, type Countdown } from '@/services/calm/countdown';

function spentByNow(countdown: Countdown | null, grainMs: number): number {
  'worklet';
  return countdown ? Math.floor(timeSpent(countdown, Date.now()) / grainMs) * grainMs : 0;
}

/**
 * The time that a countdown has run, for drawing with no render. It is read from the clock at
 * each frame, so neither Reduce Motion nor a spell in the background can put it out. It moves in
 * steps of `grainMs`, which spares a slow drawing the frames in which nothing would show.
 */
export function useTimeSpent(countdown: Countdown | null, grainMs = 1): SharedValue<number> {
  const moving = useIsFocused() && !!countdown && isRunning(countdown);
  const [atFirst] = useState(() => spentByNow(countdown, grainMs));
  const spent = useSharedValue(atFirst);
  const followed = useSharedValue(countdown);

  const onFrame = useCallback(() => {
    'worklet';
    spent.set(spentByNow(followed.get(), grainMs));
  }, [followed, grainMs, spent]);
  const frames = useFrameCallback(onFrame, false);

  useEffect(() => frames.setActive(moving), [frames, moving]);
  useEffect(() => {
    followed.set(countdown);
    spent.set(spentByNow(countdown, grainMs));
  }, [countdown, followed, grainMs, spent]);

  return spent;
}
