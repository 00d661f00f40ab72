import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Chip';
import { PermissionNotice } from '@/components/ui/Notice';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';

export function PhotoButtons({ picker }: { picker: PhotoPicker }): ReactNode {
  const shared = { kind: 'secondary', busy: picker.busy, style: styles.share } as const;
  return (
    <>
      <Wrap>
        <Button
          label="Take photo"
          icon={Camera}
          onPress={() => picker.pick('camera')}
          {...shared}
        />
        <Button
          label="Choose photo"
          icon={Images}
          onPress={() => picker.pick('library')}
          {...shared}
        />
      </Wrap>
      {picker.cameraDenied && (
        <PermissionNotice text="Dayburrow is not allowed to use the camera. Allow it in Settings, or carry on without a photo." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
});
