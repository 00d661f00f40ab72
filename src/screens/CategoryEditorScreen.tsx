import type { ReactNode } from 'react';

import { CategoryForm } from '@/components/routine/CategoryForm';
import { useRecord } from '@/hooks/useRecord';
import { routineRecord } from '@/services/routine/records';
import type { ScreenProps } from '@/types/routes';

export default function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactNode {
  const routine = useRecord(routineRecord);
  return routine && <CategoryForm categoryId={route.params.categoryId} routine={routine} />;
}
