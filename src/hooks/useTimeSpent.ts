import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { isRunning, timeSpent, type Countdown } from '@/services/calm/countdown';

/**
 * The time that a countdown has run, for drawing with no render. It is read from the clock at
 * each frame, so neither Reduce Motion nor a spell in the background can put it out. It moves in
 * steps of `grainMs`, which spares a slow drawing the frames in which nothing would show.
 */
export function useTimeSpent(countdown: Countdown | null, grainMs = 1): SharedValue<number> {
  const inView = useIsFocused();
  const spent = useSharedValue(0);
  const frames = useFrameCallback(() => {
    if (countdown) spent.set(Math.floor(timeSpent(countdown, Date.now()) / grainMs) * grainMs);
  }, false);

  useEffect(() => {
    spent.set(countdown ? timeSpent(countdown, Date.now()) : 0);
    frames.setActive(inView && !!countdown && isRunning(countdown));
  }, [countdown, frames, inView, spent]);

  return spent;
}
