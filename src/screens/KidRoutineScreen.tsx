import type { ReactNode } from 'react';

import { VoicedScreen } from '@/components/calm/VoicedScreen';
import { DayList } from '@/components/routine/DayList';
import { DayProgress } from '@/components/routine/DayProgress';
import { FirstThen } from '@/components/routine/FirstThen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSettings } from '@/hooks/useRecord';
import { useRoutineDay } from '@/hooks/useRoutineDay';
import { useTicking } from '@/hooks/useTicking';

export default function KidRoutineScreen(): ReactNode {
  const day = useRoutineDay();
  const ticking = useTicking(day);
  const Steps = useSettings().routineView === 'firstThen' ? FirstThen : DayList;

  if (day.steps.length === 0) {
    return (
      <VoicedScreen>
        {day.state === 'read' && <EmptyState title="No steps yet — ask a grown-up to add some." />}
        {day.state === 'unreadable' && (
          <EmptyState
            picture="mascot-puzzled"
            title={'The steps won’t open —\nask a grown-up for help.'}
          />
        )}
      </VoicedScreen>
    );
  }
  return (
    <VoicedScreen
      header={
        <DayProgress done={ticking.doneIds.size} total={day.steps.length} onUndo={ticking.undo} />
      }
    >
      <Steps key={day.date} day={day} ticking={ticking} />
    </VoicedScreen>
  );
}
