import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useBurrowState } from '@/hooks/useBurrow';
import { usePlan } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { DEMO } from '@/services/billing/plan';
import { UNCONFIRMED } from '@/services/billing/wording';
import { localDate } from '@/services/calendar';
import { libraryPath } from '@/services/pictures/paths';
import { entitlementOf } from '@/store/slices/plan';

const DEMO_LIMITS = `${DEMO.boards} board, ${DEMO.tiles} tiles and ${DEMO.steps} routine steps`;

/** A date that has passed is left out, since the store will have renewed it unseen. */
function paidUntil(expiresAt: string | null | undefined, today: string): string {
  return expiresAt && localDate(new Date(expiresAt)) >= today
    ? `Paid until ${format(expiresAt, 'd MMMM yyyy')}`
    : 'Everything is unlocked';
}

export function PlanStatus(): ReactNode {
  const { premium } = usePlan();
  const today = useToday();
  const entitlement = useBurrowState(entitlementOf);
  const isUnsaved = useBurrowState((state) => !!state.unsavedEntitlement);
  return (
    <Card>
      <View accessible style={styles.status}>
        <Picture path={libraryPath(premium ? 'mascot' : 'mascot-waiting')} size={64} />
        <View style={styles.words}>
          <Text size="small" tone="quiet">
            Your plan
          </Text>
          <Text aria-live="polite" size="large" bold>
            {premium ? 'Premium' : 'Free demo'}
          </Text>
          <Text size="small" tone="quiet">
            {premium ? paidUntil(entitlement?.expiresAt, today) : DEMO_LIMITS}
          </Text>
        </View>
      </View>
      {!premium && entitlement?.isPremium && <Notice warning text={UNCONFIRMED} />}
      {premium && isUnsaved && (
        <Notice
          warning
          text="Premium is on, but this device is too full to remember it. Free some space, and tap Restore if it is ever missing."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
