import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import { libraryPath } from '@/services/pictures/paths';
import type { Size } from '@/services/talk/grid';
import { fitLabel, LINE_HEIGHT } from '@/services/talk/labelFit';
import { makeStyles, radius, space, useTheme } from '@/theme';

const LABELS = { talk: 'Talk', routine: 'Routine', calm: 'Calm Down' };

interface Props extends Size {
  place: keyof typeof LABELS;
  onPress(): void;
}

export function HomeCard({ place, width, height, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const wide = width > height * 1.3;
  const picture = wide
    ? Math.min(height * 0.72, width * 0.4)
    : Math.min(height * 0.55, width * 0.72);
  const room = {
    width: width - (wide ? picture + space.xxl : space.md),
    height: height * (wide ? 0.8 : 0.3),
  };
  // The cards share one size of label and one height for it, so that their pictures line up.
  const fits = Object.values(LABELS).map((label) =>
    fitLabel(label, room, (picture > 200 ? 48 : 32) * fontScale),
  );
  const fontSize = Math.min(...fits.map((fit) => fit.fontSize));
  const lines = Math.max(
    ...Object.values(LABELS).map((label) => fitLabel(label, room, fontSize).lines),
  );
  return (
    <KidPress
      label={LABELS[place]}
      onPress={onPress}
      style={[
        styles.card,
        { width, height, backgroundColor: colors[place], flexDirection: wide ? 'row' : 'column' },
      ]}
    >
      <Picture path={libraryPath(`home-${place}`)} size={picture} />
      <View style={!wide && { height: lines * fontSize * LINE_HEIGHT }}>
        <FittedLabel {...room} size={fontSize / fontScale}>
          {LABELS[place]}
        </FittedLabel>
      </View>
    </KidPress>
  );
}

const useStyles = makeStyles(({ colors, highContrast }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.xl,
    borderWidth: 3,
    borderColor: highContrast ? colors.line : colors.card,
  },
}));
