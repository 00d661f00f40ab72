import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileFace } from '@/components/talk/TileFace';
import { useKidArea } from '@/hooks/useKidArea';
import { usePageWidth } from '@/hooks/usePageWidth';
import { sampleBoard } from '@/services/family/samples';
import { space } from '@/theme';

const WORDS = ['I', 'want', 'juice'];
const LARGEST_TILE = 140;

/** Three tiles as Talk draws them. Its height is fixed, so the controls below it hold still. */
export function DisplayPreview(): ReactNode {
  const { height } = useKidArea();
  const width = usePageWidth();
  const [tiles] = useState(() => sampleBoard().tiles.filter(({ label }) => WORDS.includes(label)));
  const side = Math.min(LARGEST_TILE, height / 3.5, (width + space.sm) / WORDS.length - space.sm);
  return (
    <View accessible role="img" aria-label="Preview of three tiles" style={styles.row}>
      {tiles.map((tile) => (
        <TileFace key={tile.id} tile={tile} width={side} height={side} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
