import { useCallback, useEffect, useState } from 'react';

import { lockoutLeftMs, PIN_TRIES, readSecurity, tryPin } from '@/services/lock/pin';
import { counted } from '@/services/text';
import type { ParentSecurity } from '@/types/family';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';

const UNREADABLE = 'The PIN could not be checked. Try again.';

export interface PinCheck {
  /** Undefined until it is read. Null where the device has lost the PIN. */
  security: ParentSecurity | null | undefined;
  lockedSeconds: number;
  problem: string | null;
  check(pin: string): void;
}

export function usePinCheck(onPass: () => void): PinCheck {
  const { device } = useBurrow();
  const [found, setFound] = useState<{ security: ParentSecurity | null; leftMs: number }>();
  const [problem, setProblem] = useState<string | null>(null);

  const show = useCallback((security: ParentSecurity | null) => {
    setFound({ security, leftMs: security ? lockoutLeftMs(security, Date.now()) : 0 });
  }, []);

  useEffect(() => {
    readSecurity(device).then(show, () => setProblem(UNREADABLE));
  }, [device, show]);

  useEffect(() => {
    if (!found?.leftMs) return;
    const nextSecond = setTimeout(
      () => void readSecurity(device).then(show, () => show(found.security)),
      found.leftMs % 1000 || 1000,
    );
    return () => clearTimeout(nextSecond);
  }, [device, found, show]);

  const [check] = useOneAtATime(async (pin: string) => {
    const result = await tryPin(device, pin).catch(() => null);
    if (!result) return setProblem(UNREADABLE);
    if (result.passed) return onPass();
    show(result.security);
    const failed = result.security?.failedAttempts;
    const left = PIN_TRIES - (failed ?? 0);
    setProblem(failed ? `That is not the PIN. ${counted(left, 'try', 'tries')} left.` : null);
  });

  const lockedSeconds = Math.ceil((found?.leftMs ?? 0) / 1000);
  return { security: found?.security, lockedSeconds, problem, check };
}
