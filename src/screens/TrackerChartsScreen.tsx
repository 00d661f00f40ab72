import { useDeferredValue, useState, type ReactNode } from 'react';

import { Averages } from '@/components/tracker/Averages';
import { NothingLogged } from '@/components/tracker/NothingLogged';
import { PeriodChoice } from '@/components/tracker/PeriodChoice';
import { LeftOutNotice } from '@/components/tracker/TrackerNotices';
import { TrendChart } from '@/components/tracker/TrendChart';
import { Screen } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/useSummary';
import { WEEK } from '@/services/tracker/summary';

export default function TrackerChartsScreen(): ReactNode {
  const [length, setLength] = useState(WEEK);
  const { summary, unavailable } = useSummary(useDeferredValue(length));
  return (
    <Screen title="Charts">
      <PeriodChoice lengths={[WEEK, 30, 90]} value={length} onChange={setLength} />
      <LeftOutNotice unavailable={unavailable} />
      {summary?.daysLogged === 0 && <NothingLogged />}
      {!!summary?.daysLogged && (
        <>
          <Averages summary={summary} />
          {summary.trends.map((trend) => (
            <TrendChart key={trend.measure} trend={trend} />
          ))}
        </>
      )}
    </Screen>
  );
}
