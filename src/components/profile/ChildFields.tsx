import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ChildPhoto } from '@/components/home/ChildPhoto';
import { PhotoButtons } from '@/components/media/PhotoButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField, Labelled } from '@/components/ui/Field';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { ProfileValues } from '@/services/family/profile';

interface Props {
  control: Control<ProfileValues>;
  onSubmit(): void;
}

/** The child's name and photo, for first run and for Settings. */
export function ChildFields({ control, onSubmit }: Props): ReactNode {
  const { name, value, onChange } = useController({ control, name: 'photoPath' }).field;
  const picker = usePhotoPicker({ name, value, onChange });
  return (
    <Card>
      <FormField
        control={control}
        name="name"
        label="Child’s name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      <Labelled label="Photo" hint="A photo is optional, and stays on this device.">
        <View style={{ alignItems: 'center' }}>
          <ChildPhoto path={value} size={120} />
        </View>
        <PhotoButtons picker={picker} />
        {!!value && (
          <Button
            label="Remove photo"
            kind="plain"
            icon={Trash}
            onPress={() => picker.replace(null)}
          />
        )}
      </Labelled>
    </Card>
  );
}
