import type { ReactNode } from 'react';

import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import { libraryPath } from '@/services/pictures/paths';
import type { Size } from '@/services/talk/grid';
import { makeStyles, radius, space, useTheme } from '@/theme';

interface Props extends Size {
  label: string;
  place: 'talk' | 'routine' | 'calm';
  onPress(): void;
}

export function HomeCard({ label, place, width, height, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const wide = width > height * 1.3;
  const picture = wide
    ? Math.min(height * 0.72, width * 0.4)
    : Math.min(height * 0.55, width * 0.72);
  return (
    <KidPress
      label={label}
      onPress={onPress}
      style={[
        styles.card,
        { width, height, backgroundColor: colors[place], flexDirection: wide ? 'row' : 'column' },
      ]}
    >
      <Picture path={libraryPath(`home-${place}`)} size={picture} />
      <FittedLabel
        width={width - (wide ? picture + space.xxl : space.md)}
        height={height * (wide ? 0.8 : 0.3)}
        size={picture > 200 ? 48 : 32}
      >
        {label}
      </FittedLabel>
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
