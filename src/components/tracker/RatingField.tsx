import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { CheckInValues } from '@/services/tracker/form';
import { MEASURE_NAMES, RATING_WORDS } from '@/services/tracker/measures';
import type { Rating } from '@/types/tracker';

import { MeasurePicture } from './MeasurePicture';
import { Scale, ScaleStep } from './Scale';

interface Props {
  control: Control<CheckInValues>;
  rating: Rating;
}

export function RatingField({ control, rating }: Props): ReactNode {
  const { value: chosen, onChange } = useController({ control, name: rating }).field;
  const label = MEASURE_NAMES[rating];
  const words = RATING_WORDS[rating];
  return (
    <Scale
      label={label}
      chosen={chosen === null ? undefined : words[chosen - 1]}
      beneath={
        <View aria-hidden style={styles.ends}>
          {[words[0], words.at(-1)].map((word) => (
            <Text key={word} size="caption" tone="quiet">
              {word}
            </Text>
          ))}
        </View>
      }
    >
      {words.map((word, index) => {
        const value = index + 1;
        const selected = value === chosen;
        return (
          <ScaleStep
            key={value}
            name={`${label} ${value}, ${word.toLowerCase()}`}
            across={words.length}
            selected={selected}
            onPress={() => onChange(selected ? null : value)}
          >
            <MeasurePicture measure={rating} value={value} size={38} />
            <Text size="caption" bold={selected} tone={selected ? 'onPrimary' : 'quiet'}>
              {value}
            </Text>
          </ScaleStep>
        );
      })}
    </Scale>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
