import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  name: string;
  /** Counted from 0. */
  place: number;
  count: number;
  onMove(place: number): void;
  onClose(): void;
}

/** Moves an item of a list without dragging. It stays open, so that moves can be repeated. */
export function MoveDialog({ name, place, count, onMove, onClose }: Props): ReactNode {
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, to: 0 },
    { label: 'Move up', icon: ArrowUp, to: Math.max(0, place - 1) },
    { label: 'Move down', icon: ArrowDown, to: Math.min(count - 1, place + 1) },
    { label: 'Move to bottom', icon: ArrowDownToLine, to: count - 1 },
  ];
  return (
    <Dialog title={name} onClose={onClose}>
      <Text aria-live="polite" tone="quiet" centered>
        {`Number ${place + 1} of ${count}`}
      </Text>
      {moves.map(({ to, ...button }) => (
        <Button
          key={button.label}
          kind="secondary"
          disabled={to === place}
          onPress={() => onMove(to)}
          {...button}
        />
      ))}
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}
