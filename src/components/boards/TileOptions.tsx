import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { usePlan } from '@/hooks/usePlan';
import { useBoards } from '@/hooks/useRecord';
import { boardsInPlan } from '@/services/billing/plan';
import type { TileValues } from '@/services/boards/tileForm';
import type { Tile } from '@/types/talk';

import { BoardChoice } from './BoardChoice';
import { PlaceField } from './PlaceField';

interface Props {
  control: Control<TileValues>;
  tile: Tile;
  isNew: boolean;
}

/** Whether a tile shows, where it leads, and where it lives. */
export function TileOptions({ control, tile, isNew }: Props): ReactNode {
  const others = boardsInPlan(usePlan(), useBoards()).filter(({ id }) => id !== tile.boardId);
  const { value: hidden, onChange: setHidden } = useController({ control, name: 'hidden' }).field;
  const { value: link, onChange: setLink } = useController({ control, name: 'linkBoardId' }).field;
  const { value: home, onChange: setHome } = useController({ control, name: 'boardId' }).field;

  return (
    <>
      <Card flush>
        <Toggle
          label="Hide for now"
          detail="Your child sees a gap, and the tile keeps its place."
          value={hidden}
          onChange={setHidden}
        />
        {others.length > 0 && (
          <BoardChoice
            label="Opens another board"
            icon={FolderOpen}
            boards={others}
            none="No, it only speaks"
            value={link}
            onChange={setLink}
          />
        )}
        {others.length > 0 && !isNew && (
          <BoardChoice
            label="Move to another board"
            icon={FolderInput}
            boards={others}
            none="Keep it on this board"
            value={home}
            onChange={(boardId) => setHome(boardId ?? tile.boardId)}
          />
        )}
      </Card>
      {!isNew && home === tile.boardId && (
        <Card>
          <PlaceField control={control} tile={tile} />
        </Card>
      )}
    </>
  );
}
