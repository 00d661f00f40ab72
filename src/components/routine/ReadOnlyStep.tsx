import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { daysAndLength, dotted, timeAndCategory } from '@/services/routine/wording';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import { DeleteStepButton } from './DeleteStepButton';
import { StepBadge } from './StepBadge';

export function ReadOnlyStep({
  step,
  categories,
}: {
  step: RoutineStep;
  categories: RoutineCategory[];
}): ReactNode {
  const navigation = useNavigation();
  const { system } = useBurrow().device;
  const category = categories.find(({ id }) => id === step.categoryId);
  return (
    <Screen title={step.label}>
      <Card style={{ alignItems: 'center' }}>
        {step.imagePath && (
          <StepBadge color={category?.color} imagePath={step.imagePath} size={120} />
        )}
        <Text tone="quiet" centered>
          {dotted(timeAndCategory(step, categories, system.uses24HourClock()), daysAndLength(step))}
        </Text>
      </Card>
      <Notice text="This step is kept just as it was. Subscribe to change it and to show it to your child again.">
        <SubscriptionButton />
      </Notice>
      <DeleteStepButton step={step} onDeleted={navigation.goBack} />
    </Screen>
  );
}
