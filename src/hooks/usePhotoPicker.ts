import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { receivePhoto, releaseFromInbox } from '@/services/media/inbox';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { useOuting } from './useOuting';
import { useRouteTrail } from './useRouteTrail';

export interface PhotoPicker {
  pick(source: 'camera' | 'library'): void;
  /** Sets the field to something else, and deletes an unsaved photo that it held. */
  replace(path: string | null): void;
  busy: boolean;
  cameraDenied: boolean;
}

/** The part of a react-hook-form field that holds a photo's path. */
export interface PhotoField {
  name: string;
  value: string | null;
  onChange(path: string | null): void;
}

export function usePhotoPicker(field: PhotoField): PhotoPicker {
  const { device, store, noteFault } = useBurrow();
  const outing = useOuting();
  const routeTrail = useRouteTrail();
  const [cameraDenied, setCameraDenied] = useState(false);
  const onScreen = useRef(true);

  function replace(path: string | null): void {
    if (path !== field.value) void releaseFromInbox(device.files, [field.value]);
    field.onChange(path);
  }

  const [receive, busy] = useOneAtATime(async (fetchUri: () => Promise<string | null>) => {
    const routes = routeTrail();
    try {
      const uri = await fetchUri();
      if (!uri) return;
      const path = await receivePhoto(device, uri);
      // First run keeps its form through the lock, so there the field can always take it.
      if (onScreen.current || store.getState().stage !== 'ready') return replace(path);
      // The lock fell while the camera was open, so the photo goes to the waiting draft.
      const { draft, keepDraft, parkDraft } = store.getState();
      keepDraft({ routes, values: { ...draft?.values, [field.name]: path } });
      await parkDraft();
    } catch (error) {
      noteFault('photo', error);
      store
        .getState()
        .tell('That photo could not be added. Try another, or free some space on this device.');
    }
  });

  const receiveInterrupted = useEffectEvent(() => {
    if (store.getState().draft) receive(() => device.camera.pickInterrupted());
  });
  useEffect(() => {
    onScreen.current = true;
    receiveInterrupted();
    return () => void (onScreen.current = false);
  }, []);

  async function open(source: 'camera' | 'library'): Promise<string | null> {
    const denied = source === 'camera' && !(await device.camera.askPermission());
    setCameraDenied(denied);
    return denied ? null : device.camera.pick(source);
  }

  function pick(source: 'camera' | 'library'): void {
    // Even an untouched form must reopen if Android ends the app, or the photo would be lost.
    const { draft, stage, keepDraft } = store.getState();
    if (!draft && stage === 'ready') keepDraft({ routes: routeTrail(), values: {} });
    receive(() => outing(() => open(source)));
  }

  return { pick, replace, busy, cameraDenied };
}
