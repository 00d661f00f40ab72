import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useBurrow } from '@/hooks/useBurrow';
import { useEnrolled } from '@/hooks/useDeviceAnswer';
import { usePinCheck } from '@/hooks/usePinCheck';
import { counted } from '@/services/text';

import { LostPin } from './LostPin';
import { PinPad } from './PinPad';

interface Props {
  note?: string;
  /** Only for unlocking. Any face on the device passes, so graver things need the typed PIN. */
  allowBiometrics?: boolean;
  onPass(): void;
}

/** Asks for the PIN. Wrong tries count towards the one lockout, wherever they are typed. */
export function AskPin({ note, allowBiometrics, onPass }: Props): ReactNode {
  const { biometrics } = useBurrow().device;
  const { security, lockedSeconds, problem, check } = usePinCheck(onPass);
  const isLockedOut = lockedSeconds > 0;
  const isEnrolled = useEnrolled();
  const canScan = !!allowBiometrics && !!isEnrolled && !!security?.biometricEnabled && !isLockedOut;

  async function scan(): Promise<void> {
    if (await biometrics.scan('Unlock parent mode').catch(() => false)) onPass();
  }

  const hasBeenRead = security !== undefined && isEnrolled !== undefined;
  const offerScan = useEffectEvent(() => canScan && void scan());
  useEffect(() => void (hasBeenRead && offerScan()), [hasBeenRead]);

  useEffect(() => {
    if (isLockedOut) AccessibilityInfo.announceForAccessibility('Too many tries. Wait a minute.');
  }, [isLockedOut]);

  if (security === null) return <LostPin onSaved={onPass} />;
  return (
    <PinPad
      prompt="Enter your PIN"
      note={note}
      disabled={isLockedOut}
      problem={
        isLockedOut ? `Too many tries. Try again in ${counted(lockedSeconds, 'second')}.` : problem
      }
      otherWay={
        canScan && <Button label="Face or finger" kind="plain" icon={ScanFace} onPress={scan} />
      }
      onEnter={check}
    />
  );
}
