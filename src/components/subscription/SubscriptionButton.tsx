import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

type Props = Pick<ComponentProps<typeof Button>, 'kind' | 'style'>;

export function SubscriptionButton(look: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="See Subscription"
      onPress={() => navigation.navigate('Subscription')}
      {...look}
    />
  );
}
