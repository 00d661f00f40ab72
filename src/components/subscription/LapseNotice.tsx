import type { ReactNode } from 'react';

import { Wrap } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { sharesLine, WrapButton } from '@/components/ui/WrapButton';
import { useBurrowState } from '@/hooks/useBurrow';
import { usePlan } from '@/hooks/usePlan';
import { useRecord } from '@/hooks/useRecord';
import { useSave } from '@/hooks/useSave';
import { acknowledgeLapse, lapseRecord } from '@/services/billing/cache';
import { KEPT_AFTER_LAPSE, UNCONFIRMED } from '@/services/billing/wording';
import { entitlementOf } from '@/store/slices/plan';

import { SubscriptionButton } from './SubscriptionButton';

/** Explains why the child has fewer boards and steps than before. */
export function LapseNotice(): ReactNode {
  const save = useSave();
  const { premium } = usePlan();
  const hasLapsed = useRecord(lapseRecord);
  const isPaused = useBurrowState((state) => !!entitlementOf(state)?.isPremium);

  if (premium || !(hasLapsed || isPaused)) return null;
  return (
    <Notice warning text={isPaused ? UNCONFIRMED : `Premium has ended. ${KEPT_AFTER_LAPSE}`}>
      <Wrap>
        <SubscriptionButton style={sharesLine} />
        {!isPaused && (
          <WrapButton label="Not now" kind="plain" onPress={() => save(acknowledgeLapse)} />
        )}
      </Wrap>
    </Notice>
  );
}
