import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { PictureField } from '@/components/media/PictureField';
import { VoiceField } from '@/components/media/VoiceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useBurrow } from '@/hooks/useBurrow';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePlan } from '@/hooks/usePlan';
import { newStep } from '@/services/routine/blanks';
import { routineRecord } from '@/services/routine/records';
import { stepForm, valuesOf, type StepValues } from '@/services/routine/stepForm';
import { saveStep } from '@/services/routine/steps';
import { whereAdded } from '@/services/routine/wording';
import { savedData } from '@/store/held';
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
  const navigation = useNavigation();
  const { store } = useBurrow();
  const plan = usePlan();
  const [start] = useState(step ?? newStep);
  const { form, submit, saving, abandon } = useDraftForm({
    schema: stepForm,
    defaults: valuesOf(start),
    edit: (values) => saveStep(step?.id, values, plan, start.id),
    onSaved() {
      const state = store.getState();
      if (!step) state.tell(whereAdded(start.id, savedData(state, routineRecord).steps));
      navigation.goBack();
    },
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
