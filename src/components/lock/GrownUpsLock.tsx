import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { activation } from '@/components/kid/activation';
import { makeStyles, radius, target, useTheme } from '@/theme';

const LOCK_PRESS_MS = 2000;
/** A finger drifts a long way in two seconds. */
const DRIFT = 80;

/** The small lock on Kid Home. A tap does nothing, so that a child does not stumble through. */
export function GrownUpsLock({ onOpen }: { onOpen(): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [held, setHeld] = useState(false);
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LOCK_PRESS_MS)
        .maxDistance(DRIFT)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => setHeld(true))
        .onStart(onOpen)
        .onFinalize(() => setHeld(false)),
    [onOpen],
  );

  return (
    <GestureDetector gesture={longPress}>
      <View
        // A screen reader, a switch or a keyboard cannot hold, so one activation is enough.
        {...activation('button', onOpen)}
        aria-label="Grown-ups"
        accessibilityHint="Opens the PIN pad"
        style={[styles.lock, held && styles.held]}
      >
        <Lock color={colors.outline} size={20} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  lock: {
    width: target.kid,
    height: target.kid,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  held: { backgroundColor: colors.tint },
}));
