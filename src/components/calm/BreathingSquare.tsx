import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTimeSpent } from '@/hooks/useTimeSpent';
import { poseAt } from '@/services/calm/breathing';
import type { Countdown } from '@/services/calm/countdown';
import { makeStyles, radius, useTheme } from '@/theme';

/** The size of the face with empty lungs, against its size with full ones. */
const EMPTY = 0.45;
const CLOSED_EYES_AND_SMILE = 'M26 44q8 8 16 0M58 44q8 8 16 0M40 65q10 8 20 0';

interface Props {
  /** Null draws the square at rest. */
  countdown: Countdown | null;
  size: number;
}

/** A dot goes round the square while a face swells and shrinks. A frame moves two views, no more. */
export function BreathingSquare({ countdown, size }: Props): ReactNode {
  const styles = useStyles();
  const { colors, highContrast } = useTheme();
  const spent = useTimeSpent(countdown);
  const dot = Math.round(size / 7);
  const side = size - dot;
  const face = side * 0.8;

  const travelling = useAnimatedStyle(() => {
    const { x, y } = poseAt(spent.get());
    return { transform: [{ translateX: x * side }, { translateY: y * side }] };
  });
  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: EMPTY + (1 - EMPTY) * poseAt(spent.get()).fullness }],
  }));

  return (
    <View aria-hidden style={[styles.middle, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Rect
          x={dot / 2}
          y={dot / 2}
          width={side}
          height={side}
          rx={dot / 2}
          fill={colors.card}
          stroke={highContrast ? colors.line : colors.tint}
          strokeWidth={highContrast ? dot / 8 : dot / 2}
        />
      </Svg>
      <Animated.View style={swelling}>
        <Svg width={face} height={face} viewBox="0 0 100 100">
          <Circle
            cx={50}
            cy={50}
            r={48}
            fill={colors.calm}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
          <Path
            d={CLOSED_EYES_AND_SMILE}
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.dot, { width: dot, height: dot }, travelling]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  middle: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
