import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlan';

import { ReadOnlyNotice } from './BoardNotices';

/** Says why a board, or a part of it, is read-only. */
export function BoardLimit({ count, inPlan }: { count: number; inPlan: boolean }): ReactNode {
  const plan = usePlan();
  if (!inPlan) {
    return (
      <ReadOnlyNotice text="This board is kept safe. Premium brings it back to Talk and lets you change it." />
    );
  }
  if (count > plan.tiles) {
    return (
      <ReadOnlyNotice
        text={`Your child still has every word here. Without Premium, you can change the first ${plan.tiles}.`}
      />
    );
  }
  return null;
}

export function BoardTip({ count }: { count: number }): ReactNode {
  const plan = usePlan();
  const advice =
    count === 0
      ? 'No words here yet. Tap a gap to add the first.'
      : 'Tap a tile to change it. Hold and drag to move it.';
  return (
    <Text size="small" tone="quiet" centered>
      {plan.premium
        ? advice
        : `${advice} You have used ${count} of the demo’s ${plan.tiles} tiles.`}
    </Text>
  );
}
