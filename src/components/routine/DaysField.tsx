import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { CHOOSE_A_DAY, type StepValues } from '@/services/routine/stepForm';
import { DAY_SETS, daysInWords, toggleDay, WEEK } from '@/services/routine/weekdays';

export function DaysField({ control }: { control: Control<StepValues> }): ReactNode {
  const { value: chosen, onChange } = useController({ control, name: 'weekdays' }).field;
  const inWords = daysInWords(chosen);
  // Said at once, since this field may have scrolled away by the time that Save is tapped.
  const error = chosen.length === 0 ? CHOOSE_A_DAY : undefined;
  return (
    <Labelled label="Days" error={error}>
      <Wrap>
        {DAY_SETS.map(({ label, days }) => (
          <Chip
            key={label}
            label={label}
            icon={label === inWords ? Check : undefined}
            onPress={() => onChange(days)}
          />
        ))}
      </Wrap>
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
    </Labelled>
  );
}
