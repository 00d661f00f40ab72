import type { ReactNode } from 'react';

import { PictureCard } from '@/components/calm/PictureCard';
import type { Size } from '@/services/talk/grid';
import { useTheme } from '@/theme';

/** It wears the picture that the child knows from Talk. The resting rabbit would say "bedtime". */
export function AllDoneCard(size: Size): ReactNode {
  const { colors } = useTheme();
  return <PictureCard label="All done" pictureId="all-done" color={colors.routine} {...size} />;
}
