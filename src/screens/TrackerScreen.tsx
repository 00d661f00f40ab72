import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Averages } from '@/components/tracker/Averages';
import { CheckInList } from '@/components/tracker/CheckInList';
import { ReadOnlyNotice, LeftOutNotice } from '@/components/tracker/TrackerNotices';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCheckIns } from '@/hooks/useCheckIns';
import { usePlan } from '@/hooks/usePlan';
import { useSummary } from '@/hooks/useSummary';
import { WEEK } from '@/services/tracker/summary';
import type { LoggedDay } from '@/types/tracker';

const MONTHS_AT_A_TIME = 2;

export default function TrackerScreen(): ReactNode {
  const { navigate } = useNavigation();
  const inPlan = usePlan().tracker;
  const list = useRef<FlatList<LoggedDay>>(null);
  const [depth, setDepth] = useState(MONTHS_AT_A_TIME);
  // Asked for first and so read first, which keeps the summary from pushing the list down.
  const { summary } = useSummary(WEEK);
  const { items: checkIns, complete, hasEarlier, unavailable } = useCheckIns(depth);
  const hasAny = checkIns.length > 0;

  function showEarlier(): void {
    if (complete && hasEarlier) setDepth(depth + MONTHS_AT_A_TIME);
  }

  // Deleting from the list can empty the months that were read, while earlier ones are not.
  if (!hasAny) showEarlier();

  function add(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    navigate('CheckIn');
  }

  return (
    <Screen
      title="Tracker"
      scroll={false}
      action={
        hasAny && (
          <Button
            label="Search and filter"
            kind="plain"
            icon={Search}
            iconOnly
            onPress={() => navigate('CheckInSearch')}
          />
        )
      }
      footer={
        inPlan ? <Button label="Add check-in" icon={Plus} onPress={add} /> : <SubscriptionButton />
      }
    >
      <CheckInList
        ref={list}
        checkIns={checkIns}
        onNearEnd={showEarlier}
        header={
          <>
            {!inPlan && hasAny && <ReadOnlyNotice />}
            <LeftOutNotice unavailable={unavailable} />
            {hasAny && summary && (
              <Averages summary={summary}>
                <Wrap>
                  <Button
                    label="Charts"
                    kind="secondary"
                    icon={ChartColumn}
                    style={styles.report}
                    onPress={() => navigate('TrackerCharts')}
                  />
                  <Button
                    label="Patterns"
                    kind="secondary"
                    icon={Lightbulb}
                    style={styles.report}
                    onPress={() => navigate('TrackerPatterns')}
                  />
                </Wrap>
              </Averages>
            )}
          </>
        }
        empty={
          complete &&
          !unavailable && (
            <EmptyState
              title="No check-ins yet"
              message="A few taps a day build a picture of what helps your child. It all stays on this device."
            />
          )
        }
        footer={
          hasEarlier &&
          hasAny && (
            <Button
              label="Show earlier check-ins"
              kind="plain"
              busy={!complete}
              onPress={showEarlier}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ report: { flexGrow: 1, paddingHorizontal: 12 } });
