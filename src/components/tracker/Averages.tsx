import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { counted } from '@/services/text';
import { averageText, MEASURE_NAMES, toTenth } from '@/services/tracker/measures';
import { periodBefore, trendInWords, type Summary, type Trend } from '@/services/tracker/summary';
import { radius, space, useTheme } from '@/theme';

import { MEASURE_COLORS } from './measureColors';

/** The narrowest window in which four averages fit side by side, at the usual text size. */
const ROOM_FOR_FOUR = 320;
const ROOM_FOR_LARGE_FIGURES = 360;

/** Up is not always good, so a change has an arrow and no colour. */
function Change({ by }: { by: number }): ReactNode {
  const { colors } = useTheme();
  const Arrow = by > 0 ? ArrowUp : ArrowDown;
  return (
    <View style={styles.change}>
      {by !== 0 && <Arrow color={colors.text} size={14} />}
      <Text size="caption" bold>
        {by === 0 ? 'same' : averageText(Math.abs(by))}
      </Text>
    </View>
  );
}

function Average({ trend, paired }: { trend: Trend; paired: boolean }): ReactNode {
  const { measure, average, days, change } = trend;
  const isTight = useIsNarrow(ROOM_FOR_LARGE_FIGURES) && !paired;
  return (
    <View
      accessible
      role="group"
      aria-label={trendInWords(trend)}
      style={[
        styles.average,
        paired && styles.paired,
        { backgroundColor: MEASURE_COLORS[measure].pale },
      ]}
    >
      <Text size="small">{MEASURE_NAMES[measure]}</Text>
      <Text size={isTight ? 'large' : 'title'} bold>
        {average === null ? '–' : averageText(average)}
        {average !== null && measure === 'sleepHours' && <Text size="caption">h</Text>}
      </Text>
      <Text size="caption" tone="quiet">
        {counted(days, 'day')}
      </Text>
      {change !== null && <Change by={toTenth(change)} />}
    </View>
  );
}

/** The four averages of a period, on a card with whatever else belongs to them. */
export function Averages({
  summary,
  children,
}: {
  summary: Summary;
  children?: ReactNode;
}): ReactNode {
  const { length, daysLogged, trends } = summary;
  const paired = useIsNarrow(ROOM_FOR_FOUR);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} bold>
          Last {length} days
        </Text>
        <Text size="small" tone="quiet">
          {counted(daysLogged, 'day')} logged
        </Text>
      </View>
      <View style={styles.averages}>
        {trends.map((trend) => (
          <Average key={trend.measure} trend={trend} paired={paired} />
        ))}
      </View>
      <Text size="caption" tone="quiet">
        {trends.some(({ change }) => change !== null)
          ? `Averages, and the change from ${periodBefore(length)}.`
          : 'Averages of the days logged.'}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  averages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  average: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  paired: { flexBasis: '40%' },
  change: { flexDirection: 'row', alignItems: 'center' },
});
