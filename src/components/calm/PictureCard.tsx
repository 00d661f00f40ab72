import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import type { Countdown } from '@/services/calm/countdown';
import { libraryPath } from '@/services/pictures/paths';
import type { Size } from '@/services/talk/grid';
import { makeStyles, radius, space } from '@/theme';

import { CountdownRing } from './CountdownRing';

interface Props extends Size {
  label: string;
  /** What a screen reader says, where the picture adds to the label. */
  name?: string;
  pictureId: string;
  color: string;
  /** Draws its ring around the picture. */
  countdown?: Countdown;
  /** Without it, the card is only a picture. */
  onPress?(): void;
}

export function PictureCard({
  label,
  name = label,
  pictureId,
  color,
  countdown,
  onPress,
  width,
  height,
}: Props): ReactNode {
  const styles = useStyles();
  const size = Math.floor(Math.min(height * 0.6, width * 0.7));
  const style = [styles.card, { width, height, backgroundColor: color }];
  const picture = <Picture path={libraryPath(pictureId)} size={countdown ? size * 0.6 : size} />;
  const content = (
    <>
      {countdown ? (
        <CountdownRing countdown={countdown} size={size}>
          {picture}
        </CountdownRing>
      ) : (
        picture
      )}
      <FittedLabel width={width - space.lg} height={height / 4} size={size > 200 ? 48 : 32}>
        {label}
      </FittedLabel>
    </>
  );
  return onPress ? (
    <KidPress label={name} onPress={onPress} style={style}>
      {content}
    </KidPress>
  ) : (
    <View accessible role="img" aria-label={name} style={style}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, highContrast }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderWidth: 3,
    borderRadius: radius.xl,
    borderColor: highContrast ? colors.line : colors.card,
  },
}));
