import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Wrap } from '@/components/ui/Chip';
import { Choosable } from '@/components/ui/Choosable';
import { Labelled } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { tileColors } from '@/services/talk/tileColors';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { pressedLook, radius, space, target, useTheme } from '@/theme';

interface Swatch {
  fill: string;
  label: string;
  spoken?: string;
}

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
  const { highContrast } = useTheme();
  const { field, formState } = useController({ control, name });
  const chosen = String(field.value).toUpperCase();
  const saved = String(get(formState.defaultValues, name, chosen)).toUpperCase();
  const colors = Object.values(WORD_CLASSES).map(({ fill, hue, name }): Swatch => ({
    fill,
    label: huesOnly ? hue : name,
    spoken: huesOnly ? hue : `${hue}: ${name.toLowerCase()}`,
  }));
  if (!colors.some(({ fill }) => fill === saved))
    colors.push({ fill: saved, label: 'Its own colour' });

  return (
    <Labelled
      label="Colour"
      hint={huesOnly ? undefined : 'A colour for each kind of word helps your child to find it.'}
    >
      <Wrap role="radiogroup" aria-label="Colour">
        {colors.map(({ fill, label, spoken }) => {
          const look = tileColors(fill, highContrast);
          return (
            <Choosable
              key={fill}
              role="radio"
              aria-label={spoken ?? label}
              aria-checked={fill === chosen}
              onPress={() => field.onChange(fill)}
              style={({ pressed }) => [
                styles.swatch,
                { backgroundColor: look.fill, borderColor: look.border },
                pressed && pressedLook,
              ]}
            >
              {fill === chosen ? (
                <CircleCheck color={look.fill} fill={look.text} size={22} />
              ) : (
                <Circle color={look.text} size={22} strokeWidth={1} />
              )}
              <Text size="small" style={{ color: look.text, flexShrink: 1 }}>
                {label}
              </Text>
            </Choosable>
          );
        })}
      </Wrap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: target.parent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
  },
});
