import ListChecks from 'lucide-react-native/icons/list-checks';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { useSetting } from '@/hooks/useChangeSettings';
import { usePlan } from '@/hooks/usePlan';
import { CYCLES } from '@/services/calm/breathing';
import { space } from '@/theme';

export default function CalmSettingsScreen(): ReactNode {
  const plan = usePlan();
  const [view, setView] = useSetting('routineView');
  const [cycles, setCycles] = useSetting('breathingCycles');
  const [speaks, setSpeaks] = useSetting('breathingVoice');
  const [buzzes, setBuzzes] = useSetting('breathingHaptic');

  return (
    <Screen title="Routine and breathing">
      <Section icon={ListChecks} title="Routine" flush>
        <Toggle
          label="First, Then"
          detail="Shows just two steps at a time, for when a whole day is too much."
          value={view === 'firstThen'}
          onChange={(on) => setView(on ? 'firstThen' : 'list')}
        />
      </Section>
      <Section icon={Wind} title="Box breathing" flush>
        <View style={{ padding: space.md, gap: space.md }}>
          {!plan.breathing && (
            <Notice text="Box breathing comes with Premium. In the free demo your child sees a picture of a lock." />
          )}
          <Stepper
            label="Cycles"
            hint="One cycle is in, hold, out and hold, 4 seconds each. Your child can choose more or fewer each time."
            value={cycles}
            onChange={setCycles}
            {...CYCLES}
          />
        </View>
        <Toggle
          label="Spoken cue"
          detail="Says when to breathe in, hold and breathe out."
          value={speaks}
          onChange={setSpeaks}
        />
        <Toggle
          label="Gentle buzz"
          detail="A light tap at each corner of the square."
          value={buzzes}
          onChange={setBuzzes}
        />
      </Section>
    </Screen>
  );
}
