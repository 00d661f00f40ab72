import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MEASURE_NAMES, valueInWords } from '@/services/tracker/measures';
import { chartInWords, type Trend } from '@/services/tracker/summary';
import { space } from '@/theme';

import { DayBars, PLOT_HEIGHT } from './DayBars';
import { MeasurePicture } from './MeasurePicture';

const MIDDLE_RATING = 3;

export const TrendChart = memo(function TrendChart({ trend }: { trend: Trend }): ReactNode {
  const { measure, average } = trend;
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <View style={styles.heading}>
        <MeasurePicture measure={measure} value={average ?? MIDDLE_RATING} size={36} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} bold>
            {MEASURE_NAMES[measure]}
          </Text>
          <Text size="small" tone="quiet">
            {average === null
              ? 'Not logged in these days'
              : `Average ${valueInWords(measure, average)}`}
          </Text>
        </View>
      </View>
      {average !== null && (
        <View
          accessible
          role="img"
          aria-label={chartInWords(trend)}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <DayBars trend={trend} width={width} />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  chart: { minHeight: PLOT_HEIGHT },
});
