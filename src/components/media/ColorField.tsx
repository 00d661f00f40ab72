import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';

import { Wrap } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Field';
import { tileColors } from '@/services/talk/tileColors';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { pressedLook, radius, target } from '@/theme';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Names each colour by its hue alone, for what is not a word. */
  huesOnly?: boolean;
}

/** Chooses a colour of the key. One from elsewhere, as an import brings, stays on offer. */
export function ColorField<Values extends FieldValues>({
  control,
  name,
  huesOnly,
}: Props<Values>): ReactNode {
  const { field, formState } = useController({ control, name });
  const names = new Map<string, string>(
    Object.values(WORD_CLASSES).map(({ fill, hue, name }) => [
      fill,
      huesOnly ? hue : `${hue}: ${name.toLowerCase()}`,
    ]),
  );
  const chosen = String(field.value).toUpperCase();
  const saved = String(get(formState.defaultValues, name, chosen)).toUpperCase();
  if (!names.has(saved)) names.set(saved, 'Its own colour');

  return (
    <Labelled label="Colour" hint={names.get(chosen)}>
      <Wrap role="radiogroup" aria-label="Colour">
        {[...names].map(([fill, label]) => {
          const { border, text } = tileColors(fill, false);
          return (
            <Pressable
              key={fill}
              role="radio"
              aria-label={label}
              aria-checked={fill === chosen}
              onPress={() => field.onChange(fill)}
              style={({ pressed }) => [
                styles.swatch,
                { backgroundColor: fill, borderColor: border },
                pressed && pressedLook,
              ]}
            >
              {fill === chosen && <Check color={text} size={24} strokeWidth={3} />}
            </Pressable>
          );
        })}
      </Wrap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // Four to a line at any width.
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    maxWidth: '25%',
    height: target.parent,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
  },
});
