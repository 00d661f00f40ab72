import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { useTheme } from '@/theme';

/** The circle that a ring of this size is drawn along, and the distance around it. */
export function ringOf(size: number): { circle: CircleProps; length: number } {
  const strokeWidth = size / 8;
  const r = (size - strokeWidth) / 2;
  return {
    circle: { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' },
    length: 2 * Math.PI * r,
  };
}

interface Props {
  size: number;
  /** The filled part, which starts at the top. */
  arc: ReactNode;
  /** Sits in the middle. */
  children?: ReactNode;
}

export function Ring({ size, arc, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...ringOf(size).circle} fill={colors.card} stroke={colors.tint} />
          {arc}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
