import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import { localDate } from '@/services/calendar';
import type { MomentPickerProps } from '@/services/device/Device';
import { radius, target, useTheme } from '@/theme';

/** The browser's own date and time input, since datetimepicker draws nothing here. */
export function MomentInput({
  mode,
  label,
  value,
  latest,
  onChange,
}: MomentPickerProps): ReactNode {
  const { colors, edge, text } = useTheme();
  const { fontFamily, fontSize } = text('body');
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'time' ? lightFormat(value, 'HH:mm') : localDate(value)}
      max={latest && localDate(latest)}
      onChange={({ target: input }) => {
        if (!input.value || !input.validity.valid) return;
        onChange(
          new Date(mode === 'time' ? `${localDate(value)}T${input.value}` : `${input.value}T12:00`),
        );
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: target.parent,
        padding: '0 12px',
        fontFamily,
        fontSize,
        color: colors.text,
        border: `${edge}px solid ${colors.outline}`,
        borderRadius: radius.md,
      }}
    />
  );
}
