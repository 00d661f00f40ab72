import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { LIST_NAMES, withTyped } from '@/services/tracker/entries';
import type { CheckInValues } from '@/services/tracker/form';
import type { EntryList } from '@/types/tracker';

import { EntryChips } from './EntryChips';
import { LIST_ICONS } from './listIcons';

interface Props {
  form: UseFormReturn<CheckInValues>;
  list: EntryList;
  suggestions: string[];
}

export function EntriesField({ form, list, suggestions }: Props): ReactNode {
  const { control } = form;
  const { title, one } = LIST_NAMES[list];
  const box = `typed.${list}` as const;
  const { value: chosen, onChange } = useController({ control, name: list }).field;
  const typed = useWatch({ control, name: box });

  async function add(): Promise<void> {
    if (!(await form.trigger(box))) return;
    onChange(withTyped(list, form.getValues(list), form.getValues(box), suggestions));
    form.setValue(box, '', { shouldDirty: true });
  }

  return (
    <Section icon={LIST_ICONS[list]} title={title}>
      <EntryChips list={list} offered={suggestions} chosen={chosen} onChange={onChange} />
      <FormField
        control={control}
        name={box}
        label={`New ${one}`}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={typed ? 'submit' : 'blurAndSubmit'}
        onChangeText={() => form.getFieldState(box).invalid && form.trigger(box)}
        onSubmitEditing={add}
      />
      {typed.trim() !== '' && (
        <Button label={`Add ${one}`} kind="secondary" icon={Plus} onPress={add} />
      )}
    </Section>
  );
}
