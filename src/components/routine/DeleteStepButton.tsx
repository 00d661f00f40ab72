import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useBurrow } from '@/hooks/useBurrow';
import { useSave } from '@/hooks/useSave';
import { deleteStep } from '@/services/routine/steps';
import type { RoutineStep } from '@/types/routine';

export function DeleteStepButton({
  step,
  onDeleted,
}: {
  step: RoutineStep;
  onDeleted(): void;
}): ReactNode {
  const { store } = useBurrow();
  const save = useSave();

  async function remove(): Promise<void> {
    const agreed = await store.getState().confirm({
      title: `Delete “${step.label}”?`,
      message: 'It goes from every day, with any photo or recording of its own.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && (await save(deleteStep(step.id)))) onDeleted();
  }

  return <Button label="Delete step" kind="danger" icon={Trash} onPress={remove} />;
}
