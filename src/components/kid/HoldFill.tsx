import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme';

/** Rises through a tile while it is held. It carries meaning, so Reduce Motion leaves it on. */
export function HoldFill({ ms }: { ms: number }): ReactNode {
  const { colors } = useTheme();
  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(
      withTiming(1, { duration: ms, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [filled, ms]);
  const rising = useAnimatedStyle(() => ({ transform: [{ scaleY: filled.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: colors.primary }, rising]}
    />
  );
}

const styles = StyleSheet.create({ fill: { opacity: 0.4, transformOrigin: 'bottom' } });
