import type { ReactNode, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useBurrow } from '@/hooks/useBurrow';
import { makeStyles, radius, space, target, useTheme } from '@/theme';

import { Text } from './Text';

interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over any control, with a hint or an error beneath it. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text bold>{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" size="small" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text size="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

type FieldProps = LabelProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function Field({ label, hint, error, onChangeText, ...input }: FieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { unlockWatch } = useBurrow();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong]}
        onChangeText={(text) => {
          unlockWatch.noteActivity();
          onChangeText?.(text);
        }}
        {...input}
      />
    </Labelled>
  );
}

/** A `Field` bound to one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...rest
}: FieldProps & { control: Control<Values>; name: FieldPathByValue<Values, string> }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors, edge, text }) => ({
  field: { gap: space.sm },
  input: {
    ...text('body'),
    // A line height pushes the text of a one-line input off centre on iOS.
    lineHeight: undefined,
    minHeight: target.parent,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    color: colors.text,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    borderWidth: edge,
    borderColor: colors.outline,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
}));
