import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, useTheme } from '@/theme';

import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A row that is a switch, so that the whole line is the target. It belongs in a flush card. */
export function Toggle({ value, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, row.disabled && styles.disabled]}>
          <View style={styles.thumb}>
            {value && <Check color={colors.primary} size={16} strokeWidth={3} />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
