import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LegalRows } from '@/components/settings/LegalRows';
import { LimitNotice } from '@/components/subscription/LimitNotice';
import { PlanStatus } from '@/components/subscription/PlanStatus';
import { PremiumPoints } from '@/components/subscription/PremiumPoints';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Waiting } from '@/components/ui/Waiting';
import { usePaywall } from '@/hooks/usePaywall';
import { usePlan } from '@/hooks/usePlan';
import type { Offer } from '@/services/billing/BillingService';
import { RENEWAL } from '@/services/billing/wording';
import type { ScreenProps } from '@/types/routes';

const priceOf = ({ price, period }: Offer): string => `${price} a ${period}`;

export default function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { premium } = usePlan();
  const [cameWithPremium] = useState(premium);
  const { offers, askForOffers, subscribe, restore, waiting } = usePaywall();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = offers?.find(({ productId }) => productId === chosenId) ?? offers?.[0];

  function footer(): ReactNode {
    if (waiting) return <Waiting label="Waiting for the store" />;
    if (premium) return !cameWithPremium && <Button label="Continue" onPress={navigation.goBack} />;
    if (!offers) return <Waiting label="Getting the prices" />;
    if (!chosen) return <Button label="Try again" onPress={askForOffers} />;
    return (
      <>
        <Text size="small" tone="quiet" centered>{`${priceOf(chosen)}, until you cancel`}</Text>
        <Button label="Subscribe" onPress={() => subscribe(chosen)} />
      </>
    );
  }

  return (
    <Screen title="Subscription" footer={footer()}>
      {!premium && <LimitNotice />}
      {!premium && offers?.length === 0 && (
        <Notice warning text="The prices could not be loaded. Check your connection." />
      )}
      <PlanStatus />
      <PremiumPoints />
      {!premium && chosen && (
        <Card flush>
          <View role="radiogroup" aria-label="How often to pay">
            {offers?.map((offer) => (
              <OptionRow
                key={offer.productId}
                label={priceOf(offer)}
                detail={`Renews every ${offer.period}`}
                selected={offer === chosen}
                onPress={() => setChosenId(offer.productId)}
              />
            ))}
          </View>
        </Card>
      )}
      <Card flush>
        <Row
          label="Restore"
          detail="Find a subscription you already have"
          icon={RefreshCw}
          trailing={null}
          onPress={restore}
        />
      </Card>
      <Text size="small" tone="quiet">
        {RENEWAL}
      </Text>
      <Card flush>
        <LegalRows />
      </Card>
    </Screen>
  );
}
