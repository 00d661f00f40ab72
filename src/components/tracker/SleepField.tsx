import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecord';
import { monthOf } from '@/services/calendar';
import { counted } from '@/services/text';
import { sleepOn } from '@/services/tracker/days';
import { SLEEP_OF_THE_DAY, type CheckInValues } from '@/services/tracker/form';
import { LONGEST_SLEEP } from '@/services/tracker/measures';
import { checkInsRecord } from '@/services/tracker/records';

import { Scale, ScaleStep } from './Scale';

const WHOLE_HOURS = Array.from({ length: LONGEST_SLEEP + 1 }, (_, hour) => hour);

/** The most steps to a row that leave each one large enough for a thumb. */
function stepsAcross(windowWidth: number): number {
  if (windowWidth >= 600) return 9;
  return windowWidth >= 360 ? 6 : 5;
}

interface Props {
  control: Control<CheckInValues>;
  /** The check-in being edited, if any. */
  ownId?: string;
}

/** One tap for the hours, and a second for a half. */
export function SleepField({ control, ownId }: Props): ReactNode {
  const across = stepsAcross(useWindowDimensions().width);
  const { value, onChange } = useController({ control, name: 'sleepHours' }).field;
  const date = useWatch({ control, name: 'date' });
  const others = useRecord(checkInsRecord(monthOf(date)))?.filter(({ id }) => id !== ownId);
  const alreadyLogged = sleepOn(date, others ?? []);

  const hours = value === SLEEP_OF_THE_DAY ? alreadyLogged : value;
  const whole = hours === null ? null : Math.floor(hours);
  const hasHalf = hours !== whole;

  return (
    <Scale
      label="Sleep"
      chosen={hours === null ? undefined : counted(hours, 'hour')}
      beneath={
        <Text size="caption" tone="quiet">
          {alreadyLogged === null
            ? 'Hours slept the night before.'
            : `This day already has ${counted(alreadyLogged, 'hour')}. Its latest check-in is the one that counts.`}
        </Text>
      }
    >
      {WHOLE_HOURS.map((hour) => (
        <ScaleStep
          key={hour}
          name={counted(hour, 'hour')}
          across={across}
          selected={hour === whole}
          onPress={() => onChange(hour === value ? null : hour)}
        >
          <Text tone={hour === whole ? 'onPrimary' : 'text'}>{hour}</Text>
        </ScaleStep>
      ))}
      <ScaleStep
        role="checkbox"
        name="And a half"
        across={across}
        selected={hasHalf}
        disabled={whole === null || whole === LONGEST_SLEEP}
        onPress={() => onChange((whole ?? 0) + (hasHalf ? 0 : 0.5))}
      >
        <Text bold tone={hasHalf ? 'onPrimary' : 'primary'}>
          +½
        </Text>
      </ScaleStep>
    </Scale>
  );
}
