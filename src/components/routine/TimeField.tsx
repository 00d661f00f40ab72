import Clock from 'lucide-react-native/icons/clock';
import { useRef, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { useBurrow } from '@/hooks/useBurrow';
import { localTime, timeInWords } from '@/services/clock';
import type { StepValues } from '@/services/routine/stepForm';

const FIRST_GUESS = '08:00';
/** The picker needs a date. Today will not do: when the clocks go forward, it lacks an hour. */
const PLAIN_DAY = '2025-01-15';

export function TimeField({ control }: { control: Control<StepValues> }): ReactNode {
  const { MomentPicker, system } = useBurrow().device;
  const { value, onChange } = useController({ control, name: 'time' }).field;
  const [picking, setPicking] = useState(false);
  const isGuess = useRef(false);

  function toggle(): void {
    // Wheels report only a change, so the time that they open on must already be the value.
    if (!value) onChange(FIRST_GUESS);
    isGuess.current = !value;
    setPicking(!picking);
  }

  function choose(moment: Date): void {
    isGuess.current = false;
    onChange(localTime(moment));
  }

  function remove(): void {
    setPicking(false);
    onChange(null);
  }

  return (
    <Labelled label="Time" hint="Optional. A step is never marked as late.">
      <Wrap>
        <Button
          label={value ? `At ${timeInWords(value, system.uses24HourClock())}` : 'Add a time'}
          kind="secondary"
          icon={Clock}
          onPress={toggle}
        />
        {!!value && <Button label="Remove time" kind="plain" onPress={remove} />}
      </Wrap>
      {picking && (
        <MomentPicker
          mode="time"
          label="Time"
          value={new Date(`${PLAIN_DAY}T${value ?? FIRST_GUESS}:00`)}
          onChange={choose}
          onClose={() => (isGuess.current ? remove() : setPicking(false))}
        />
      )}
    </Labelled>
  );
}
