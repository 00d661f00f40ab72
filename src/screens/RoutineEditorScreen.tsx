import Plus from 'lucide-react-native/icons/plus';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';

import { EditorHeader, type Showing } from '@/components/routine/EditorHeader';
import { StepRow } from '@/components/routine/StepRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IfReadable } from '@/components/ui/IfReadable';
import { ReorderList } from '@/components/ui/ReorderList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlan';
import { useRoutineDay } from '@/hooks/useRoutineDay';
import { useSave } from '@/hooks/useSave';
import { hasRoom, stepsInPlan } from '@/services/billing/plan';
import { stepsOfWeekday, weekdayOf } from '@/services/routine/day';
import { routineRecord } from '@/services/routine/records';
import { moveStep } from '@/services/routine/steps';
import type { ScreenProps } from '@/types/routes';

const ABOUT_MOVING =
  'Hold the dots to drag a step, or tap them to move it. Under Today you can skip a step or clear the ticks.';
const ABOUT_SKIPPING = 'A skipped step comes back on its next day. Ticks start afresh at midnight.';

export default function RoutineEditorScreen({
  navigation,
}: ScreenProps<'RoutineEditor'>): ReactNode {
  const day = useRoutineDay();
  const plan = usePlan();
  const save = useSave();
  const [chosen, show] = useState<Showing>('all');

  const { steps } = day.routine;
  const showing = steps.length > 0 ? chosen : 'all';
  const weekday = showing === 'today' ? weekdayOf(day.date) : showing;
  const listed = weekday === 'all' ? steps : stepsOfWeekday(weekday, steps, plan);
  const editable = new Set(stepsInPlan(plan, steps));

  function add(): void {
    if (hasRoom(plan, 'steps', steps.length)) navigation.navigate('StepEditor', {});
    else navigation.navigate('Subscription');
  }

  async function move(from: number, to: number): Promise<void> {
    const [moved, target] = [listed[from], listed[to]];
    if (moved && target) await save(moveStep(moved.id, target.id, plan));
  }

  return (
    <Screen
      title="Routine"
      scroll={day.state === 'unreadable'}
      action={
        <Button
          label="Routine and breathing options"
          kind="plain"
          icon={Sliders}
          iconOnly
          onPress={() => navigation.navigate('CalmSettings')}
        />
      }
      footer={<Button label="Add step" icon={Plus} disabled={day.state !== 'read'} onPress={add} />}
    >
      <IfReadable record={routineRecord} things="steps">
        {day.state === 'read' && (
          <ReorderList
            items={listed}
            keyOf={(step) => step.id}
            nameOf={(step) => step.label}
            canMove={(step) => showing !== 'today' && editable.has(step)}
            onMove={move}
            renderItem={(step) => (
              <StepRow
                step={step}
                categories={day.routine.categories}
                today={day.date}
                done={day.tickedIds.includes(step.id)}
                uses24HourClock={day.uses24HourClock}
                readOnly={!editable.has(step)}
                forToday={showing === 'today'}
              />
            )}
            header={<EditorHeader day={day} showing={showing} onShow={show} />}
            footer={
              listed.length > 0 ? (
                <Text size="small" tone="quiet">
                  {showing === 'today' ? ABOUT_SKIPPING : ABOUT_MOVING}
                </Text>
              ) : null
            }
            empty={
              <EmptyState
                title={showing === 'all' ? 'No steps yet' : 'No steps on this day'}
                message="Add a step, or start from a ready-made routine."
              />
            }
          />
        )}
      </IfReadable>
    </Screen>
  );
}
