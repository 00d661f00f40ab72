import type { ReactNode } from 'react';

import { useBurrow, useBurrowState } from '@/hooks/useBurrow';
import type { SavedRecord } from '@/services/records/SavedRecord';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface IfReadableProps {
  record: SavedRecord<unknown>;
  /** What the record holds. */
  things?: string;
  children: ReactNode;
}

/** A record that cannot be read must not look like one that is empty. */
export function IfReadable({ record, things = 'words', children }: IfReadableProps): ReactNode {
  const { records } = useBurrow();
  const trouble = useBurrowState(({ held }) => held[record.key]?.unavailable);
  if (!trouble) return children;
  return (
    <EmptyState
      picture="mascot-puzzled"
      title={`These ${things} could not be read`}
      message={trouble === 'newer' ? 'Update Dayburrow to see them.' : 'Nothing has been changed.'}
    >
      <Button label="Try again" kind="secondary" onPress={() => records.hold(record)} />
    </EmptyState>
  );
}
