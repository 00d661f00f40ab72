import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { pageContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePageWidth } from '@/hooks/usePageWidth';
import type { EditorPage } from '@/services/boards/editorPages';
import { placeOf } from '@/services/boards/slots';
import { space, target } from '@/theme';
import type { Tile } from '@/types/talk';

import { RING } from './SlotCell';
import { SLOT_GAP, SlotGrid } from './SlotGrid';

const TALLEST = 112;
/** About how wide a slot is on a board of many columns. */
const CROWDED_WIDTH = 64;

/** Half a slot shows at the edge of a board that is too wide, as a sign that it scrolls. */
function slotWidth(room: number, columns: number): number {
  const across = (count: number): number => (room + SLOT_GAP) / count - SLOT_GAP;
  if (across(columns) >= target.parent) return across(columns);
  return across(Math.floor(room / (CROWDED_WIDTH + SLOT_GAP)) + 0.5);
}

interface Props {
  page: EditorPage;
  columns: number;
  openSlots: number;
  /** Its tile is marked, and is scrolled to each time that this is a new object. */
  landing: { tileId?: string };
  onOpen(position: number, tile: Tile | undefined): void;
  above: ReactNode;
  below: ReactNode;
}

/** Sizes and scrolls a page of slots. */
export function BoardCanvas({ page, columns, landing, above, below, ...grid }: Props): ReactNode {
  const downward = useAnimatedRef<Animated.ScrollView>();
  const sideways = useRef<ScrollView>(null);
  const [gridTop, setGridTop] = useState<number>();

  // On a tablet, a board of many columns spreads beyond the usual column of cards.
  const wanted = Math.max(usePageWidth(), columns * (CROWDED_WIDTH + SLOT_GAP));
  const room = Math.min(usePageWidth(Infinity), wanted);
  const width = slotWidth(room, columns);
  const height = Math.round(Math.min(TALLEST, width * 1.1));
  const whole = {
    width: columns * (width + SLOT_GAP) - SLOT_GAP,
    height: page.rows * (height + SLOT_GAP) - SLOT_GAP,
  };
  const isWide = whole.width > room + 1;

  const showMarked = useEffectEvent(() => {
    const index = page.slots.findIndex(({ key }) => key === landing.tileId);
    if (index < 0 || gridTop === undefined) return;
    const { row, column } = placeOf(index, columns);
    const y = row === 0 ? 0 : gridTop + (row - 0.5) * (height + SLOT_GAP);
    const x = Math.max(0, column * (width + SLOT_GAP) - (room - width) / 2);
    downward.current?.scrollTo({ y, animated: false });
    sideways.current?.scrollTo({ x, animated: false });
  });
  useEffect(() => showMarked(), [landing, gridTop]);

  return (
    <Animated.ScrollView
      ref={downward}
      tabIndex={0}
      contentContainerStyle={[pageContent, { maxWidth: room + 2 * space.md }]}
    >
      {above}
      {isWide && (
        <Text size="small" tone="quiet">
          {`Scroll sideways to see all ${columns} columns.`}
        </Text>
      )}
      <ScrollView
        ref={sideways}
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.sideways}
        contentContainerStyle={styles.ringRoom}
        onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.y)}
      >
        <View style={whole}>
          <SlotGrid
            {...grid}
            slots={page.slots}
            columns={columns}
            width={width}
            height={height}
            markedId={landing.tileId}
            scroller={downward}
          />
        </View>
      </ScrollView>
      {below}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  sideways: { flexGrow: 0, flexShrink: 0, margin: -RING },
  ringRoom: { padding: RING },
});
