import type { ReactNode } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { useBurrow } from '@/hooks/useBurrow';
import { useDeviceAnswer, useEnrolled } from '@/hooks/useDeviceAnswer';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useOuting } from '@/hooks/useOuting';
import { readSecurity, setBiometricUnlock } from '@/services/lock/pin';
import { explainSaveFailure } from '@/services/records/saveFailure';

export function BiometricToggle(): ReactNode {
  const { device, store } = useBurrow();
  const { tell } = store.getState();
  const outing = useOuting();
  const isEnrolled = useEnrolled();
  const [security, readAgain] = useDeviceAnswer(readSecurity);
  const isOn = !!security?.biometricEnabled;

  // A first scan here means that the system asks for its permission now, and never in Kid mode.
  const scan = (): Promise<boolean> =>
    device.biometrics.scan('Turn on biometric unlock').catch(() => false);

  const [change] = useOneAtATime(async (wanted: boolean) => {
    if (wanted && !(await outing(scan))) {
      return tell('No face or finger was recognised, so this is still off. Try again.');
    }
    await setBiometricUnlock(device, wanted).then(readAgain, (error: unknown) =>
      tell(explainSaveFailure(error)),
    );
  });

  return (
    <Toggle
      label="Biometric unlock"
      detail={
        isEnrolled === false
          ? 'Not available until a face or finger is set up in this device’s settings.'
          : 'Any face or finger saved on this device can unlock the app, your child’s too.'
      }
      value={isOn}
      disabled={!isOn && !isEnrolled}
      onChange={change}
    />
  );
}
