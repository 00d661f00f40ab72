import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { useKidArea } from '@/hooks/useKidArea';
import { counted } from '@/services/text';
import { makeStyles, radius, space, useTheme } from '@/theme';

import { Caption } from './CalmStage';
import { Ring, ringOf } from './Ring';
import { useVoicedRoom } from './VoicedScreen';

interface Props {
  choices: readonly number[];
  onChoose(minutes: number): void;
}

/** A longer time has a fuller ring, for a child who does not know the numbers. */
export function MinuteChoices({ choices, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { button, gutter } = useKidArea();
  const room = useVoicedRoom();

  const sideWith = (columns: number): number =>
    Math.min(
      (room.width + gutter) / columns,
      (room.height - button + gutter) / Math.ceil(choices.length / columns),
    ) - gutter;
  const sides = choices.map((_, index) => Math.floor(sideWith(index + 1)));
  const side = Math.max(...sides);
  const width = (sides.indexOf(side) + 1) * (side + gutter);
  const ring = Math.floor(side * 0.8);
  const { circle, length } = ringOf(ring);
  const longest = Math.max(...choices);

  return (
    <View style={styles.middle}>
      <Caption>How many minutes?</Caption>
      <View style={[styles.choices, { gap: gutter, width }]}>
        {choices.map((minutes) => (
          <KidPress
            key={minutes}
            label={counted(minutes, 'minute')}
            onPress={() => onChoose(minutes)}
            style={[styles.choice, { width: side, height: side }]}
          >
            <Ring
              size={ring}
              arc={
                <Circle
                  {...circle}
                  stroke={colors.primary}
                  strokeDasharray={[(length * minutes) / longest, length]}
                />
              }
            >
              <FittedLabel width={ring * 0.6} height={ring * 0.55} size={ring * 0.4}>
                {String(minutes)}
              </FittedLabel>
            </Ring>
          </KidPress>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
