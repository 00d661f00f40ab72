import Letters from 'lucide-react-native/icons/case-sensitive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tileBox } from '@/components/talk/TileFace';
import { Picture } from '@/components/ui/Picture';
import { useTheme } from '@/theme';

interface Props {
  /** The category's colour, if there is one. */
  color: string | undefined;
  imagePath?: string | null;
  size?: number;
}

/** A step's picture on its category's colour. */
export function StepBadge({ color, imagePath, size = 48 }: Props): ReactNode {
  const { colors, highContrast } = useTheme();
  return (
    <View style={tileBox(color ?? colors.card, { width: size, height: size }, highContrast)}>
      {imagePath ? (
        <Picture path={imagePath} size={size * 0.82} />
      ) : (
        <Letters color={colors.quiet} size={size / 2} />
      )}
    </View>
  );
}
