import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Stepper } from '@/components/ui/Stepper';
import { usePlan } from '@/hooks/usePlan';
import { lengthsOnOffer, type StepValues } from '@/services/routine/stepForm';

export function LengthField({
  control,
  saved,
}: {
  control: Control<StepValues>;
  saved: number | null;
}): ReactNode {
  const plan = usePlan();
  const { value, onChange } = useController({ control, name: 'minutes' }).field;
  const lengths = lengthsOnOffer(plan, saved);
  const limit = plan.premium
    ? ''
    : ` In the demo it runs for up to ${plan.longestStepMinutes} minutes.`;
  return (
    <Stepper
      label="Length"
      hint={`Gives the step a timer that your child can start.${limit}`}
      value={lengths.filter((minutes) => minutes <= (value ?? 0)).length - 1}
      min={0}
      max={lengths.length - 1}
      format={() => (value ? `${value} min` : 'No timer')}
      onChange={(index) => onChange(lengths[index] || null)}
    />
  );
}
