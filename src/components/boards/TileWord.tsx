import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PictureField } from '@/components/media/PictureField';
import { VoiceField } from '@/components/media/VoiceField';
import { TileFace } from '@/components/talk/TileFace';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import type { TileValues } from '@/services/boards/tileForm';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { tidy } from '@/services/text';
import { wordClassOf } from '@/services/words/wordClassOf';
import { space } from '@/theme';

const PREVIEW = 96;

/** Enough of what was typed or pasted to stand for it, however much that was. */
const gist = (label: string): string => tidy(label).slice(0, 120);

const colorFor = (label: string): string => WORD_CLASSES[wordClassOf(gist(label)) ?? 'things'].fill;

interface Props {
  form: UseFormReturn<TileValues>;
  isNew: boolean;
}

/** A tile's word, picture and voice. The preview is at the top, where no keyboard hides it. */
export function TileWord({ form: { control, setValue }, isNew }: Props): ReactNode {
  const [label, spokenAs, imagePath, color, linkBoardId] = useWatch({
    control,
    name: ['label', 'spokenAs', 'imagePath', 'color', 'linkBoardId'],
  });

  function suggestColor(typed: string): void {
    if (isNew && color === colorFor(label))
      setValue('color', colorFor(typed), { shouldDirty: true });
  }

  return (
    <>
      <Card>
        <View style={styles.top}>
          <View accessible role="img" aria-label="Preview of the tile">
            <TileFace
              tile={{ label: gist(label), imagePath, color, linkBoardId }}
              width={PREVIEW}
              height={PREVIEW}
            />
          </View>
          <View style={styles.label}>
            <FormField
              control={control}
              name="label"
              label="Label"
              autoFocus={isNew}
              autoCapitalize="none"
              enterKeyHint="done"
              onChangeText={suggestColor}
            />
          </View>
        </View>
        <PictureField control={control} name="imagePath" label={label} />
      </Card>
      <Card>
        <VoiceField control={control} name="audioPath" label={tidy(spokenAs) || gist(label)} />
        <FormField
          control={control}
          name="spokenAs"
          label="Say it as"
          hint="If the voice gets a word wrong, spell it here as it sounds. The label stays the same."
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.md },
  label: { flex: 1, justifyContent: 'center' },
});
