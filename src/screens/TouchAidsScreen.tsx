import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { TimedAid } from '@/components/words/TimedAid';
import { TouchTrial } from '@/components/words/TouchTrial';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSettings } from '@/hooks/useRecord';
import { HOLD, holdToSelect, ignoreRepeats, REPEATS, selectOnTouch } from '@/services/touch/aids';

export default function TouchAidsScreen(): ReactNode {
  const aids = useSettings();
  const change = useChangeSettings();

  // The trial is in the footer, where a finger that drifts cannot be taken for a scroll.
  return (
    <Screen title="Touch aids" footer={<TouchTrial />}>
      <Text tone="quiet">If tapping is hard, change how the tiles in Talk answer a finger.</Text>
      <TimedAid
        setting="holdMs"
        label="Hold to select"
        detail="For a hand that brushes other tiles. A held tile fills up, then speaks."
        lengthLabel="Hold for"
        range={HOLD}
        onSwitch={(on) => change(holdToSelect(on))}
      />
      <Card flush>
        <Toggle
          label="Select on touch"
          detail="For a finger that is slow to lift. A tile speaks at once, with no hold."
          value={aids.selectOnTouch}
          onChange={(on) => change(selectOnTouch(on))}
        />
      </Card>
      <TimedAid
        setting="ignoreRepeatsMs"
        label="Ignore repeats"
        detail="For a finger that bounces. A tile rests after it speaks, but the others still answer."
        lengthLabel="Rest for"
        range={REPEATS}
        onSwitch={(on) => change(ignoreRepeats(on))}
      />
    </Screen>
  );
}
