import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { useTimeSpent } from '@/hooks/useTimeSpent';
import type { Countdown } from '@/services/calm/countdown';
import { useTheme } from '@/theme';

import { Ring, ringOf } from './Ring';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring is redrawn each time that its end has moved this far. */
const GRAIN = 1;

interface Props {
  countdown: Countdown;
  size: number;
  children?: ReactNode;
}

/** A ring that empties clockwise from the top. */
export function CountdownRing({ countdown, size, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { circle, length } = ringOf(size);
  const { totalMs } = countdown;
  const spent = useTimeSpent(countdown, (totalMs * GRAIN) / length);
  const emptying = useAnimatedProps(() => ({
    // Counted down from one whole dash and gap, which keeps the offset positive.
    strokeDashoffset: length * (2 - spent.get() / totalMs),
  }));
  return (
    <Ring
      size={size}
      arc={
        <AnimatedCircle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={[length, length]}
          animatedProps={emptying}
        />
      }
    >
      {children}
    </Ring>
  );
}
