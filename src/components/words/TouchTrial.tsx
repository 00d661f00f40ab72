import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchSurface } from '@/components/kid/TouchSurface';
import { TileGrid } from '@/components/talk/TileGrid';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { useKidArea } from '@/hooks/useKidArea';
import { usePageWidth } from '@/hooks/usePageWidth';
import { useSettings } from '@/hooks/useRecord';
import { sampleBoard } from '@/services/family/samples';
import { gridFor } from '@/services/talk/grid';
import { space, target } from '@/theme';
import type { Tile } from '@/types/talk';

/** The top row of the sample board, which answers a finger just as it does in Talk. */
export function TouchTrial(): ReactNode {
  const { voice } = useBurrow();
  const aids = useSettings();
  const [{ board, tiles }] = useState(sampleBoard);
  const [said, setSaid] = useState<{ label: string; times: number }>();
  const { columns } = board;
  const width = usePageWidth();
  const height = Math.max(target.kid, Math.min((1.2 * width) / columns, useKidArea().height / 6));

  function choose(tile: Tile): void {
    const { label } = tile;
    voice.say(tile);
    setSaid((last) => ({ label, times: last?.label === label ? last.times + 1 : 1 }));
  }

  return (
    <TouchSurface style={styles.trial}>
      <Text bold centered>
        {said
          ? `Said “${said.label}” ${said.times > 1 ? `${said.times} times` : 'once'}`
          : 'Try it here'}
      </Text>
      <TileGrid
        tiles={tiles}
        columns={columns}
        grid={gridFor({ columns, rows: 1 }, { width, height })}
        page={0}
        aids={aids}
        onChoose={choose}
      />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({ trial: { gap: space.sm } });
