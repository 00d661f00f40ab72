import type { ReactNode } from 'react';

import { Chip, Wrap } from '@/components/ui/Chip';

interface Props {
  /** In days. */
  lengths: readonly number[];
  value: number;
  onChange(length: number): void;
}

export function PeriodChoice({ lengths, value, onChange }: Props): ReactNode {
  return (
    <Wrap role="radiogroup" aria-label="Period">
      {lengths.map((length) => (
        <Chip
          key={length}
          role="radio"
          label={length === 365 ? 'Year' : `${length} days`}
          selected={length === value}
          onPress={() => onChange(length)}
        />
      ))}
    </Wrap>
  );
}
