import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { TOP_RATING } from '@/services/tracker/measures';
import { useTheme } from '@/theme';
import type { Measure } from '@/types/tracker';

import { MEASURE_COLORS } from './measureColors';

const MOUTHS = [
  'M13 29Q20 20 27 29M10.5 13.5L15.5 11M29.5 13.5L24.5 11',
  'M14 27.5Q20 23 26 27.5',
  'M14 26H26',
  'M13 24Q20 30.5 27 24',
  'M12 22.5H28Q27 31 20 31Q13 31 12 22.5Z',
];

/** Still water, which grows choppy. */
const WAVES = [
  'M9 20H31',
  'M9 20Q14.5 15 20 20T31 20',
  'M8 20Q11 12 14 20T20 20T26 20T32 20',
  'M8 21L12 14L17.5 26L22.5 14L28 26L32 19',
  'M7 21L10.5 13L14 29L18 8.5L22 31.5L26 11L29.5 27L33 19',
];

const MOON = 'M17 5C9 7 4 14 5.5 22.5C7.5 35 28 40 35 24C22 28 12 18 17 5Z';

function shapesOf(measure: Measure, level: number): ReactNode {
  const { soft, pale } = MEASURE_COLORS[measure];
  const disc = <Circle cx={20} cy={20} r={17.5} fill={level > 3 ? soft : pale} />;
  switch (measure) {
    case 'mood':
      return (
        <>
          {disc}
          <Path d="M14.5 16V17M25.5 16V17" strokeWidth={3.5} />
          <Path d={MOUTHS[level - 1]} fill={level === TOP_RATING ? 'white' : 'none'} />
        </>
      );
    case 'energy':
      return (
        <>
          <Rect x={2} y={10} width={32} height={20} rx={4} fill="white" stroke="none" />
          <Rect
            x={2}
            y={10}
            width={(32 * level) / TOP_RATING}
            height={20}
            rx={3}
            fill={soft}
            stroke="none"
          />
          <Rect x={2} y={10} width={32} height={20} rx={4} />
          <Path d="M37.5 17V23" />
        </>
      );
    case 'stress':
      return (
        <>
          {disc}
          <Path d={WAVES[level - 1]} />
        </>
      );
    case 'sleepHours':
      return <Path d={MOON} fill={soft} />;
  }
}

interface Props {
  measure: Measure;
  value: number;
  size: number;
}

/** A face, a battery, a wave or the moon. Its shape shows the rating, whatever its colour. */
export const MeasurePicture = memo(function MeasurePicture({
  measure,
  value,
  size,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 40 40"
      fill="none"
      stroke={colors.text}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {shapesOf(measure, Math.round(value))}
    </Svg>
  );
});
