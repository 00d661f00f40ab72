import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, type ReactNode } from 'react';

import { KidButton } from '@/components/kid/KidButton';
import { KidHeader, KidRow, KidScreen } from '@/components/kid/KidScreen';
import { BoardTabs } from '@/components/talk/BoardTabs';
import { PageArrows } from '@/components/talk/PageArrows';
import { EraseButtons, SpeakButton } from '@/components/talk/SentenceButtons';
import { SentenceStrip } from '@/components/talk/SentenceStrip';
import { TileGrid } from '@/components/talk/TileGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBurrow } from '@/hooks/useBurrow';
import { useKidArea } from '@/hooks/useKidArea';
import { useSettings } from '@/hooks/useRecord';
import { useTalkBoard } from '@/hooks/useTalkBoard';
import { useTalkLayout } from '@/hooks/useTalkLayout';
import { space } from '@/theme';
import type { Tile } from '@/types/talk';

/** A link to a board that is already on the trail goes back to it, so Back never loops. */
function trailTo(boardId: string, trail: string[]): string[] {
  const visited = trail.indexOf(boardId);
  return visited < 0 ? [...trail, boardId] : trail.slice(0, visited + 1);
}

export default function TalkScreen(): ReactNode {
  const { sayTile, followTrail } = useBurrow().store.getState();
  const { width, sideways, button } = useKidArea();
  const aids = useSettings();
  const { tabs, trail, board, tiles } = useTalkBoard();
  const { stripHeight, grid, pages, page, turnTo } = useTalkLayout(board, tiles);

  const choose = useCallback(
    (tile: Tile) => {
      // A link's label names a board. It is a word as well only if it was given something to say.
      if (!tile.linkBoardId || tile.spokenAs || tile.audioPath) sayTile(tile);
      if (tile.linkBoardId) void followTrail(trailTo(tile.linkBoardId, trail));
    },
    [followTrail, sayTile, trail],
  );

  // Upright, the arrows stay even with one page, so that the buttons beside them never move.
  const arrows = <PageArrows pages={pages} page={page} grow={!sideways} onTurn={turnTo} />;
  const arrowsInHeader = sideways && pages.length > 1;
  const canGoBack = trail.length > 1;
  const headerButtons = 1 + (canGoBack ? 1 : 0) + (arrowsInHeader ? 2 : 0);

  return (
    <KidScreen>
      <KidHeader>
        {tabs.length > 0 && (
          <BoardTabs
            tabs={tabs}
            selectedId={trail[0]}
            width={width - headerButtons * (button + space.sm)}
          />
        )}
        {arrowsInHeader && arrows}
        {canGoBack && (
          <KidButton
            label="Back"
            icon={Undo}
            primary
            onPress={() => followTrail(trail.slice(0, -1))}
          />
        )}
      </KidHeader>
      <KidRow>
        <SentenceStrip height={stripHeight} />
        <SpeakButton />
        {sideways && <EraseButtons />}
      </KidRow>
      {!sideways && (
        <KidRow>
          {arrows}
          <EraseButtons grow />
        </KidRow>
      )}
      {board && tiles?.length !== 0 ? (
        <TileGrid
          tiles={tiles ?? []}
          columns={board.columns}
          grid={grid}
          page={page}
          aids={aids}
          onChoose={choose}
        />
      ) : (
        <EmptyState title={'No words yet —\nask a grown-up to add some.'} />
      )}
    </KidScreen>
  );
}
