import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CalmHeader } from '@/components/calm/CalmHeader';
import { PictureCard } from '@/components/calm/PictureCard';
import { useVoicedRoom, VoicedScreen } from '@/components/calm/VoicedScreen';
import { useBurrow } from '@/hooks/useBurrow';
import { useTimerOf } from '@/hooks/useCountdown';
import { useKidArea } from '@/hooks/useKidArea';
import { usePlan } from '@/hooks/usePlan';
import { isOver } from '@/services/calm/countdown';
import { useTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

export default function CalmDownScreen({ navigation }: ScreenProps<'CalmDown'>): ReactNode {
  const { store } = useBurrow();
  const { colors } = useTheme();
  const plan = usePlan();
  const { sideways, gutter } = useKidArea();
  const { width, height } = useVoicedRoom();
  const countdown = useTimerOf(null);
  const isSpent = !!countdown && isOver(countdown);
  const card = sideways
    ? { width: (width - gutter) / 2, height }
    : { width, height: (height - gutter) / 2 };

  function openTimer(): void {
    if (isSpent) store.getState().stopTimer();
    navigation.navigate('Timer', { stepId: null });
  }

  return (
    <VoicedScreen header={<CalmHeader title="Calm Down" />}>
      <View style={{ flexDirection: sideways ? 'row' : 'column', gap: gutter }}>
        <PictureCard
          label="Timer"
          pictureId="sand-timer"
          color={colors.calm}
          countdown={isSpent ? undefined : countdown}
          onPress={openTimer}
          {...card}
        />
        {plan.breathing ? (
          <PictureCard
            label="Breathing"
            pictureId="breathe"
            color={colors.calm}
            onPress={() => navigation.navigate('Breathing')}
            {...card}
          />
        ) : (
          <PictureCard
            label="Breathing"
            name="Breathing, locked"
            pictureId="lock"
            color={colors.gap}
            {...card}
          />
        )}
      </View>
    </VoicedScreen>
  );
}
