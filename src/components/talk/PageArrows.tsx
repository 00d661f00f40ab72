import ArrowDown from 'lucide-react-native/icons/arrow-big-down';
import ArrowUp from 'lucide-react-native/icons/arrow-big-up';
import type { ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';

interface Props {
  pages: number[];
  page: number;
  grow: boolean;
  onTurn(page: number): void;
}

/** Reaches the rows that do not fit, by taps alone. */
export function PageArrows({ pages, page, grow, onTurn }: Props): ReactNode {
  const above = pages[pages.indexOf(page) - 1];
  const below = pages[pages.indexOf(page) + 1];
  return (
    <>
      <KidButton
        label="Page up"
        caption="Up"
        icon={ArrowUp}
        grow={grow}
        disabled={above === undefined}
        onPress={() => onTurn(above ?? page)}
      />
      <KidButton
        label="Page down"
        caption="Down"
        icon={ArrowDown}
        grow={grow}
        disabled={below === undefined}
        onPress={() => onTurn(below ?? page)}
      />
    </>
  );
}
