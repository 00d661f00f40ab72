import { zodResolver } from '@hookform/resolvers/zod';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LockTip } from '@/components/firstRun/LockTip';
import { WelcomeNote } from '@/components/firstRun/WelcomeNote';
import { AskPin } from '@/components/lock/AskPin';
import { ChoosePin } from '@/components/lock/ChoosePin';
import { ChildFields } from '@/components/profile/ChildFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useSave } from '@/hooks/useSave';
import { profileForm, welcomeChild, type ProfileValues } from '@/services/family/profile';
import type { ScreenProps } from '@/types/routes';

type Step = 'note' | 'pin' | 'child' | 'tip';

const STEP_BEFORE: Partial<Record<Step, Step>> = { pin: 'note', tip: 'child' };

/** One screen for all the steps, so that the name and photo outlast the lock falling. */
export default function FirstRunScreen({ navigation }: ScreenProps<'FirstRun'>): ReactNode {
  const { setStage, unlock, lock } = useBurrow().store.getState();
  const needsPin = useBurrowState((state) => state.stage === 'needsPin');
  const unlocked = useBurrowState((state) => state.unlocked);
  const save = useSave();
  const [step, setStep] = useState<Step>(needsPin ? 'note' : 'child');
  // A family that has been here before, as after deleting everything, is asked about the samples.
  const [isReturning] = useState(!needsPin);
  const [withSamples, setWithSamples] = useState(true);
  const { control, handleSubmit } = useForm<ProfileValues>({
    resolver: zodResolver(profileForm),
    defaultValues: { name: '', photoPath: null },
  });

  const stepBefore = STEP_BEFORE[step];
  const back = stepBefore ? () => setStep(stepBefore) : null;
  useAndroidBack(back);

  function afterPin(): void {
    setStep('child');
    setStage('needsChild');
    unlock();
  }

  const toTip = (): void => void handleSubmit(() => setStep('tip'))();

  const [finish, finishing] = useOneAtATime(() =>
    handleSubmit(async (child) => {
      if (!(await save(welcomeChild(child, withSamples)))) return;
      lock();
      setStage('ready');
    })(),
  );

  if (step === 'note') {
    return (
      <Screen
        title="Dayburrow"
        onBack={null}
        footer={<Button label="Get started" onPress={() => setStep('pin')} />}
      >
        <WelcomeNote />
      </Screen>
    );
  }
  if (step === 'pin') {
    return (
      <Screen title="Your parent PIN" onBack={back}>
        <ChoosePin onSaved={afterPin} />
      </Screen>
    );
  }
  if (!unlocked) {
    return (
      <Screen title="Finish setting up" onBack={null}>
        <AskPin onPass={unlock} />
      </Screen>
    );
  }
  if (step === 'tip') {
    return (
      <Screen
        title="Your way back in"
        onBack={back}
        footer={<Button label="Finish" busy={finishing} onPress={finish} />}
      >
        <LockTip />
      </Screen>
    );
  }
  return (
    <Screen
      title="Who is this for?"
      onBack={null}
      footer={<Button label="Continue" onPress={toTip} />}
    >
      <ChildFields control={control} onSubmit={toTip} />
      {isReturning && (
        <Card flush>
          <Toggle
            label="Start with the samples"
            detail="12 first words and a morning routine"
            value={withSamples}
            onChange={setWithSamples}
          />
        </Card>
      )}
      <Button
        label="Restore a backup"
        kind="plain"
        icon={ArchiveRestore}
        onPress={() => navigation.navigate('Restore')}
      />
    </Screen>
  );
}
