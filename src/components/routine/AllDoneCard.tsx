import type { ReactNode } from 'react';

import { PictureCard } from '@/components/calm/PictureCard';
import type { Size } from '@/services/talk/grid';
import { useTheme } from '@/theme';

export function AllDoneCard(size: Size): ReactNode {
  const { colors } = useTheme();
  return (
    <PictureCard label="All done" pictureId="mascot-resting" color={colors.routine} {...size} />
  );
}
