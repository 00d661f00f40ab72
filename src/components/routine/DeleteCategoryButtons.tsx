import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { deleteCategory } from '@/services/routine/categoryForm';
import { counted } from '@/services/text';
import type { RoutineCategory } from '@/types/routine';

interface Props {
  category: RoutineCategory;
  stepCount: number;
  onDeleted(): void;
}

export function DeleteCategoryButtons({
  category: { id, name },
  stepCount,
  onDeleted,
}: Props): ReactNode {
  return (
    <>
      <DeleteButton
        label="Delete category"
        title={`Delete “${name}”?`}
        message="Its steps stay in the routine, with no category."
        edit={deleteCategory(id)}
        onDeleted={onDeleted}
      />
      {stepCount > 0 && (
        <DeleteButton
          label={`Delete with its ${counted(stepCount, 'step')}`}
          title={`Delete “${name}” and its steps?`}
          message="Their photos and voice clips go too. This cannot be undone."
          edit={deleteCategory(id, { withSteps: true })}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
