import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { beginBreathing, pauseBreathing } from '@/services/calm/breathing';
import { isOver, isRunning, resume, type Countdown } from '@/services/calm/countdown';
import { watchCountdown } from '@/services/calm/watchCountdown';

import { useBurrow } from './useBurrow';

interface Breathing {
  countdown: Countdown | null;
  start(cycles: number): void;
  pause(): void;
  resume(): void;
  stop(): void;
}

/** Unlike the timer, breathing is followed by eye, so it waits while the child is elsewhere. */
export function useBreathing(): Breathing {
  const { device, voice } = useBurrow();
  const navigation = useNavigation();
  const [countdown, setCountdown] = useState<Countdown | null>(null);
  const pause = useCallback(
    () => setCountdown((now) => now && pauseBreathing(now, Date.now())),
    [],
  );

  useEffect(() => {
    if (!countdown || !isRunning(countdown)) return;
    const stops = [
      navigation.addListener('blur', pause),
      device.system.onPresence((presence) => presence === 'background' && pause()),
      watchCountdown(device.system, countdown, (next) => {
        if (isOver(next)) voice.chime();
        setCountdown(next);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [countdown, device, navigation, pause, voice]);

  return {
    countdown,
    start: (cycles) => setCountdown(beginBreathing(cycles, Date.now())),
    pause,
    resume: () => setCountdown(countdown && resume(countdown, Date.now())),
    stop: () => setCountdown(null),
  };
}
