import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ENTRY_LISTS } from '@/services/tracker/entries';
import { MEASURE_NAMES, MEASURES } from '@/services/tracker/measures';
import { space, useTheme } from '@/theme';
import type { CheckIn } from '@/types/tracker';

import { LIST_ICONS } from './listIcons';
import { MeasurePicture } from './MeasurePicture';

/** What a check-in holds. With `lines`, each long text is cut to that many. */
export function CheckInFacts({ checkIn, lines }: { checkIn: CheckIn; lines?: number }): ReactNode {
  const { colors, text } = useTheme();
  const logged = MEASURES.flatMap((measure) => {
    const value = checkIn[measure];
    return value === null ? [] : { measure, value };
  });

  return (
    <View style={styles.facts}>
      {logged.length > 0 && (
        <View style={styles.measures}>
          {logged.map(({ measure, value }) => (
            <View key={measure} style={styles.measure}>
              <MeasurePicture measure={measure} value={value} size={28} />
              <View>
                <Text size="caption" tone="quiet">
                  {MEASURE_NAMES[measure]}
                </Text>
                <Text size="small" bold>
                  {measure === 'sleepHours' ? `${value} h` : value}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      {ENTRY_LISTS.filter((list) => checkIn[list].length > 0).map((list) => {
        const Icon = LIST_ICONS[list];
        return (
          <View key={list} style={styles.list}>
            <View style={[styles.icon, { height: text('small').lineHeight }]}>
              <Icon color={colors.primary} size={16} />
            </View>
            <Text size="small" numberOfLines={lines} style={styles.entries}>
              {checkIn[list].join(' · ')}
            </Text>
          </View>
        );
      })}
      {checkIn.notes !== '' && (
        <Text size="small" tone="quiet" numberOfLines={lines}>
          {checkIn.notes}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  measures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: 10 },
  measure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  list: { flexDirection: 'row', gap: space.sm },
  icon: { justifyContent: 'center' },
  entries: { flex: 1 },
});
