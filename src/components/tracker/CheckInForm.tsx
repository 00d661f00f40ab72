import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { SubscriptionButton } from '@/components/subscription/SubscriptionButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useBurrowState } from '@/hooks/useBurrow';
import { useDeleteCheckIn } from '@/hooks/useDeleteCheckIn';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePlan } from '@/hooks/usePlan';
import { localDate } from '@/services/calendar';
import { dayName } from '@/services/tracker/dates';
import { saveCheckIn } from '@/services/tracker/edits';
import { ENTRY_LISTS } from '@/services/tracker/entries';
import { checkInForm, type CheckInValues } from '@/services/tracker/form';
import { RATINGS } from '@/services/tracker/measures';
import type { CheckInStart } from '@/services/tracker/start';

import { DayField } from './DayField';
import { EntriesField } from './EntriesField';
import { LongForm } from './LongForm';
import { NotesField } from './NotesField';
import { RatingField } from './RatingField';
import { SleepField } from './SleepField';
import { ReadOnlyNotice } from './TrackerNotices';

interface FieldsProps extends Omit<CheckInStart, 'defaults'> {
  form: UseFormReturn<CheckInValues>;
}

const CheckInFields = memo(function CheckInFields({
  form,
  original,
  suggestions,
}: FieldsProps): ReactNode {
  return (
    <>
      <DayField control={form.control} />
      <Card>
        {RATINGS.map((rating) => (
          <RatingField key={rating} control={form.control} rating={rating} />
        ))}
        <SleepField control={form.control} ownId={original?.id} />
      </Card>
      {ENTRY_LISTS.map((list) => (
        <EntriesField key={list} form={form} list={list} suggestions={suggestions[list]} />
      ))}
      <Card>
        <NotesField control={form.control} />
      </Card>
    </>
  );
});

export function CheckInForm({ original, defaults, suggestions }: CheckInStart): ReactNode {
  const navigation = useNavigation();
  const inPlan = usePlan().tracker;
  const tell = useBurrowState((state) => state.tell);
  const deleteCheckIn = useDeleteCheckIn();

  const { form, submit, saving, abandon } = useDraftForm({
    schema: checkInForm,
    defaults,
    edit: (values) => saveCheckIn(values, suggestions, original),
    onSaved({ date }) {
      const today = localDate();
      // Today's is at the top of the list, where a toast would only hide it.
      if (date !== today) tell(`Saved under ${dayName(date, today)}.`);
      navigation.goBack();
    },
  });
  const [remove] = useOneAtATime(async () => {
    if (original && (await deleteCheckIn(original))) abandon();
  });

  return (
    <LongForm
      title="Check-in"
      action={
        original && (
          <Button label="Delete check-in" kind="plain" icon={Trash} iconOnly onPress={remove} />
        )
      }
      footer={
        inPlan ? <Button label="Save" busy={saving} onPress={submit} /> : <SubscriptionButton />
      }
    >
      {!inPlan && <ReadOnlyNotice />}
      <CheckInFields form={form} original={original} suggestions={suggestions} />
    </LongForm>
  );
}
