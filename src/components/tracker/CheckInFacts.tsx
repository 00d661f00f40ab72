import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { ENTRY_LISTS, LIST_NAMES } from '@/services/tracker/entries';
import { MEASURE_NAMES, MEASURES } from '@/services/tracker/measures';
import { space, useTheme } from '@/theme';
import type { CheckIn } from '@/types/tracker';

import { LIST_ICONS } from './listIcons';
import { MeasurePicture } from './MeasurePicture';

/** The narrowest window in which four measures fit side by side, at the usual text size. */
const ROOM_FOR_FOUR = 360;

/** What a check-in holds. With `lines`, each long text is cut to that many. */
export function CheckInFacts({ checkIn, lines }: { checkIn: CheckIn; lines?: number }): ReactNode {
  const { colors, text } = useTheme();
  const paired = useIsNarrow(ROOM_FOR_FOUR);
  const logged = MEASURES.flatMap((measure) => {
    const value = checkIn[measure];
    return value === null ? [] : { measure, value };
  });

  return (
    <View style={styles.facts}>
      {logged.length > 0 && (
        <View style={styles.measures}>
          {logged.map(({ measure, value }) => (
            <View key={measure} style={[styles.measure, paired && styles.paired]}>
              <MeasurePicture measure={measure} value={value} size={26} />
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
              {list !== 'tags' && (
                <Text size="small" tone="quiet">{`${LIST_NAMES[list].title}: `}</Text>
              )}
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
  measures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  measure: { minWidth: '24.5%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  paired: { minWidth: '49%' },
  list: { flexDirection: 'row', gap: space.sm },
  icon: { justifyContent: 'center' },
  entries: { flex: 1 },
});
