import { memo, useMemo, type ReactNode } from 'react';

import { KidPress } from '@/components/kid/KidPress';
import { KidRow } from '@/components/kid/KidScreen';
import { tileBox, TileContent } from '@/components/talk/TileFace';
import { useBurrow } from '@/hooks/useBurrow';
import { useKidArea } from '@/hooks/useKidArea';
import { useBoards, useRecord, useSettings } from '@/hooks/useRecord';
import { boardsInPlan, DEMO } from '@/services/billing/plan';
import { quickWords } from '@/services/calm/quickWords';
import { tilesRecord } from '@/services/talk/records';
import { space, useTheme } from '@/theme';

/** Five words that speak at once, and leave the sentence in Talk as it is. */
export const QuickWords = memo(function QuickWords(): ReactNode {
  const { voice } = useBurrow();
  const { highContrast } = useTheme();
  const { width, button, tablet } = useKidArea();
  const aids = useSettings();
  const [firstBoard] = boardsInPlan(DEMO, useBoards());
  const tiles = useRecord(tilesRecord(firstBoard?.id ?? ''));
  const words = useMemo(() => quickWords(tiles ?? []), [tiles]);

  const gap = tablet ? space.sm : space.xs;
  const size = { width: (width + gap) / words.length - gap, height: button };
  return (
    <KidRow role="toolbar" aria-label="Quick words" style={{ gap }}>
      {words.map((word) => (
        <KidPress
          key={word.label}
          label={word.label}
          aids={aids}
          onPress={() => voice.say(word)}
          style={tileBox(word.color, size, highContrast)}
        >
          <TileContent tile={word} {...size} />
        </KidPress>
      ))}
    </KidRow>
  );
});
