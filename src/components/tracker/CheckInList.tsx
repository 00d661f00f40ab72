import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { pageContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { useToday } from '@/hooks/useToday';
import { dayName } from '@/services/tracker/dates';
import { daysOf } from '@/services/tracker/days';
import { space } from '@/theme';
import type { CheckIn, LoggedDay } from '@/types/tracker';

import { CheckInCard } from './CheckInCard';

interface Props {
  checkIns: CheckIn[];
  header: ReactNode;
  empty?: ReactElement | false;
  footer?: ReactElement | false;
  onNearEnd?(): void;
  ref?: Ref<FlatList<LoggedDay>>;
}

const dateOf = ({ date }: LoggedDay): string => date;

/** Check-ins under their days, newest first. Only the days near the glass are drawn. */
export function CheckInList({ checkIns, header, empty, footer, onNearEnd, ref }: Props): ReactNode {
  const { unlockWatch } = useBurrow();
  const today = useToday();
  const days = useMemo(() => daysOf(checkIns), [checkIns]);

  const renderDay = useCallback(
    ({ item }: { item: LoggedDay }) => {
      const name = dayName(item.date, today);
      return (
        <View style={styles.day}>
          <Text role="heading" aria-level={2} bold style={styles.name}>
            {name}
          </Text>
          {item.checkIns.map((checkIn) => (
            <CheckInCard key={checkIn.id} checkIn={checkIn} day={name} />
          ))}
        </View>
      );
    },
    [today],
  );

  return (
    <FlatList
      ref={ref}
      data={days}
      keyExtractor={dateOf}
      renderItem={renderDay}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty || undefined}
      ListFooterComponent={footer || undefined}
      onEndReached={onNearEnd}
      onEndReachedThreshold={1.5}
      onScroll={unlockWatch.noteActivity}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list cannot measure a gap, so each row brings its own space.
  content: { gap: 0 },
  header: { gap: space.md, paddingBottom: space.md },
  day: { gap: space.sm, paddingBottom: space.md },
  name: { paddingStart: space.xs },
});
