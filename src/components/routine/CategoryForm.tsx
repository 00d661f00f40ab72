import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ColorField } from '@/components/media/ColorField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { stepsInPlan } from '@/services/billing/plan';
import { unusedColor } from '@/services/routine/categories';
import { categoryForm, saveCategory } from '@/services/routine/categoryForm';
import { DAY_SETS } from '@/services/routine/weekdays';
import type { Routine } from '@/types/routine';

import { DeleteCategoryButtons } from './DeleteCategoryButtons';

const DAY_CHOICES = [
  { value: null, label: 'As they are' },
  ...DAY_SETS.map(({ label }) => ({ value: label, label })),
];

interface Props {
  /** Undefined for a new category. */
  categoryId: string | undefined;
  routine: Routine;
}

export function CategoryForm({ categoryId, routine }: Props): ReactNode {
  const plan = usePlan();
  // As they were on opening, so that a deleted category stays on show as the screen leaves.
  const [{ categories, steps }] = useState(routine);
  const category = categories.find(({ id }) => id === categoryId);
  const ownSteps = steps.filter((step) => step.categoryId === categoryId);
  const editable = new Set(stepsInPlan(plan, steps));

  const { form, submit, saving, abandon } = useDraftForm({
    schema: categoryForm(categories.filter((other) => other !== category)),
    defaults: {
      name: category?.name ?? '',
      color: category?.color ?? unusedColor(categories),
      daySet: null,
    },
    edit: (values) => saveCategory(category?.id, values, plan),
  });
  const { value: daySet, onChange } = useController({
    control: form.control,
    name: 'daySet',
  }).field;

  return (
    <Screen
      title={category ? 'Edit category' : 'New category'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <Card>
        <FormField control={form.control} name="name" label="Name" />
        <ColorField control={form.control} name="color" huesOnly />
        {ownSteps.length > 0 && ownSteps.every((step) => editable.has(step)) && (
          <Choice
            label="Days for all its steps"
            options={DAY_CHOICES}
            value={daySet}
            onChange={onChange}
          />
        )}
      </Card>
      {category && (
        <DeleteCategoryButtons
          category={category}
          stepCount={ownSteps.length}
          onDeleted={abandon}
        />
      )}
    </Screen>
  );
}
