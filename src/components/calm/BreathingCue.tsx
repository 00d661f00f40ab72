import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBurrow } from '@/hooks/useBurrow';
import { useBeats } from '@/hooks/useCountdown';
import { useSettings } from '@/hooks/useRecord';
import { PHASE_MS, PHASES } from '@/services/calm/breathing';
import { isRunning, type Countdown } from '@/services/calm/countdown';
import { makeStyles, radius, space } from '@/theme';

import { Caption } from './CalmStage';

/** A dot for each breath, filled once it has begun. */
export function BreathDots({ cycles, begun }: { cycles: number; begun: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-hidden={begun === 0}
      aria-label={`Breath ${begun} of ${cycles}`}
      style={styles.dots}
    >
      {Array.from({ length: cycles }, (_, index) => (
        <View key={index} style={[styles.dot, index < begun && styles.begun]} />
      ))}
    </View>
  );
}

/** Names each phase as it starts: in writing and, unless the parent says not, by voice and touch. */
export function BreathingCue({ countdown }: { countdown: Countdown }): ReactNode {
  const { device, voice } = useBurrow();
  const { breathingVoice, breathingHaptic } = useSettings();
  const phases = countdown.totalMs / PHASE_MS;
  const phase = Math.min(useBeats(countdown, PHASE_MS), phases - 1);
  const running = isRunning(countdown);
  const label = (running && PHASES[phase % PHASES.length]) || 'Paused';

  const cue = useEffectEvent(() => {
    if (breathingVoice) voice.say({ label });
    if (breathingHaptic) device.system.tapHaptic();
  });
  useEffect(() => {
    if (running) cue();
  }, [phase, running]);

  return (
    <>
      <Caption live={breathingVoice ? undefined : 'alert'}>{label}</Caption>
      <BreathDots cycles={phases / PHASES.length} begun={Math.floor(phase / PHASES.length) + 1} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  begun: { backgroundColor: colors.primary },
}));
