import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { useEditedBoard } from '@/hooks/useEditedBoard';
import { PHONE_COLUMNS, type BoardValues } from '@/services/boards/boardForm';
import { refit } from '@/services/boards/slots';
import { MAX_COLUMNS, MAX_ROWS, MAX_SLOTS } from '@/services/talk/records';
import { counted } from '@/services/text';
import type { Board, Tile } from '@/types/talk';

const MOST_NAMED = 6;

function warnOf(moved: Tile[]): string {
  const named = moved.slice(0, MOST_NAMED).map(({ label }) => `“${label}”`);
  const rest = moved.length > MOST_NAMED ? ` and ${moved.length - MOST_NAMED} more` : '';
  return `${counted(moved.length, 'word')} will move to the end of the board: ${named.join(', ')}${rest}. Your child may look in the old place at first.`;
}

interface Props {
  control: Control<BoardValues>;
  board: Board;
}

/** A board's columns and rows, and what changing them would do. */
export function BoardShape({ control, board }: Props): ReactNode {
  const { value: columns, onChange: setColumns } = useController({
    control,
    name: 'columns',
  }).field;
  const { value: rows, onChange: setRows } = useController({ control, name: 'rows' }).field;
  const { board: saved = board, tiles = [], inPlan, openSlots } = useEditedBoard(board.id);
  const { moved } = refit(tiles, saved.columns, columns);
  const hasReadOnly = inPlan && openSlots < MAX_SLOTS;

  function hint(): string | undefined {
    if (hasReadOnly) return 'The columns stay as they are while some tiles are read-only.';
    if (tiles.length > 0 && moved.length === 0) return 'Every word keeps its row and column.';
  }

  return (
    <Card>
      <Stepper
        label="Columns"
        hint={hint()}
        value={columns}
        min={hasReadOnly ? saved.columns : 1}
        max={hasReadOnly ? saved.columns : MAX_COLUMNS}
        onChange={setColumns}
      />
      {moved.length > 0 && <Notice warning text={warnOf(moved)} />}
      {columns > PHONE_COLUMNS && (
        <Notice text="This board suits a tablet better. On a phone its tiles will be small." />
      )}
      <Stepper
        label="Rows shown at once"
        hint="Your child reaches the rest with arrows. A tall screen may show more rows, so for larger tiles choose fewer columns too."
        value={rows}
        min={1}
        max={MAX_ROWS}
        onChange={setRows}
      />
    </Card>
  );
}
