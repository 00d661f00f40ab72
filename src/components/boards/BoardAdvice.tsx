import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlan';

import { ReadOnlyNotice } from './BoardNotices';

/** Says what can be done with a board's tiles, or why it cannot. */
export function BoardAdvice({ count, inPlan }: { count: number; inPlan: boolean }): ReactNode {
  const plan = usePlan();
  if (!inPlan) {
    return (
      <ReadOnlyNotice text="This board is kept safe. With Premium it is back in Talk, and you can change it." />
    );
  }
  if (count > plan.tiles) {
    return (
      <ReadOnlyNotice
        text={`Your child still has every word here. Without Premium, you can change the first ${plan.tiles}.`}
      />
    );
  }
  const advice =
    count === 0
      ? 'No words here yet. Tap a gap to add the first.'
      : 'Tap a tile to change it. Hold and drag to move it.';
  return (
    <Text size="small" tone="quiet">
      {plan.premium
        ? advice
        : `${advice} You have used ${count} of the demo’s ${plan.tiles} tiles.`}
    </Text>
  );
}
