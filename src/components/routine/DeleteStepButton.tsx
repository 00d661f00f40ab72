import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { deleteStep } from '@/services/routine/steps';
import type { RoutineStep } from '@/types/routine';

interface Props {
  step: RoutineStep;
  onDeleted(): void;
}

export function DeleteStepButton({ step, onDeleted }: Props): ReactNode {
  return (
    <DeleteButton
      label="Delete step"
      title={`Delete “${step.label}”?`}
      message="This deletes it from all its days. Any photo or recording goes with it."
      edit={deleteStep(step.id)}
      onDeleted={onDeleted}
    />
  );
}
