import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBurrowState } from '@/hooks/useBurrow';
import { makeStyles, radius, space, useTheme } from '@/theme';

import { tileBox, TileContent, type TileFaceProps } from './TileFace';

const StripWord = memo(function StripWord(props: TileFaceProps): ReactNode {
  const { highContrast } = useTheme();
  return (
    <View
      accessible
      role="listitem"
      aria-label={props.tile.label}
      style={tileBox(props.tile.color, props, highContrast)}
    >
      <TileContent {...props} tile={{ ...props.tile, linkBoardId: null }} />
    </View>
  );
});

/** Apart from its scroller, so that a tap renders only this and the new word. */
function Words({ side }: { side: number }): ReactNode {
  const styles = useStyles();
  const sentence = useBurrowState((state) => state.sentence);
  return (
    <View role="list" aria-label="Sentence" style={styles.words}>
      {sentence.map((tile, index) => (
        <StripWord key={index} tile={tile} width={Math.max(56, side * 0.85)} height={side} />
      ))}
    </View>
  );
}

export const SentenceStrip = memo(function SentenceStrip({
  height,
}: {
  height: number;
}): ReactNode {
  const styles = useStyles();
  const { colors, edge } = useTheme();
  const hasWords = useBurrowState((state) => state.sentence.length > 0);
  const overflowed = useBurrowState((state) => state.sentenceOverflowed);
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  const side = height - 2 * (space.xs + edge);

  return (
    <View style={[styles.strip, { height }]}>
      <View style={[styles.hint, hasWords && styles.unseen]}>
        <MessageCircleMore color={colors.tint} size={height / 2} />
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={showNewest}
        onLayout={showNewest}
      >
        <Words side={side} />
      </ScrollView>
      {overflowed && (
        <View accessible role="img" aria-label="The sentence is full" style={styles.full}>
          <CircleEllipsis color={colors.quiet} size={24} />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, edge }) => ({
  strip: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  hint: { position: 'absolute', top: 0, bottom: 0, left: space.md, justifyContent: 'center' },
  unseen: { opacity: 0 },
  words: { flexDirection: 'row', gap: space.xs, padding: space.xs },
  full: { justifyContent: 'center', paddingHorizontal: space.xs, backgroundColor: colors.tint },
}));
