import ArrowDown from 'lucide-react-native/icons/arrow-big-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowRight from 'lucide-react-native/icons/arrow-big-right';
import ArrowUp from 'lucide-react-native/icons/arrow-big-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useVoicedRoom } from '@/components/calm/VoicedScreen';
import { KidButton } from '@/components/kid/KidButton';
import { useKidArea } from '@/hooks/useKidArea';
import type { RoutineDay } from '@/hooks/useRoutineDay';
import { useStepPages } from '@/hooks/useStepPages';
import type { Ticking } from '@/hooks/useTicking';

import { AllDoneCard } from './AllDoneCard';
import { StepCard } from './StepCard';

/** The day in order, a page at a time, so that a long day costs no more to draw than a short one. */
export function DayList({ day, ticking }: { day: RoutineDay; ticking: Ticking }): ReactNode {
  const { sideways, gutter: gap } = useKidArea();
  const { steps } = day;
  const { current, doneIds, tick } = ticking;
  const finished = current === steps.length;
  const cards = steps.length + (finished ? 1 : 0);
  const { start, lastStart, shown, small, large, turn } = useStepPages(
    cards,
    current,
    useVoicedRoom(),
  );
  const line = { flex: 1, flexDirection: sideways ? 'row' : 'column', gap } as const;

  return (
    <View style={line}>
      <View style={[line, sideways && { alignItems: 'center', justifyContent: 'center' }]}>
        {steps.slice(start, start + shown).map((step, index) => (
          <StepCard
            key={step.id}
            step={step}
            categories={day.routine.categories}
            uses24HourClock={day.uses24HourClock}
            done={doneIds.has(step.id)}
            current={start + index === current}
            onTick={tick}
            {...(start + index === current ? large : small)}
          />
        ))}
        {finished && start === lastStart && <AllDoneCard {...large} />}
      </View>
      {lastStart > 0 && (
        <View style={{ flexDirection: sideways ? 'column' : 'row', gap }}>
          <KidButton
            label="Earlier steps"
            caption="Earlier"
            icon={sideways ? ArrowLeft : ArrowUp}
            grow
            disabled={start === 0}
            onPress={() => turn(-1)}
          />
          <KidButton
            label="Later steps"
            caption="Later"
            icon={sideways ? ArrowRight : ArrowDown}
            grow
            disabled={start === lastStart}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}
