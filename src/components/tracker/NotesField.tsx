import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormField } from '@/components/ui/Field';
import { characters, counted } from '@/services/text';
import { LONGEST_NOTES, type CheckInValues } from '@/services/tracker/form';

const COUNTS_DOWN_FROM = 200;

function roomLeft(notes: string): string | undefined {
  const left = LONGEST_NOTES - characters(notes.trim()).length;
  if (left > COUNTS_DOWN_FROM) return undefined;
  return `${counted(Math.abs(left), 'character')} ${left < 0 ? 'too many' : 'left'}`;
}

/** It has no `maxLength`, which would cut pasted text short without a word. */
export function NotesField({ control }: { control: Control<CheckInValues> }): ReactNode {
  const notes = useWatch({ control, name: 'notes' });
  return (
    <FormField
      control={control}
      name="notes"
      label="Notes"
      placeholder="Anything you’d like to remember"
      hint={roomLeft(notes)}
      multiline
    />
  );
}
