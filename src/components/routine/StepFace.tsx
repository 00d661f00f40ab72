import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedLabel } from '@/components/ui/FittedLabel';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Size } from '@/services/talk/grid';
import { fitLabel } from '@/services/talk/labelFit';
import { makeStyles, radius, space, useTheme } from '@/theme';
import type { RoutineStep } from '@/types/routine';

interface Props extends Size {
  step: RoutineStep;
  /** Its time and category. */
  detail: string;
  /** Undefined leaves the check out. */
  done: boolean | undefined;
}

const between = (least: number, value: number, most: number): number =>
  Math.floor(Math.max(least, Math.min(most, value)));

/** A step's picture, words and check: in a line where it is low, and stacked where it is tall. */
export function StepFace({ step, detail, done, ...size }: Props): ReactNode {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const width = size.width - 2 * space.xs;
  const height = size.height - 2 * space.xs;
  const stacked = height > width * 0.62;
  const shorter = Math.min(width, height);

  const check = between(28, Math.min(shorter / (stacked ? 5 : 2), width / 7), 64);
  const detailSize = between(
    12,
    Math.max(14, shorter / 20) * fontScale,
    Math.min(height / 4.5, width / 12),
  );
  const detailHeight = detail ? Math.ceil(detailSize * 1.3) : 0;
  const labelHeight =
    stacked && step.imagePath ? between(32, shorter / 4.2, 96) : height - detailHeight;
  const picture = Math.floor(
    stacked
      ? Math.min(width - check * 1.6, height - labelHeight - detailHeight - space.sm)
      : Math.min(height, width * (height > 100 ? 0.42 : 0.28)),
  );
  const words = stacked ? width : width - check - space.md - (step.imagePath ? picture : space.sm);
  const labelSize = between(18, shorter / (stacked && step.imagePath ? 8 : 4.5), 48);
  // A long name shrinks to fit, and the time under it should not outweigh it.
  const fitted = fitLabel(step.label, { width: words, height: labelHeight }, labelSize * fontScale);
  const quietSize = between(12, detailSize, fitted.fontSize * 0.85);

  return (
    <View style={[styles.face, !stacked && styles.line, size]}>
      {step.imagePath && <Picture path={step.imagePath} size={picture} />}
      <View style={[{ width: words }, !stacked && !step.imagePath && styles.indented]}>
        <FittedLabel
          align={stacked ? 'center' : 'left'}
          width={words}
          height={labelHeight}
          size={labelSize}
        >
          {step.label}
        </FittedLabel>
        {!!detail && (
          <Text
            tone="quiet"
            centered={stacked}
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: quietSize, lineHeight: detailHeight }}
          >
            {detail}
          </Text>
        )}
      </View>
      {done !== undefined && (
        <View
          style={[
            styles.check,
            done && styles.checked,
            stacked && styles.corner,
            { width: check, height: check },
          ]}
        >
          {done && <Check color={colors.onPrimary} size={check * 0.65} strokeWidth={3.5} />}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  face: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  line: { flexDirection: 'row', justifyContent: 'space-around' },
  indented: { marginStart: space.sm + space.xs },
  check: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.done, backgroundColor: colors.done },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
}));
