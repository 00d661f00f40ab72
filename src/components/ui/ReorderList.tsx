import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import { useBurrow } from '@/hooks/useBurrow';
import { makeStyles, space, target, useTheme } from '@/theme';

import { Card } from './Card';
import { MoveDialog } from './MoveDialog';
import { pageContent } from './Screen';

const HOLD_MS = 200;

interface HandleProps {
  itemKey: string;
  name: string;
  onPress(itemKey: string): void;
}

const Handle = memo(function Handle({ itemKey, name, onPress }: HandleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { system } = useBurrow().device;
  const drag = useReorderableDrag();
  const lifted = useRef(false);

  function lift(): void {
    if (lifted.current) return;
    lifted.current = true;
    system.tapHaptic();
    drag();
  }

  return (
    <Pressable
      role="button"
      aria-label={`Move ${name}`}
      delayLongPress={HOLD_MS}
      onPress={() => !lifted.current && onPress(itemKey)}
      onLongPress={lift}
      // A finger holds first, to tell a drag from a scroll. A mouse has no need to.
      onPointerMove={({ nativeEvent: { pointerType, buttons } }) => {
        if (pointerType === 'mouse' && buttons) lift();
      }}
      // Letting go of a drag can count as a press, which comes just after this.
      onPressOut={() => setTimeout(() => (lifted.current = false), HOLD_MS)}
      style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
    >
      <GripVertical color={colors.quiet} size={24} />
    </Pressable>
  );
});

interface Props<T> {
  items: T[];
  keyOf(item: T): string;
  /** Names the item's handle "Move <name>". */
  nameOf(item: T): string;
  /** What an item's card holds beside the handle, such as a `Row`. */
  renderItem(item: T): ReactNode;
  /** Saves a move between two indexes of `items`. The new order shows until it settles. */
  onMove(from: number, to: number): unknown;
  /** An item that cannot move has no handle, and no other item can take its place. */
  canMove?(item: T, index: number): boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
}

/**
 * A virtualised list of cards, for a `Screen` with `scroll={false}`. Dragging a card's handle
 * moves it, and tapping the handle offers the same moves as buttons.
 */
export function ReorderList<T>({
  items,
  keyOf,
  nameOf,
  renderItem,
  onMove,
  canMove = () => true,
  header,
  footer,
  empty,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const [unsaved, setUnsaved] = useState<T[] | null>(null);
  const [askingKey, setAskingKey] = useState<string | null>(null);
  // It waits for a move up or down, which leaves the swipe that goes back alone.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  const shown = unsaved ?? items;
  const places = shown.flatMap((item, index) => (canMove(item, index) ? [index] : []));
  const askingAt = shown.findIndex((item) => keyOf(item) === askingKey);
  const asking = shown[askingAt];

  async function move(from: number, droppedAt: number): Promise<void> {
    const to = places.filter((place) => place <= droppedAt).at(-1) ?? places[0] ?? from;
    if (to === from || unsaved) return;
    setUnsaved(reorderItems(items, from, to));
    try {
      await onMove(from, to);
    } finally {
      setUnsaved(null);
    }
  }

  return (
    <>
      <ReorderableList
        data={shown}
        keyExtractor={keyOf}
        panGesture={pan}
        onReorder={({ from, to }) => move(from, to)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={empty}
        renderItem={({ item, index }) => (
          <Card flush style={styles.card}>
            <View style={styles.item}>{renderItem(item)}</View>
            {places.length > 1 && canMove(item, index) && (
              <Handle name={nameOf(item)} itemKey={keyOf(item)} onPress={setAskingKey} />
            )}
          </Card>
        )}
      />
      {asking !== undefined && (
        <MoveDialog
          name={nameOf(asking)}
          place={places.indexOf(askingAt)}
          count={places.length}
          onMove={(place) => move(askingAt, places[place] ?? askingAt)}
          onClose={() => setAskingKey(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The list measures each card with its margin, and would not see a gap between them.
  content: { ...pageContent, gap: 0 },
  header: { gap: space.md, marginBottom: space.md },
  footer: { gap: space.md, marginTop: space.sm },
  card: { flexDirection: 'row', marginBottom: space.sm },
  item: { flex: 1 },
  handle: {
    width: target.parent,
    minHeight: target.parent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.tint },
}));
