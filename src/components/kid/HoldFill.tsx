import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { makeStyles } from '@/theme';

/** Rises through a tile while it is held. It carries meaning, so Reduce Motion leaves it on. */
export function HoldFill({ ms }: { ms: number }): ReactNode {
  const styles = useStyles();
  const percentLeft = useSharedValue(100);
  useEffect(() => {
    percentLeft.set(
      withTiming(0, { duration: ms, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [percentLeft, ms]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: `${percentLeft.get()}%` }] }));
  return (
    <Animated.View testID="hold-fill" style={[StyleSheet.absoluteFill, styles.fill, rising]}>
      <View style={styles.level} />
      <View style={styles.wash} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // It lies over the picture, since a photo would hide most of it.
  fill: { zIndex: 1, pointerEvents: 'none' },
  // A light line on a dark one shows on a tile of any colour.
  level: {
    height: 6,
    borderTopWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  wash: { flex: 1, opacity: 0.3, backgroundColor: colors.primary },
}));
