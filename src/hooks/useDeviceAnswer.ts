import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Device, SpeechVoice } from '@/services/device/Device';

import { useBurrow } from './useBurrow';

/**
 * Puts a question to the device when the screen opens. The answer is undefined until it first
 * comes, and null if asking failed.
 */
export function useDeviceAnswer<T>(
  question: (device: Device) => Promise<T>,
): [answer: T | null | undefined, askAgain: () => void] {
  const { device } = useBurrow();
  const [answer, setAnswer] = useState<T | null>();
  const [round, setRound] = useState(0);

  const ask = useEffectEvent(() => question(device).catch(() => null));
  useEffect(() => {
    let wanted = true;
    void ask().then((found) => wanted && setAnswer(found));
    return () => void (wanted = false);
  }, [round]);

  return [answer, useCallback(() => setRound((last) => last + 1), [])];
}

/** Whether the device knows a face or a finger. Undefined until it has said. */
export function useEnrolled(): boolean | undefined {
  const [level] = useDeviceAnswer(({ biometrics }) => biometrics.enrolled());
  return level === undefined ? undefined : level === 'biometric';
}

/** The offline voices, of which there are none without a speech engine. Undefined until known. */
export function useVoices(): SpeechVoice[] | undefined {
  const [voices] = useDeviceAnswer(({ speech }) => speech.voices());
  return voices === null ? [] : voices;
}
