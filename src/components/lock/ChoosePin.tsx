import { useState, type ReactNode } from 'react';

import { useBurrow } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { setPin } from '@/services/lock/pin';

import { PinPad } from './PinPad';

interface Props {
  /** Carries the biometric switch over from the PIN being replaced. */
  biometricEnabled?: boolean;
  onSaved(): void;
}

/** Takes a new PIN twice and saves it. */
export function ChoosePin({ biometricEnabled, onSaved }: Props): ReactNode {
  const { device } = useBurrow();
  const [first, setFirst] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const [save] = useOneAtATime((pin: string) =>
    setPin(device, pin, biometricEnabled).then(onSaved, () =>
      setProblem('The PIN was not saved. Free some space on this device and type it again.'),
    ),
  );

  function enter(pin: string): void {
    if (pin === first) return save(pin);
    setProblem(first === null ? null : 'Those two did not match. Start again.');
    setFirst(first === null ? pin : null);
  }

  return (
    <PinPad
      prompt={first === null ? 'Choose a PIN of 4 to 6 digits' : 'Type the PIN again'}
      note="If you forget it, only reinstalling resets it, and that erases what is in the app."
      problem={problem}
      onEnter={enter}
    />
  );
}
