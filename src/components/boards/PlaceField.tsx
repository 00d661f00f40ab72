import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { WrapButton } from '@/components/ui/WrapButton';
import { useEditedBoard } from '@/hooks/useEditedBoard';
import { describePlace, slotBeside } from '@/services/boards/slots';
import type { TileValues } from '@/services/boards/tileForm';
import type { Tile } from '@/types/talk';

const MOVES = [
  { label: 'Move left', icon: ArrowLeft, by: { row: 0, column: -1 } },
  { label: 'Move up', icon: ArrowUp, by: { row: -1, column: 0 } },
  { label: 'Move down', icon: ArrowDown, by: { row: 1, column: 0 } },
  { label: 'Move right', icon: ArrowRight, by: { row: 0, column: 1 } },
];

interface Props {
  control: Control<TileValues>;
  tile: Tile;
}

/** Moves a tile without dragging. As with a drag, the tiles that it passes stay where they are. */
export function PlaceField({ control, tile }: Props): ReactNode {
  const { value: slot, onChange } = useController({ control, name: 'position' }).field;
  const { board, tiles, openSlots } = useEditedBoard(tile.boardId);
  const columns = board?.columns ?? 1;
  const other = tiles?.find(({ id, position }) => position === slot && id !== tile.id);
  const action = other ? `Swaps with “${other.label}” in` : 'Moves to the gap in';

  return (
    <Labelled label="Place">
      <Wrap>
        {MOVES.map(({ by, ...button }) => {
          const to = slotBeside(slot, columns, by);
          return (
            <WrapButton
              key={button.label}
              iconOnly
              disabled={to === null || to >= openSlots}
              onPress={() => onChange(to)}
              {...button}
            />
          );
        })}
      </Wrap>
      <Text aria-live="polite" size="small" tone="quiet">
        {`${slot === tile.position ? 'In' : action} ${describePlace(slot, columns)}.`}
      </Text>
    </Labelled>
  );
}
