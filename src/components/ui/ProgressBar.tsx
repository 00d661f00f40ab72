import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, useTheme } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: 'primary' | 'done';
}

export function ProgressBar({ label, fraction, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  track: {
    height: 16,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: edge,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  fill: { height: '100%' },
}));
