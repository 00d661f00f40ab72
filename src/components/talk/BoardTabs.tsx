import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { KidButton } from '@/components/kid/KidButton';
import { KidPress, KidScrollFrame } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import { useBurrowState } from '@/hooks/useBurrow';
import { useKidArea } from '@/hooks/useKidArea';
import { makeStyles, radius, space, useTheme } from '@/theme';
import type { Board } from '@/types/talk';

const GAP = space.xs;

interface TabProps {
  board: Board;
  width: number;
  selected: boolean;
}

const BoardTab = memo(function BoardTab({ board, width, selected }: TabProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { button } = useKidArea();
  const followTrail = useBurrowState((state) => state.followTrail);
  const picture = Math.round(button * 0.5);
  return (
    <KidPress
      role="tab"
      label={board.name}
      aria-selected={selected}
      onPress={() => followTrail([board.id])}
      style={[styles.tab, selected && styles.selected, { width, height: button }]}
    >
      {board.imagePath ? (
        <Picture path={board.imagePath} size={picture} />
      ) : (
        <LayoutGrid color={colors.text} size={picture} />
      )}
      <FittedLabel width={width - space.sm} height={button * 0.4} size={12}>
        {board.name}
      </FittedLabel>
    </KidPress>
  );
});

interface Props {
  tabs: Board[];
  selectedId: string | undefined;
  /** The room for the tabs and, where they overflow it, for the button that moves them along. */
  width: number;
}

export const BoardTabs = memo(function BoardTabs({ tabs, selectedId, width }: Props): ReactNode {
  const { button, tablet } = useKidArea();
  const list = useRef<ScrollView>(null);
  const first = useRef(0);
  const [furthest, setFurthest] = useState(0);

  const narrowest = (tablet ? 112 : 72) + GAP;
  const overflows = tabs.length * narrowest > width + GAP;
  const room = width + GAP - (overflows ? button + space.sm : 0);
  const inView = Math.max(1, Math.min(tabs.length, Math.floor(room / narrowest)));
  const pitch = Math.min(room / inView, narrowest * 1.6);

  function noteFirst(index: number): void {
    first.current = index;
    setFurthest((reached) => Math.max(reached, index));
  }

  function scrollTo(index: number): void {
    noteFirst(Math.max(0, Math.min(index, tabs.length - inView)));
    list.current?.scrollTo({ x: first.current * pitch, animated: false });
  }

  function showSelected(): void {
    const selected = tabs.findIndex(({ id }) => id === selectedId);
    scrollTo(Math.min(selected, Math.max(first.current, selected - inView + 1)));
  }

  function showMore(): void {
    const next = first.current + inView;
    scrollTo(next < tabs.length ? next : 0);
  }

  // Tabs are drawn as they come near, so that Talk opens as fast with fifty boards as with five.
  const drawn = tabs.slice(0, furthest + 2 * inView + 2);

  return (
    <>
      <KidScrollFrame role="tablist" aria-label="Boards" style={{ flex: 1 }}>
        <ScrollView
          ref={list}
          horizontal
          scrollEnabled={overflows}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ width: tabs.length * pitch }}
          onContentSizeChange={showSelected}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => noteFirst(Math.round(nativeEvent.contentOffset.x / pitch))}
        >
          {drawn.map((board) => (
            <BoardTab
              key={board.id}
              board={board}
              width={pitch - GAP}
              selected={board.id === selectedId}
            />
          ))}
        </ScrollView>
      </KidScrollFrame>
      {overflows && (
        <KidButton label="More boards" caption="Boards" icon={ChevronsRight} onPress={showMore} />
      )}
    </>
  );
});

const useStyles = makeStyles(({ colors, edge }) => ({
  tab: {
    marginEnd: GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 3, borderColor: colors.primary, backgroundColor: colors.tint },
}));
