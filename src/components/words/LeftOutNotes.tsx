import type { ReactNode } from 'react';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlan';
import type { LeftOut } from '@/services/words/addMany';
import { explainLeftOut } from '@/services/words/explainLeftOut';

export function LeftOutNotes({ leftOut }: { leftOut: LeftOut }): ReactNode {
  const plan = usePlan();
  const reasons = explainLeftOut(leftOut, plan);
  if (reasons.length === 0) return null;

  const { noRoom, tooLong } = leftOut;
  return (
    <Notice warning={noRoom.length + tooLong.length > 0} text="These are left out.">
      {reasons.map(([reason, entries]) => (
        <Text key={reason} size="small">
          <Text size="small" bold>{`${reason}: `}</Text>
          {entries}
        </Text>
      ))}
      {noRoom.length > 0 && !plan.premium && <SubscriptionButton kind="secondary" />}
    </Notice>
  );
}
