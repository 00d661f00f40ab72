import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Choice, Wrap } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { WrapButton } from '@/components/ui/WrapButton';
import { useBurrow } from '@/hooks/useBurrow';
import { usePlan } from '@/hooks/usePlan';
import type { RoutineDay } from '@/hooks/useRoutineDay';
import { useSave } from '@/hooks/useSave';
import { weekdayOf } from '@/services/routine/day';
import { clearTicks } from '@/services/routine/ticks';
import { WEEK } from '@/services/routine/weekdays';

/** Which steps the editor lists. A number is a weekday. */
export type Showing = 'all' | 'today' | number;

interface Props {
  day: RoutineDay;
  showing: Showing;
  onShow(showing: Showing): void;
}

export function EditorHeader({ day, showing, onShow }: Props): ReactNode {
  const navigation = useNavigation();
  const { confirm, tell } = useBurrow().store.getState();
  const plan = usePlan();
  const save = useSave();
  const count = day.routine.steps.length;
  const weekday = typeof showing === 'number' ? showing : (weekdayOf(day.date) + 1) % 7;

  async function clear(): Promise<void> {
    const agreed = await confirm({
      title: 'Clear today’s ticks?',
      message: 'Today’s routine will start again from its first step.',
      confirmLabel: 'Clear ticks',
    });
    if (agreed && (await save(clearTicks(day.date)))) tell('Today’s ticks are cleared.');
  }

  return (
    <>
      <Wrap>
        <WrapButton
          label="Ready-made"
          icon={Shapes}
          onPress={() => navigation.navigate('ReadyRoutines')}
        />
        <WrapButton
          label="Categories"
          icon={Tags}
          onPress={() => navigation.navigate('Categories')}
        />
      </Wrap>
      {count > plan.steps && (
        <Notice
          text={`In the demo your child sees the first ${plan.steps} steps. The rest are kept, read-only, until you subscribe.`}
        />
      )}
      {count > 0 && (
        <Choice<Showing>
          label="Show"
          options={[
            { value: 'all', label: 'All steps' },
            { value: 'today', label: 'Today' },
            { value: weekday, label: 'By day' },
          ]}
          value={showing}
          onChange={onShow}
        />
      )}
      {showing === weekday && (
        <Choice label="Day" options={WEEK} value={weekday} onChange={onShow} />
      )}
      {showing === 'today' && day.tickedIds.length > 0 && (
        <Button label="Clear today’s ticks" kind="secondary" icon={Eraser} onPress={clear} />
      )}
    </>
  );
}
