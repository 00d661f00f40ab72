import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';

import { Comparisons } from '@/components/tracker/Comparisons';
import { FrequentEntries } from '@/components/tracker/FrequentEntries';
import { NothingLogged } from '@/components/tracker/NothingLogged';
import { PeriodChoice } from '@/components/tracker/PeriodChoice';
import { LeftOutNotice } from '@/components/tracker/TrackerNotices';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePatterns } from '@/hooks/usePatterns';
import { counted } from '@/services/text';

export default function TrackerPatternsScreen(): ReactNode {
  const [length, setLength] = useState(90);
  const { patterns, unavailable } = usePatterns(length);
  return (
    <Screen title="Patterns">
      <PeriodChoice lengths={[30, 90, 365]} value={length} onChange={setLength} />
      <LeftOutNotice unavailable={unavailable} />
      {patterns?.daysLogged === 0 && <NothingLogged />}
      {!!patterns?.daysLogged && (
        <>
          <Text size="small" tone="quiet">
            From {counted(patterns.daysLogged, 'day')} of check-ins. This shows what went together,
            not why.
          </Text>
          <FrequentEntries list="helps" tallies={patterns.helps} />
          <FrequentEntries list="challenges" tallies={patterns.challenges} />
          <Comparisons
            icon={Moon}
            title="Sleep"
            comparisons={patterns.sleep}
            between="after shorter and longer sleep"
          />
          <Comparisons
            icon={ListChecks}
            title="Routine"
            comparisons={patterns.routine}
            between="with more and fewer steps done"
          />
          <Comparisons
            icon={Tag}
            title="Tags"
            comparisons={patterns.tags}
            between="with and without a tag"
          />
        </>
      )}
    </Screen>
  );
}
