import { useState, type ReactNode } from 'react';

import { AskPin } from '@/components/lock/AskPin';
import { ChoosePin } from '@/components/lock/ChoosePin';
import { Screen } from '@/components/ui/Screen';
import { useBurrowState } from '@/hooks/useBurrow';
import { useDeviceAnswer } from '@/hooks/useDeviceAnswer';
import { readSecurity } from '@/services/lock/pin';
import type { ScreenProps } from '@/types/routes';

export default function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const tell = useBurrowState((state) => state.tell);
  const [security] = useDeviceAnswer(readSecurity);
  const [passed, setPassed] = useState(false);

  function finish(): void {
    tell('Your PIN is changed.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Change PIN">
      {passed ? (
        <ChoosePin biometricEnabled={security?.biometricEnabled} onSaved={finish} />
      ) : (
        <AskPin note="First, the one you use now." onPass={() => setPassed(true)} />
      )}
    </Screen>
  );
}
