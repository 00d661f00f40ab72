import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PictureField } from '@/components/media/PictureField';
import { VoiceField } from '@/components/media/VoiceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { newStep } from '@/services/routine/blanks';
import { stepForm, valuesOf } from '@/services/routine/stepForm';
import { saveStep } from '@/services/routine/steps';
import type { RoutineCategory, RoutineStep } from '@/types/routine';

import { CategoryField } from './CategoryField';
import { DaysField } from './DaysField';
import { DeleteStepButton } from './DeleteStepButton';
import { LengthField } from './LengthField';
import { TimeField } from './TimeField';

interface Props {
  /** Undefined for a new step. */
  step: RoutineStep | undefined;
  categories: RoutineCategory[];
}

export function StepForm({ step, categories }: Props): ReactNode {
  const plan = usePlan();
  const { form, submit, saving, abandon } = useDraftForm({
    schema: stepForm,
    defaults: valuesOf(step ?? newStep()),
    edit: (values) => saveStep(step?.id, values, plan),
  });
  const { control } = form;
  const label = useWatch({ control, name: 'label' });

  return (
    <Screen
      title={step ? 'Edit step' : 'New step'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <Card>
        <FormField control={control} name="label" label="Label" />
        <PictureField control={control} name="imagePath" label={label} />
      </Card>
      <Card>
        <CategoryField control={control} categories={categories} />
        <DaysField control={control} />
        <TimeField control={control} />
        <LengthField control={control} saved={step?.minutes ?? null} />
      </Card>
      <Card>
        <VoiceField control={control} name="audioPath" label={label} />
      </Card>
      {step && <DeleteStepButton step={step} onDeleted={abandon} />}
    </Screen>
  );
}
