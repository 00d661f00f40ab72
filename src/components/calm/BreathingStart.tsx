import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KidButton } from '@/components/kid/KidButton';
import { KidPress } from '@/components/kid/KidPress';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { CYCLES } from '@/services/calm/breathing';
import { counted } from '@/services/text';
import { makeStyles, radius, useTheme } from '@/theme';

import { BreathDots } from './BreathingCue';
import { BreathingSquare } from './BreathingSquare';
import { CalmStage, Caption, useStage } from './CalmStage';

interface Props {
  cycles: number;
  onCycles(cycles: number): void;
  onStart(): void;
}

/** The whole square is the start button, so a second tap lands on nothing. */
export function BreathingStart({ cycles, onCycles, onStart }: Props): ReactNode {
  const styles = useStyles();
  const { onPrimary } = useTheme().colors;
  const { figure } = useStage();
  return (
    <CalmStage
      figure={
        <KidPress label="Start" onPress={onStart}>
          <BreathingSquare countdown={null} size={figure} />
          <View style={styles.start}>
            <Play color={onPrimary} fill={onPrimary} size={figure / 5} />
            <FittedLabel width={figure / 3} height={figure / 10} size={32} color={onPrimary}>
              Start
            </FittedLabel>
          </View>
        </KidPress>
      }
      caption={
        <>
          <Caption live="status">{counted(cycles, 'breath')}</Caption>
          <BreathDots cycles={cycles} begun={0} />
        </>
      }
    >
      <KidButton
        label="Fewer breaths"
        caption="Fewer"
        icon={Minus}
        grow
        disabled={cycles <= CYCLES.min}
        onPress={() => onCycles(cycles - 1)}
      />
      <KidButton
        label="More breaths"
        caption="More"
        icon={Plus}
        grow
        disabled={cycles >= CYCLES.max}
        onPress={() => onCycles(cycles + 1)}
      />
    </CalmStage>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  start: {
    position: 'absolute',
    top: '25%',
    left: '25%',
    width: '50%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
