import type { ReactNode } from 'react';

import { ReadyRoutineCard } from '@/components/routine/ReadyRoutineCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePlan } from '@/hooks/usePlan';
import { useRecord } from '@/hooks/useRecord';
import { useSave } from '@/hooks/useSave';
import {
  addReadyRoutine,
  routinesOnOffer,
  stepsLacking,
  waysToAdd,
  type Way,
} from '@/services/routine/addReady';
import type { ReadyRoutine } from '@/services/routine/readyMade';
import { routineRecord } from '@/services/routine/records';
import type { ScreenProps } from '@/types/routes';

export default function ReadyRoutinesScreen({
  navigation,
}: ScreenProps<'ReadyRoutines'>): ReactNode {
  const { confirm, tell } = useBurrow().store.getState();
  const plan = usePlan();
  const save = useSave();
  const routine = useRecord(routineRecord) ?? routineRecord.empty;
  const limit = `The free demo has room for ${plan.steps} steps`;

  const [put] = useOneAtATime(async (ready: ReadyRoutine, way: Way) => {
    if (!navigation.isFocused() || !(await save(addReadyRoutine(ready, way, plan)))) return;
    tell(`${ready.title} is added. Tap a step to make it your own.`);
    if (navigation.isFocused()) navigation.goBack();
  });

  async function add(ready: ReadyRoutine, ways: Record<Way, boolean>): Promise<void> {
    if (ways.alongside) return put(ready, 'alongside');
    if (!ways.replacingSample) return navigation.navigate('Subscription');
    const agreed = await confirm({
      title: 'Replace the sample?',
      message: `${limit}, so ${ready.title} would take the place of the sample steps.`,
      confirmLabel: 'Replace',
    });
    if (agreed) put(ready, 'replacingSample');
  }

  return (
    <Screen title="Ready-made routines">
      {!plan.premium && <Notice text={`${limit}: one of these routines at a time.`} />}
      {routinesOnOffer(routine).map((ready) => {
        const ways = waysToAdd(ready, routine, plan);
        const hasChoice = ways.alongside && ways.replacingSample;
        return (
          <ReadyRoutineCard
            key={ready.title}
            routine={ready}
            isAdded={stepsLacking(ready, routine) === 0}
            onAdd={() => add(ready, ways)}
            onReplaceSample={hasChoice ? () => put(ready, 'replacingSample') : undefined}
          />
        );
      })}
    </Screen>
  );
}
