import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { ColorField } from '@/components/media/ColorField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSave } from '@/hooks/useSave';
import {
  categoryForm,
  deleteCategory,
  saveCategory,
  unusedColor,
} from '@/services/routine/categories';
import type { RoutineCategory } from '@/types/routine';

interface Props {
  /** Undefined for a new category. */
  categoryId: string | undefined;
  categories: RoutineCategory[];
}

export function CategoryForm({ categoryId, categories }: Props): ReactNode {
  const { store } = useBurrow();
  const save = useSave();
  const [category] = useState(categories.find(({ id }) => id === categoryId));
  const { form, submit, saving, abandon } = useDraftForm({
    schema: categoryForm(categories.filter(({ id }) => id !== categoryId)),
    defaults: { name: category?.name ?? '', color: category?.color ?? unusedColor(categories) },
    edit: (values) => saveCategory(category?.id, values),
  });

  async function remove({ id, name }: RoutineCategory): Promise<void> {
    const agreed = await store.getState().confirm({
      title: `Delete “${name}”?`,
      message: 'Its steps stay in the routine, with no category.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && (await save(deleteCategory(id)))) abandon();
  }

  return (
    <Screen
      title={category ? 'Edit category' : 'New category'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <Card>
        <FormField control={form.control} name="name" label="Name" />
        <ColorField control={form.control} name="color" huesOnly />
      </Card>
      {category && (
        <Button
          label="Delete category"
          kind="danger"
          icon={Trash}
          onPress={() => remove(category)}
        />
      )}
    </Screen>
  );
}
