import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useBurrow } from '@/hooks/useBurrow';
import { useOuting } from '@/hooks/useOuting';

import { ChoosePin } from './ChoosePin';

/** For a PIN that the device itself has lost, as Android can. A forgotten PIN never leads here. */
export function LostPin({ onSaved }: { onSaved(): void }): ReactNode {
  const { biometrics } = useBurrow().device;
  const outing = useOuting();
  const [isOwner, setIsOwner] = useState<boolean>();

  // A device with no screen lock has no owner to tell apart, and the family must not be shut out.
  const proveOwner = async (): Promise<boolean> =>
    (await biometrics.enrolled()) === 'none' || biometrics.confirmOwner('Choose a new PIN');

  if (isOwner) return <ChoosePin onSaved={onSaved} />;
  return (
    <>
      {isOwner === false && <Notice warning text="The device was not unlocked. Try again." />}
      <EmptyState
        picture="mascot-puzzled"
        title="This device has lost the PIN"
        message="Everything else is safe. Unlock with this device’s own screen lock to choose a new one."
      >
        <Button
          label="Choose a new PIN"
          onPress={() => outing(proveOwner).then(setIsOwner, () => setIsOwner(false))}
        />
      </EmptyState>
    </>
  );
}
