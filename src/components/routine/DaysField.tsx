import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip, Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { CHOOSE_A_DAY, type StepValues } from '@/services/routine/stepForm';
import { DAY_SETS, toggleDay, WEEK } from '@/services/routine/weekdays';
import { space } from '@/theme';

export function DaysField({ control }: { control: Control<StepValues> }): ReactNode {
  const { value: chosen, onChange } = useController({ control, name: 'weekdays' }).field;
  // Said at once, since this field may have scrolled away by the time that Save is tapped.
  const error = chosen.length === 0 ? CHOOSE_A_DAY : undefined;
  return (
    <Labelled label="Days" error={error}>
      <Wrap role="group" aria-label="Days">
        {WEEK.map(({ value, label, name }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            name={name}
            selected={chosen.includes(value)}
            onPress={() => onChange(toggleDay(chosen, value))}
          />
        ))}
      </Wrap>
      <Wrap style={{ gap: 0 }}>
        {DAY_SETS.map(({ label, days }) => (
          <Button
            key={label}
            label={label}
            kind="plain"
            style={{ paddingHorizontal: space.sm }}
            onPress={() => onChange(days)}
          />
        ))}
      </Wrap>
    </Labelled>
  );
}
