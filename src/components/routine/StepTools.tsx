import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Volume from 'lucide-react-native/icons/volume-2';
import { memo, type ReactNode } from 'react';

import { CountdownRing } from '@/components/calm/CountdownRing';
import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { useBurrow } from '@/hooks/useBurrow';
import { useTimerOf } from '@/hooks/useCountdown';
import { useSettings } from '@/hooks/useRecord';
import { isOver } from '@/services/calm/countdown';
import { counted } from '@/services/text';
import { makeStyles, space, useTheme } from '@/theme';
import type { RoutineStep } from '@/types/routine';

interface Props {
  step: RoutineStep;
  /** The least side of the button, which grows to fill its part of the card. */
  side: number;
}

export const HearButton = memo(function HearButton({ step, side }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { voice } = useBurrow();
  const aids = useSettings();
  return (
    <KidPress
      label={`Hear ${step.label}`}
      aids={aids}
      onPress={() => voice.say(step)}
      style={styles.tool}
    >
      <Volume color={colors.primary} size={side / 2} />
    </KidPress>
  );
});

/** Starts the step's timer and shows it. While that runs, it wears the ring and leads back to it. */
export function TimerButton({ step, side, minutes }: Props & { minutes: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { store } = useBurrow();
  const navigation = useNavigation();
  const countdown = useTimerOf(step.id);
  const underWay = !!countdown && !isOver(countdown);

  function open(): void {
    if (!underWay) store.getState().startTimer(minutes, step.id);
    navigation.navigate('Timer', { stepId: step.id });
  }

  return (
    <KidPress
      label={`${underWay ? 'Show' : 'Start'} timer for ${step.label}`}
      accessibilityHint={counted(minutes, 'minute')}
      onPress={open}
      style={styles.tool}
    >
      {underWay ? (
        <CountdownRing countdown={countdown} size={side * 0.62}>
          <Timer color={colors.primary} size={side * 0.32} />
        </CountdownRing>
      ) : (
        <Timer color={colors.primary} size={side / 2} />
      )}
      <FittedLabel width={side - space.xs} height={side * 0.3} size={12}>
        {`${minutes}\u00A0min`}
      </FittedLabel>
    </KidPress>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
}));
