import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';

import { BoardLimit, BoardTip } from '@/components/boards/BoardAdvice';
import { BoardCanvas } from '@/components/boards/BoardCanvas';
import { RowPager } from '@/components/boards/RowPager';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { IfReadable } from '@/components/ui/IfReadable';
import { Screen } from '@/components/ui/Screen';
import { WrapButton } from '@/components/ui/WrapButton';
import { useEditedBoard } from '@/hooks/useEditedBoard';
import { useEditorPage } from '@/hooks/useEditorPage';
import { tilesRecord } from '@/services/talk/records';
import type { ScreenProps } from '@/types/routes';
import type { Tile } from '@/types/talk';

export default function BoardScreen({ navigation, route }: ScreenProps<'Board'>): ReactNode {
  const { boardId } = route.params;
  const { board, tiles, inPlan, openSlots, canAddTile } = useEditedBoard(boardId);
  const [page, turnTo] = useEditorPage(board, tiles, route.params);

  const open = useCallback(
    (slot?: number, tile?: Tile) => {
      if (tile || canAddTile)
        navigation.navigate('TileEditor', { boardId, tileId: tile?.id, slot });
      else navigation.navigate('Subscription');
    },
    [navigation, boardId, canAddTile],
  );

  function addMany(): void {
    if (canAddTile) navigation.navigate('AddMany', { boardId });
    else navigation.navigate('Subscription');
  }

  if (!board) return <Screen title="Board deleted" />;
  return (
    <Screen
      title={board.name}
      fitTitle
      scroll={false}
      action={
        <Button
          label="Board details"
          kind="plain"
          icon={Pencil}
          iconOnly
          onPress={() => navigation.navigate('BoardDetails', { boardId })}
        />
      }
      footer={
        <Wrap>
          {page && <RowPager {...page} onTurn={turnTo} />}
          <WrapButton label="Add many" icon={ListPlus} onPress={addMany} />
          <WrapButton label="Add tile" kind="primary" icon={Plus} onPress={open} />
        </Wrap>
      }
    >
      <IfReadable record={tilesRecord(boardId)}>
        {page && tiles && (
          <BoardCanvas
            key={`${board.id} ${board.columns} ${page.page}`}
            page={page}
            columns={board.columns}
            openSlots={openSlots}
            landing={route.params}
            onOpen={open}
            above={<BoardLimit count={tiles.length} inPlan={inPlan} />}
            below={inPlan && <BoardTip count={tiles.length} />}
          />
        )}
      </IfReadable>
    </Screen>
  );
}
