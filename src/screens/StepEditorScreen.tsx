import { useState, type ReactNode } from 'react';

import { ReadOnlyStep } from '@/components/routine/ReadOnlyStep';
import { StepForm } from '@/components/routine/StepForm';
import { usePlan } from '@/hooks/usePlan';
import { useRecord } from '@/hooks/useRecord';
import { stepsInPlan } from '@/services/billing/plan';
import { routineRecord } from '@/services/routine/records';
import type { ScreenProps } from '@/types/routes';

export default function StepEditorScreen({ route }: ScreenProps<'StepEditor'>): ReactNode {
  const plan = usePlan();
  const saved = useRecord(routineRecord);
  // The routine as it was on opening, so that a deleted step stays on show as the screen leaves.
  const [routine, setRoutine] = useState(saved);
  if (saved && !routine) setRoutine(saved);
  if (!routine) return null;

  const { steps, categories } = routine;
  const step = steps.find(({ id }) => id === route.params.stepId);
  return step && !stepsInPlan(plan, steps).includes(step) ? (
    <ReadOnlyStep step={step} categories={categories} />
  ) : (
    <StepForm step={step} categories={categories} />
  );
}
