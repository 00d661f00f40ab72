import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortStrategyFactory,
} from 'react-native-sortables';

import { useBurrow } from '@/hooks/useBurrow';
import { useSave } from '@/hooks/useSave';
import type { Slot } from '@/services/boards/editorPages';
import { moveTile } from '@/services/boards/edits';
import type { Size } from '@/services/talk/grid';
import { space } from '@/theme';
import type { Tile } from '@/types/talk';

import { SlotCell } from './SlotCell';

export const SLOT_GAP = space.sm;
const MOTION_MS = 200;

/** The grid as it is saved. Only its first `open` slots can take a tile. */
const SavedGrid = createContext({ keys: [] as string[], columns: 1, open: 0 });

/**
 * The library's own swap trades places at every slot that a drag crosses. This one always starts
 * from the saved order, so that what shows under the finger is what letting go will do.
 */
const useSingleSwap: SortStrategyFactory = () => {
  const { keys, columns, open } = useContext(SavedGrid);
  return ({ activeKey, activeIndex, dimensions, position }) => {
    'worklet';
    const column = Math.floor((position.x + SLOT_GAP / 2) / (dimensions.width + SLOT_GAP));
    const row = Math.floor((position.y + SLOT_GAP / 2) / (dimensions.height + SLOT_GAP));
    const over = row * columns + Math.max(0, Math.min(columns - 1, column));
    const from = keys.indexOf(activeKey);
    const to = over >= 0 && over < open ? over : from;
    if (to === activeIndex) return undefined;
    return keys.map((key, at) => (at === to ? activeKey : at === from ? (keys[to] ?? key) : key));
  };
};

interface Props extends Size {
  slots: Slot[];
  columns: number;
  openSlots: number;
  markedId: string | undefined;
  scroller: AnimatedRef<Animated.ScrollView>;
  onOpen(position: number, tile: Tile | undefined): void;
}

/** One page of a board's slots, each `width` by `height`. */
export function SlotGrid(props: Props): ReactNode {
  const { slots, columns, openSlots, markedId, scroller, onOpen, width, height } = props;
  const { system } = useBurrow().device;
  const save = useSave();
  const dragging = useRef(false);
  const [failedMoves, setFailedMoves] = useState(0);

  const saved = useMemo(() => {
    const open = slots.filter(({ position }) => position < openSlots).length;
    return { keys: slots.map(({ key }) => key), columns, open };
  }, [slots, columns, openSlots]);

  // Letting go of a dragged tile can count as a press on it.
  const openUnlessDragged = useCallback<Props['onOpen']>(
    (position, tile) => !dragging.current && onOpen(position, tile),
    [onOpen],
  );

  const renderSlot = useCallback(
    ({ item: { position, tile } }: { item: Slot }) => (
      <SlotCell
        position={position}
        tile={tile}
        columns={columns}
        width={width}
        height={height}
        readOnly={position >= openSlots}
        marked={!!tile && tile.id === markedId}
        onOpen={openUnlessDragged}
      />
    ),
    [columns, width, height, openSlots, markedId, openUnlessDragged],
  );

  async function drop({ fromIndex, toIndex }: SortableGridDragEndParams<Slot>): Promise<void> {
    const [tile, target] = [slots[fromIndex]?.tile, slots[toIndex]];
    if (!tile || !target || fromIndex === toIndex) return;
    // The grid keeps an order of its own, which only a fresh start takes back.
    if (!(await save(moveTile(tile, target.position)))) setFailedMoves((count) => count + 1);
  }

  return (
    <SavedGrid value={saved}>
      <Sortable.Grid
        key={failedMoves}
        data={slots}
        renderItem={renderSlot}
        columns={columns}
        rowGap={SLOT_GAP}
        columnGap={SLOT_GAP}
        strategy={useSingleSwap}
        customHandle
        scrollableRef={scroller}
        autoScrollMaxOverscroll={0}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        activationAnimationDuration={MOTION_MS}
        dropAnimationDuration={MOTION_MS}
        onDragStart={() => {
          dragging.current = true;
          system.tapHaptic();
        }}
        onDragEnd={(ended) => {
          setTimeout(() => (dragging.current = false), MOTION_MS);
          void drop(ended);
        }}
      />
    </SavedGrid>
  );
}
