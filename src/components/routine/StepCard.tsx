import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KidPress } from '@/components/kid/KidPress';
import { useBurrow } from '@/hooks/useBurrow';
import { useKidArea } from '@/hooks/useKidArea';
import { usePlan } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useRecord';
import { minutesInPlan } from '@/services/routine/day';
import { timeAndCategory } from '@/services/routine/wording';
import type { Size } from '@/services/talk/grid';
import { tileColors } from '@/services/talk/tileColors';
import { radius, target, useTheme } from '@/theme';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import { StepFace } from './StepFace';
import { HearButton, TimerButton } from './StepTools';

interface Props extends Size {
  step: RoutineStep;
  categories: RoutineCategory[];
  uses24HourClock: boolean;
  done: boolean;
  current: boolean;
  /** Without it, the step's turn has not come, and a tap only says it. */
  onTick?(stepId: string, isDone: boolean): void;
}

export const StepCard = memo(function StepCard({
  step,
  categories,
  uses24HourClock,
  done,
  current,
  onTick,
  ...size
}: Props): ReactNode {
  const { voice } = useBurrow();
  const { colors, highContrast } = useTheme();
  const side = useKidArea().tablet ? target.roomy : target.kid;
  const aids = useSettings();
  const minutes = minutesInPlan(usePlan(), step);

  const category = categories.find(({ id }) => id === step.categoryId);
  const { fill, border } = tileColors(category?.color ?? colors.card, highContrast);
  const detail = timeAndCategory(step, categories, uses24HourClock);

  const edge = current ? 4 : 2;
  const width = size.width - 2 * edge;
  const height = size.height - 2 * edge;
  const timed = minutes !== null && !done;
  const toolsBelow = height > width;
  const tools = toolsBelow
    ? { width, height: side }
    : { width: timed && height < 2 * side ? 2 * side : side, height };

  return (
    <View
      style={[
        styles.card,
        size,
        !toolsBelow && styles.across,
        { borderWidth: edge, borderColor: border, backgroundColor: done ? colors.doneTint : fill },
      ]}
    >
      <KidPress
        role={onTick ? 'checkbox' : 'button'}
        label={step.label}
        identity={step.id}
        aria-checked={onTick && done}
        accessibilityHint={current ? `Now. ${detail}` : detail}
        aids={aids}
        onPress={() => (onTick ? onTick(step.id, done) : voice.say(step))}
      >
        <StepFace
          step={step}
          detail={detail}
          done={onTick && done}
          width={toolsBelow ? width : width - tools.width}
          height={toolsBelow ? height - side : height}
        />
      </KidPress>
      <View style={[tools, tools.width > side && styles.across]}>
        {timed && <TimerButton step={step} side={side} minutes={minutes} />}
        <HearButton step={step} side={side} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  across: { flexDirection: 'row' },
});
