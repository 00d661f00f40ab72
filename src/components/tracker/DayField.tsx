import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, Wrap } from '@/components/ui/Chip';
import { useBurrow } from '@/hooks/useBurrow';
import { useToday } from '@/hooks/useToday';
import { localDate } from '@/services/calendar';
import { dayName, daysBefore } from '@/services/tracker/dates';
import type { CheckInValues } from '@/services/tracker/form';

export function DayField({ control }: { control: Control<CheckInValues> }): ReactNode {
  const { MomentPicker } = useBurrow().device;
  const { value: date, onChange } = useController({ control, name: 'date' }).field;
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const nearDays = [today, daysBefore(today, 1)];
  const isEarlier = !nearDays.includes(date);

  return (
    <>
      <Wrap role="radiogroup" aria-label="Day">
        {nearDays.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={dayName(day, today)}
            selected={day === date}
            onPress={() => {
              setPicking(false);
              onChange(day);
            }}
          />
        ))}
        <Chip
          role="radio"
          icon={CalendarDays}
          label={isEarlier ? dayName(date, today) : 'Earlier'}
          selected={isEarlier}
          onPress={() => setPicking(!picking)}
        />
      </Wrap>
      {picking && (
        <MomentPicker
          mode="date"
          label="Date"
          value={parseISO(date)}
          latest={parseISO(`${today}T23:59`)}
          onChange={(moment) => onChange(localDate(moment))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
