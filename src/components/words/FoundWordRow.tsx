import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { tileBox } from '@/components/talk/TileFace';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { describePlace } from '@/services/boards/slots';
import type { PlacedWord } from '@/services/words/findWords';
import { useTheme } from '@/theme';

const THUMBNAIL = { width: 48, height: 48 };

function whereabouts({ tile, board }: PlacedWord): string {
  const place = describePlace(tile.position, board.columns).replace(/ (?=\d)/g, '\u00A0');
  const where = `${tile.hidden ? 'Hidden on' : 'On'} “${board.name}”, ${place}`;
  return tile.spokenAs ? `${where}\nSays “${tile.spokenAs}”` : where;
}

/** Its name is "<label>, on <board>". */
export const FoundWordRow = memo(function FoundWordRow({ word }: { word: PlacedWord }): ReactNode {
  const navigation = useNavigation();
  const { highContrast } = useTheme();
  const { tile, board } = word;
  return (
    <Card flush>
      <Row
        label={tile.label}
        aria-label={`${tile.label}, on ${board.name}`}
        detail={whereabouts(word)}
        leading={
          <View style={tileBox(tile.color, THUMBNAIL, highContrast)}>
            {tile.imagePath && <Picture path={tile.imagePath} size={THUMBNAIL.width - 10} />}
          </View>
        }
        trailing={null}
        onPress={() => navigation.navigate('Board', { boardId: board.id, tileId: tile.id })}
      />
    </Card>
  );
});
