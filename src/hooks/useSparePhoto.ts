import { useEffect, useEffectEvent, useState } from 'react';

import { releaseFromInbox } from '@/services/media/inbox';
import { FOLDERS, isIn } from '@/services/records/folders';

import { useBurrow } from './useBurrow';
import type { PathField } from './useMediaField';

/**
 * Gives a function that changes a picture field but keeps the unsaved photo that it held on offer,
 * so that a stray tap cannot lose one that was just taken.
 */
export function useSparePhoto({
  value,
  onChange,
}: PathField): [spare: string | null, change: (path: string | null) => void] {
  const { device, store } = useBurrow();
  const [spare, setSpare] = useState<string | null>(null);

  const release = useEffectEvent(() => void releaseFromInbox(device.files, [spare]));
  useEffect(() => () => release(), []);

  function change(path: string | null): void {
    if (path === value) return;
    const unused = path === spare ? null : spare;
    onChange(path);
    if (!isIn(FOLDERS.inbox, value)) return setSpare(unused);
    setSpare(value);
    void store.getState().parkDraft();
    void releaseFromInbox(device.files, [unused]);
  }

  return [spare, change];
}
