import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WordReview } from '@/components/words/WordReview';
import { useWordList } from '@/hooks/useWordList';
import { counted } from '@/services/text';
import type { ScreenProps } from '@/types/routes';

export default function AddManyScreen({ route }: ScreenProps<'AddMany'>): ReactNode {
  const list = useWordList(route.params.boardId);
  const { form, review, ticked } = list;

  if (!review) {
    return (
      <Screen title="Add many" footer={<Button label="Review tiles" onPress={list.startReview} />}>
        <Card>
          <FormField
            control={form.control}
            name="text"
            label="Words"
            hint="Type or paste them, one to a line or with commas between."
            multiline
            numberOfLines={6}
            autoCapitalize="none"
            onChangeText={() => form.clearErrors('text')}
          />
        </Card>
        <Text tone="quiet">
          Each word gets a picture and a colour, which you can check before anything is saved.
        </Text>
      </Screen>
    );
  }

  const action =
    ticked.length > 0 ? (
      <Button
        label={`Add ${counted(ticked.length, 'tile')}`}
        icon={Plus}
        busy={list.saving}
        onPress={list.submit}
      />
    ) : (
      <Button label="Change the list" onPress={list.editList} />
    );

  return (
    <Screen title="Review tiles" scroll={false} onBack={list.editList} footer={action}>
      <WordReview {...review} onToggle={list.toggle} onPicture={list.choosePicture} />
    </Screen>
  );
}
