import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { useRecord } from '@/hooks/useRecord';
import { localTime, timeInWords } from '@/services/clock';
import { diagnosticsRecord, type Fault } from '@/services/diagnostics/log';

const WHAT_HAPPENED: Record<Fault['area'], string> = {
  screen: 'A screen stopped working',
  save: 'Something was not saved',
  speech: 'A word was not spoken',
  clip: 'A sound did not play',
  photo: 'A photo was not added',
  recording: 'A recording failed',
  store: 'A request to the store failed',
  import: 'An import failed',
  backup: 'A backup or a restore failed',
};

export default function ErrorLogScreen(): ReactNode {
  const uses24HourClock = useBurrow().device.system.uses24HourClock();
  const faults = useRecord(diagnosticsRecord);
  const when = (at: Fault['at']): string =>
    `${format(at, 'd MMM yyyy')}, ${timeInWords(localTime(at), uses24HourClock)}`;
  return (
    <Screen title="Error log">
      {faults?.length === 0 && (
        <EmptyState
          picture="mascot-resting"
          title="No errors"
          message="If something goes wrong, it will be listed here."
        />
      )}
      {!!faults?.length && (
        <Card>
          {faults.map(({ at, area, kind }, index) => (
            <View key={index} accessible>
              <Text bold>{WHAT_HAPPENED[area]}</Text>
              <Text size="small" tone="quiet">{`${when(at)} · ${kind}`}</Text>
            </View>
          ))}
        </Card>
      )}
    </Screen>
  );
}
