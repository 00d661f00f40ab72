import { memo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { PictureField } from '@/components/media/PictureField';
import { VoiceField } from '@/components/media/VoiceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { newStep } from '@/services/routine/blanks';
import { stepForm, valuesOf, type StepValues } from '@/services/routine/stepForm';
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

interface FieldsProps extends Props {
  control: Control<StepValues>;
}

const StepTiming = memo(function StepTiming({ control, step, categories }: FieldsProps): ReactNode {
  return (
    <Card>
      <CategoryField control={control} categories={categories} />
      <DaysField control={control} />
      <TimeField control={control} />
      <LengthField control={control} saved={step?.minutes ?? null} />
    </Card>
  );
});

const StepFields = memo(function StepFields(props: FieldsProps): ReactNode {
  const { control } = props;
  const label = useWatch({ control, name: 'label' });
  return (
    <>
      <Card>
        <FormField control={control} name="label" label="Label" />
        <PictureField control={control} name="imagePath" label={label} />
      </Card>
      <StepTiming {...props} />
      <Card>
        <VoiceField control={control} name="audioPath" label={label} />
      </Card>
    </>
  );
});

export function StepForm({ step, categories }: Props): ReactNode {
  const plan = usePlan();
  const { form, submit, saving, abandon } = useDraftForm({
    schema: stepForm,
    defaults: valuesOf(step ?? newStep()),
    edit: (values) => saveStep(step?.id, values, plan),
  });

  return (
    <Screen
      title={step ? 'Edit step' : 'New step'}
      footer={<Button label="Save" busy={saving} onPress={submit} />}
    >
      <StepFields control={form.control} step={step} categories={categories} />
      {step && <DeleteStepButton step={step} onDeleted={abandon} />}
    </Screen>
  );
}
