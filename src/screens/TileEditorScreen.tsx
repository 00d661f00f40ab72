import { useState, type ReactNode } from 'react';

import { ReadOnlyNotice } from '@/components/boards/BoardNotices';
import { tileDeletion } from '@/components/boards/deletions';
import { TileForm } from '@/components/boards/TileForm';
import { TileFace } from '@/components/talk/TileFace';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Screen } from '@/components/ui/Screen';
import { useEditedBoard } from '@/hooks/useEditedBoard';
import { freeSlots } from '@/services/boards/slots';
import { newTile } from '@/services/talk/blanks';
import type { ScreenProps } from '@/types/routes';
import type { Tile } from '@/types/talk';

export default function TileEditorScreen({
  navigation,
  route,
}: ScreenProps<'TileEditor'>): ReactNode {
  const { boardId, tileId, slot } = route.params;
  const { tiles, openSlots } = useEditedBoard(boardId);
  const saved = tiles?.find(({ id }) => id === tileId);
  // Kept as it was opened, so that the screen holds still while it leaves after a deletion.
  const [tile, setTile] = useState<Tile>();
  if (tiles && !tile) {
    setTile(saved ?? newTile({ boardId, label: '', position: slot ?? freeSlots(tiles)[0] ?? 0 }));
  }
  if (!tile) return <Screen title="Tile" />;

  if (tile.id === tileId && tile.position >= openSlots) {
    return (
      <Screen title="Tile">
        <Card style={{ alignItems: 'center' }}>
          <TileFace tile={tile} width={160} height={160} />
        </Card>
        <ReadOnlyNotice text="This tile is read-only without Premium. You can still delete it." />
        <DeleteButton {...tileDeletion(tile)} onDeleted={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <TileForm
      tile={tile}
      isNew={tile.id !== tileId}
      onSaved={() => navigation.popTo('Board', { boardId, tileId: tile.id })}
    />
  );
}
