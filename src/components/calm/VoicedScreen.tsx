import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KidPress } from '@/components/kid/KidPress';
import { KidHeader, KidRow, KidScreen } from '@/components/kid/KidScreen';
import { tileBox, TileContent } from '@/components/talk/TileFace';
import { useKidArea } from '@/hooks/useKidArea';
import { libraryPath } from '@/services/pictures/paths';
import type { Size } from '@/services/talk/grid';
import { useTheme } from '@/theme';

import { QuickWords } from './QuickWords';

/** The room between the header and the quick words. */
export function useVoicedRoom(): Size {
  const { width, height, button, gutter } = useKidArea();
  return { width, height: height - 2 * (button + gutter) };
}

/** It wears the picture and the colour of Talk's card on Kid Home. */
const TalkButton = memo(function TalkButton(): ReactNode {
  const navigation = useNavigation();
  const { colors, highContrast } = useTheme();
  const { button } = useKidArea();
  const size = { width: button, height: button };
  const face = { label: 'Talk', imagePath: libraryPath('home-talk'), color: colors.talk };
  return (
    <KidPress
      label={face.label}
      onPress={() => navigation.navigate('Talk')}
      style={tileBox(face.color, size, highContrast)}
    >
      <TileContent tile={face} {...size} />
    </KidPress>
  );
});

interface Props {
  /** Sits between Home and Talk. */
  header?: ReactNode;
  children?: ReactNode;
}

/** A kid screen on which the child still has a voice: Talk above, and the quick words below. */
export function VoicedScreen({ header, children }: Props): ReactNode {
  const { gutter } = useKidArea();
  return (
    <KidScreen>
      <KidHeader>
        <KidRow style={styles.fill}>{header}</KidRow>
        <TalkButton />
      </KidHeader>
      <View style={[styles.fill, { gap: gutter }]}>{children}</View>
      <QuickWords />
    </KidScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
