import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Wrap } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePlan } from '@/hooks/usePlan';
import { useSave } from '@/hooks/useSave';
import { skipStep } from '@/services/routine/steps';
import { daysAndLength, dotted, timeAndCategory } from '@/services/routine/wording';
import { space, useTheme } from '@/theme';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import { StepBadge } from './StepBadge';

/** Skip drops to a line of its own before it would squeeze the words narrower than this. */
const LEAST_WORDS = 110;
const LETTER_WIDTH = 10;
const BADGE_ROOM = 90;
/** With large text on a narrower page, the picture would make a long word break. */
const NARROWEST_WITH_BADGE = 220;

interface Props {
  step: RoutineStep;
  categories: RoutineCategory[];
  today: string;
  done: boolean;
  uses24HourClock: boolean;
  readOnly: boolean;
  /** Says whether it is done today, and offers to skip it. */
  forToday: boolean;
}

export const StepRow = memo(function StepRow({
  step,
  categories,
  today,
  done,
  uses24HourClock,
  readOnly,
  forToday,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { colors, fontScale } = useTheme();
  const hasRoomForBadge = !useIsNarrow(NARROWEST_WITH_BADGE);
  const plan = usePlan();
  const save = useSave();
  const skipped = step.skippedOn === today;
  const verb = skipped ? 'Bring back' : 'Skip';
  const longestWord = Math.max(...step.label.split(' ').map(({ length }) => length));
  const wordsRoom = Math.max(LEAST_WORDS, longestWord * LETTER_WIDTH) * fontScale;

  return (
    <Wrap style={styles.line}>
      <View style={[styles.row, { flexBasis: BADGE_ROOM + wordsRoom }]}>
        <Row
          label={step.label}
          detail={dotted(
            skipped && 'Skipped today',
            forToday && done && 'Done',
            timeAndCategory(step, categories, uses24HourClock),
            !forToday && daysAndLength(step),
            readOnly && 'Read-only',
          )}
          leading={
            hasRoomForBadge && (
              <StepBadge
                color={categories.find(({ id }) => id === step.categoryId)?.color}
                imagePath={step.imagePath}
              />
            )
          }
          trailing={readOnly ? <Lock color={colors.quiet} size={20} /> : null}
          onPress={() => navigation.navigate('StepEditor', { stepId: step.id })}
        />
      </View>
      {forToday && (
        <View style={styles.skip}>
          <Chip
            label={verb}
            name={`${verb} ${step.label} today`}
            selected={skipped}
            onPress={() => save(skipStep(step.id, skipped ? null : today, plan))}
          />
        </View>
      )}
    </Wrap>
  );
});

const styles = StyleSheet.create({
  line: { gap: 0, alignItems: 'center', justifyContent: 'flex-end' },
  row: { flexGrow: 1, flexShrink: 1 },
  skip: { padding: space.sm },
});
