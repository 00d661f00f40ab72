import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatDate } from '@/services/tracker/dates';
import { LONGEST_SLEEP, TOP_RATING } from '@/services/tracker/measures';
import { WEEK, type Trend } from '@/services/tracker/summary';
import { useTheme } from '@/theme';

import { MEASURE_COLORS } from './measureColors';

export const PLOT_HEIGHT = 130;
const WIDEST_BAR = 32;
const CLEAR = 'transparent';

/** One bar a day, and an empty place for a day that was not logged. */
export function DayBars({ trend, width }: { trend: Trend; width: number }): ReactNode {
  const { measure, series } = trend;
  const { colors, text, fontScale } = useTheme();
  const isSleep = measure === 'sleepHours';
  const top = isSleep ? LONGEST_SLEEP : TOP_RATING;
  const axisWidth = Math.round(24 * fontScale);
  const plotWidth = width - axisWidth;
  const dayWidth = plotWidth / series.length;
  const barWidth = Math.min(WIDEST_BAR, dayWidth * 0.7);
  const gap = (plotWidth - barWidth * series.length) / (series.length - 1);
  const fill = MEASURE_COLORS[measure].strong;

  // A night with no sleep keeps a sliver of a bar, which tells it from a gap.
  const values = series.map(({ value }) => (value === null ? 0 : Math.max(value, top / 50)));

  function drawAll(): ReactNode {
    const outlines = values.map(
      (value, day) =>
        `M${day * (barWidth + gap)} ${PLOT_HEIGHT}h${barWidth}v${(-value / top) * PLOT_HEIGHT}h${-barWidth}z`,
    );
    return (
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        <Path d={outlines.join('')} fill={fill} />
      </Svg>
    );
  }

  const isWeek = series.length === WEEK;
  // The chart builds several views for each bar, so a longer period is one drawing on its axes.
  const bars: barDataItem[] = isWeek
    ? values.map((value) => ({ value, frontColor: value ? fill : CLEAR }))
    : [{ value: top, barWidth: plotWidth, frontColor: CLEAR }];

  // A weekday is centred under its bar, so its label takes half a gap on each side.
  const overhang = isWeek ? gap / 2 : 0;
  const weekday = dayWidth < 30 * fontScale ? 'EEEEE' : 'EEE';
  const labelled = series.filter(
    (_, index) => isWeek || index === 0 || index === series.length - 1,
  );

  return (
    <View aria-hidden style={styles.picture}>
      <BarChart
        data={bars}
        width={plotWidth}
        height={PLOT_HEIGHT}
        maxValue={top}
        noOfSections={isSleep ? 4 : TOP_RATING}
        barWidth={barWidth}
        barInnerComponent={isWeek ? undefined : drawAll}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={barWidth / 4}
        barBorderTopRightRadius={barWidth / 4}
        rulesType="solid"
        rulesColor={colors.tint}
        xAxisColor={colors.outline}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={axisWidth}
        yAxisTextStyle={{ ...text('caption'), color: colors.quiet }}
        disableScroll
        disablePress
      />
      <View style={[styles.dates, { marginStart: axisWidth - overhang, marginEnd: -overhang }]}>
        {labelled.map(({ date }) => (
          <Text key={date} size="caption" tone="quiet" centered style={isWeek && styles.weekday}>
            {formatDate(date, isWeek ? weekday : 'd MMM')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
