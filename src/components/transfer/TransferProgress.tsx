import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Running } from '@/hooks/useTransfer';
import { space } from '@/theme';

/** What a screen shows while its import, backup or restore is running. */
export function TransferProgress({
  title,
  running,
}: {
  title: string;
  running: Running;
}): ReactNode {
  const { fraction, canCancel, cancel } = running;
  return (
    <Screen title={title}>
      <EmptyState title={running.title}>
        <View style={styles.meter}>
          <ProgressBar label={running.title} fraction={fraction} />
          <Text size="small" tone="quiet" centered aria-live="polite">
            {canCancel ? 'Keep Dayburrow open.' : 'Nearly done.'}
          </Text>
        </View>
        {/* Not in the footer, where a double tap on the button that began the work would hit it. */}
        <Button label="Cancel" kind="secondary" disabled={!canCancel} onPress={cancel} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ meter: { width: '100%', maxWidth: 440, gap: space.sm } });
