import { useCallback, useEffect, useState } from 'react';

import { LOCKOUT_MS, lockoutLeftMs, PIN_TRIES, readSecurity, tryPin } from '@/services/lock/pin';
import { counted } from '@/services/text';
import type { ParentSecurity } from '@/types/family';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';

const UNREADABLE = 'The PIN could not be checked. Try again.';
const COUNTDOWN_STEP_MS = 250;

export interface PinCheck {
  /** Undefined until it is read. Null where the device has lost the PIN. */
  security: ParentSecurity | null | undefined;
  lockedSeconds: number;
  problem: string | null;
  check(pin: string): void;
}

export function usePinCheck(onPass: () => void): PinCheck {
  const { device } = useBurrow();
  const [security, setSecurity] = useState<ParentSecurity | null>();
  const [lockedSeconds, setLockedSeconds] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  const show = useCallback((found: ParentSecurity | null) => {
    setSecurity(found);
    setLockedSeconds(found ? Math.ceil(lockoutLeftMs(found, Date.now()) / 1000) : 0);
  }, []);

  const read = useCallback(
    () => void readSecurity(device).then(show, () => setProblem(UNREADABLE)),
    [device, show],
  );
  useEffect(read, [read]);

  const isLockedOut = lockedSeconds > 0;
  useEffect(() => {
    if (!security || !isLockedOut) return;
    // Too long a wait means that the clock was put back, and reading cuts it down again.
    const countdown = setInterval(
      () => (lockoutLeftMs(security, Date.now()) > LOCKOUT_MS ? read() : show(security)),
      COUNTDOWN_STEP_MS,
    );
    return () => clearInterval(countdown);
  }, [security, isLockedOut, read, show]);

  const [check] = useOneAtATime(async (pin: string) => {
    const result = await tryPin(device, pin).catch(() => null);
    if (!result) return setProblem(UNREADABLE);
    if (result.passed) return onPass();
    show(result.security);
    const failed = result.security?.failedAttempts;
    const left = PIN_TRIES - (failed ?? 0);
    setProblem(failed ? `That is not the PIN. ${counted(left, 'try', 'tries')} left.` : null);
  });

  return { security, lockedSeconds, problem, check };
}
