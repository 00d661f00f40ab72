import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { Button } from './Button';
import { Wrap } from './Chip';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Two moves share a line only in the wide dialog of a phone on its side. */
const LEAST_WIDTH = 170;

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
  const { fontScale } = useTheme();
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, to: 0 },
    { label: 'Move up', icon: ArrowUp, to: Math.max(0, place - 1) },
    { label: 'Move down', icon: ArrowDown, to: Math.min(count - 1, place + 1) },
    { label: 'Move to bottom', icon: ArrowDownToLine, to: count - 1 },
  ];
  return (
    <Dialog title={name} buttons={[{ label: 'Done', onPress: onClose }]} onClose={onClose}>
      <Text aria-live="polite" tone="quiet" centered>
        {`Number ${place + 1} of ${count}`}
      </Text>
      <Wrap>
        {moves.map(({ to, ...button }) => (
          <Button
            key={button.label}
            kind="secondary"
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * fontScale }}
            disabled={to === place}
            onPress={() => onMove(to)}
            {...button}
          />
        ))}
      </Wrap>
    </Dialog>
  );
}
