import type { ReactNode } from 'react';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import type { SavedRecord } from '@/services/records/SavedRecord';

export function ReadOnlyNotice({ text }: { text: string }): ReactNode {
  return (
    <Notice text={text}>
      <SubscriptionButton />
    </Notice>
  );
}

interface IfReadableProps {
  record: SavedRecord<unknown>;
  children: ReactNode;
}

/** A record that cannot be read must not look like one that is empty. */
export function IfReadable({ record, children }: IfReadableProps): ReactNode {
  const { records } = useBurrow();
  const trouble = useBurrowState(({ held }) => held[record.key]?.unavailable);
  if (!trouble) return children;
  return (
    <EmptyState
      picture="mascot-puzzled"
      title="These words could not be read"
      message={trouble === 'newer' ? 'Update Dayburrow to see them.' : 'Nothing has been changed.'}
    >
      <Button label="Try again" kind="secondary" onPress={() => records.hold(record)} />
    </EmptyState>
  );
}
