import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { Wrap } from '@/components/ui/Chip';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { WrapButton } from '@/components/ui/WrapButton';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';

export function PhotoButtons({ picker }: { picker: PhotoPicker }): ReactNode {
  const { pick, busy, trouble } = picker;
  return (
    <>
      {/* Below the buttons, a small phone would hide these behind Save. */}
      {trouble === 'failed' && (
        <Notice
          warning
          text="That photo could not be added. Try another, or free some space on this device."
        />
      )}
      {trouble === 'denied' && (
        <PermissionNotice text="Dayburrow is not allowed to use the camera. Allow it in this device’s settings, or carry on without a photo." />
      )}
      <Wrap>
        <WrapButton label="Take photo" icon={Camera} busy={busy} onPress={() => pick('camera')} />
        <WrapButton
          label="Choose photo"
          icon={Images}
          busy={busy}
          onPress={() => pick('library')}
        />
      </Wrap>
    </>
  );
}
