import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { counted } from '@/services/text';
import type { Tally } from '@/services/tracker/entries';
import { useTheme } from '@/theme';

import { AmountBar } from './AmountBar';
import { LIST_ICONS } from './listIcons';

const SHOWN = 5;

interface Props {
  list: 'challenges' | 'helps';
  /** Most frequent first. */
  tallies: Tally[];
}

export function FrequentEntries({ list, tallies }: Props): ReactNode {
  const { colors } = useTheme();
  const most = tallies[0]?.count;
  return (
    <Section icon={LIST_ICONS[list]} title={`Most frequent ${list}`}>
      {most === undefined ? (
        <Text tone="quiet">The {list} that you add to check-ins will be counted here.</Text>
      ) : (
        tallies
          .slice(0, SHOWN)
          .map(({ entry, count }) => (
            <AmountBar
              key={entry}
              label={entry}
              amount={counted(count, 'day')}
              name={`${entry}: ${counted(count, 'day')}`}
              fraction={count / most}
              color={colors.primary}
            />
          ))
      )}
    </Section>
  );
}
