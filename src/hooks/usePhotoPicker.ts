import { useEffect, useEffectEvent, useState } from 'react';

import { receivePhoto } from '@/services/media/inbox';

import { useBurrow } from './useBurrow';
import { useMediaField, type MediaField, type PathField } from './useMediaField';
import { useOneAtATime } from './useOneAtATime';
import { useOuting } from './useOuting';

export interface PhotoPicker extends Pick<MediaField, 'replace'> {
  pick(source: 'camera' | 'library'): void;
  busy: boolean;
  trouble: 'denied' | 'failed' | null;
}

export function usePhotoPicker(field: PathField): PhotoPicker {
  const { device, store, noteFault } = useBurrow();
  const outing = useOuting();
  const { replace, receive } = useMediaField(field);
  const [trouble, setTrouble] = useState<PhotoPicker['trouble']>(null);

  const [take, busy] = useOneAtATime((fetchUri: () => Promise<string | null>) =>
    receive(async () => {
      const uri = await fetchUri();
      return uri && receivePhoto(device, uri);
    }).catch((error: unknown) => {
      noteFault('photo', error);
      setTrouble('failed');
    }),
  );

  const takeInterrupted = useEffectEvent(() => {
    if (store.getState().draft) take(() => device.camera.pickInterrupted());
  });
  useEffect(() => takeInterrupted(), []);

  async function open(source: 'camera' | 'library'): Promise<string | null> {
    const denied = source === 'camera' && !(await device.camera.askPermission());
    setTrouble(denied ? 'denied' : null);
    // A prompt left open for long lets the lock fall, and the camera must not open over Kid mode.
    return denied || !store.getState().unlocked ? null : device.camera.pick(source);
  }

  return { pick: (source) => take(() => outing(() => open(source))), replace, busy, trouble };
}
