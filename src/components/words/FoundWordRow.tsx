import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { TileFace } from '@/components/talk/TileFace';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { describePlace } from '@/services/boards/slots';
import type { PlacedWord } from '@/services/words/findWords';
import { target } from '@/theme';

/** Its name is "<label>, on <board>". */
export const FoundWordRow = memo(function FoundWordRow({ word }: { word: PlacedWord }): ReactNode {
  const navigation = useNavigation();
  const { tile, board } = word;
  const place = `${tile.hidden ? 'Hidden on' : 'On'} ${board.name}, ${describePlace(tile.position, board.columns)}`;
  return (
    <Card flush>
      <Row
        label={tile.label}
        aria-label={`${tile.label}, on ${board.name}`}
        detail={tile.spokenAs ? `${place}\nSays “${tile.spokenAs}”` : place}
        leading={<TileFace tile={tile} width={target.kid} height={target.kid + 8} />}
        trailing={null}
        onPress={() => navigation.navigate('Board', { boardId: board.id, tileId: tile.id })}
      />
    </Card>
  );
});
