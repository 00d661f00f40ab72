import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress(): void;
}

/** A row that is one of several choices, for those that need more words than a chip holds. */
export function OptionRow({ selected, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const mark = selected ? (
    <CircleCheck color={colors.onPrimary} fill={colors.primary} size={28} />
  ) : (
    <Circle color={colors.outline} strokeWidth={1.5} size={28} />
  );
  return <Row {...row} role="radio" aria-checked={selected} trailing={mark} />;
}
