import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { StepBadge } from '@/components/routine/StepBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecord';
import { routineRecord } from '@/services/routine/records';
import { counted } from '@/services/text';
import type { ScreenProps } from '@/types/routes';
import type { RoutineStep } from '@/types/routine';

export default function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const { categories, steps } = useRecord(routineRecord) ?? routineRecord.empty;
  const stepsIn = (id: string): RoutineStep[] => steps.filter((step) => step.categoryId === id);
  return (
    <Screen
      title="Categories"
      footer={
        <Button
          label="Add category"
          icon={Plus}
          onPress={() => navigation.navigate('CategoryEditor', {})}
        />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          title="No categories yet"
          message="A category gives a part of the day, such as Bedtime, its own name and colour."
        />
      ) : (
        <Card flush>
          {categories.map(({ id, name, color }) => (
            <Row
              key={id}
              label={name}
              detail={counted(stepsIn(id).length, 'step')}
              leading={<StepBadge color={color} imagePath={stepsIn(id)[0]?.imagePath} />}
              onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
