import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Choice } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { NEW_CATEGORY, type StepValues } from '@/services/routine/stepForm';
import type { RoutineCategory } from '@/types/routine';

interface Props {
  control: Control<StepValues>;
  categories: RoutineCategory[];
}

export function CategoryField({ control, categories }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const { onChange: setNewName } = useController({ control, name: 'newCategory' }).field;

  function choose(categoryId: string | null): void {
    // A name that is out of sight must not hold up the form with its error.
    if (categoryId !== NEW_CATEGORY) setNewName('');
    onChange(categoryId);
  }

  return (
    <>
      <Choice
        label="Category"
        options={[
          { value: null, label: 'None', name: 'No category' },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
          { value: NEW_CATEGORY, label: 'New', name: 'New category' },
        ]}
        value={value}
        onChange={choose}
      />
      {value === NEW_CATEGORY && (
        <FormField control={control} name="newCategory" label="Category name" />
      )}
    </>
  );
}
