import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoicedRoom } from '@/components/calm/VoicedScreen';
import { KidRow } from '@/components/kid/KidScreen';
import { Text } from '@/components/ui/Text';
import { useKidArea } from '@/hooks/useKidArea';
import type { RoutineDay } from '@/hooks/useRoutineDay';
import type { Ticking } from '@/hooks/useTicking';
import { useTheme } from '@/theme';

import { AllDoneCard } from './AllDoneCard';
import { StepCard } from './StepCard';

/**
 * The current step and the one after it. A child points at what they are waiting for, so a tap on
 * Then says it, and does not tick it and skip First.
 */
export function FirstThen({ day, ticking }: { day: RoutineDay; ticking: Ticking }): ReactNode {
  const { colors } = useTheme();
  const { sideways, tablet, gutter } = useKidArea();
  const room = useVoicedRoom();
  if (ticking.current === day.steps.length) return <AllDoneCard {...room} />;

  const Arrow = sideways ? ArrowRight : ArrowDown;
  const heading = tablet ? 56 : 40;
  const size = sideways
    ? { width: (room.width - gutter) / 2, height: room.height - heading }
    : { width: room.width, height: (room.height - gutter) / 2 - heading };

  return (
    <View style={{ flexDirection: sideways ? 'row' : 'column', gap: gutter }}>
      {['First', 'Then'].map((title, index) => {
        const step = day.steps[ticking.current + index];
        const isFirst = index === 0;
        return (
          <View key={title}>
            <KidRow style={[styles.heading, { height: heading }]}>
              {!isFirst && <Arrow color={colors.text} size={heading * 0.6} strokeWidth={3} />}
              <Text
                role="heading"
                size={tablet ? 'heading' : 'large'}
                bold
                allowFontScaling={false}
              >
                {title}
              </Text>
            </KidRow>
            {step ? (
              <StepCard
                step={step}
                categories={day.routine.categories}
                uses24HourClock={day.uses24HourClock}
                done={ticking.doneIds.has(step.id)}
                current={isFirst}
                onTick={isFirst ? ticking.tick : undefined}
                {...size}
              />
            ) : (
              <AllDoneCard {...size} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', justifyContent: 'center' } });
