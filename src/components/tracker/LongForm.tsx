import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { pageContent, Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { space } from '@/theme';

/** The narrowest window in which both buttons fit with their words, at the usual text size. */
const ROOM_FOR_WORDS = 360;
/** A little of the last view stays in sight, so that the parent keeps their place. */
const TURN = 0.9;

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'action' | 'footer' | 'children'>;

/** A form whose first view can look like all of it. A button beside the footer leads on. */
export function LongForm({ footer, children, ...header }: Props): ReactNode {
  const { unlockWatch } = useBurrow();
  const animated = !useReducedMotion();
  const isNarrow = useIsNarrow(ROOM_FOR_WORDS);
  const page = useRef<ScrollView>(null);
  const view = useRef({ top: 0, height: 0 });
  const [atEnd, setAtEnd] = useState(false);

  function follow({ contentOffset, contentSize }: NativeScrollEvent): void {
    unlockWatch.noteActivity();
    view.current.top = contentOffset.y;
    setAtEnd(contentOffset.y + view.current.height >= contentSize.height - space.md);
  }

  function turn(): void {
    const { top, height } = view.current;
    page.current?.scrollTo({ y: top + height * TURN, animated });
  }

  return (
    <Screen
      {...header}
      scroll={false}
      footer={
        <View style={styles.footer}>
          <Button
            label="More below"
            kind="secondary"
            icon={ArrowDown}
            iconOnly={isNarrow}
            disabled={atEnd}
            onPress={turn}
          />
          <View style={styles.main}>{footer}</View>
        </View>
      }
    >
      <ScrollView
        ref={page}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        scrollEventThrottle={16}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
