import { useLayoutEffect, useRef } from 'react';

import { releaseFromInbox } from '@/services/media/inbox';
import { FOLDERS, isIn } from '@/services/records/folders';

import { useBurrow } from './useBurrow';
import { useRouteTrail } from './useRouteTrail';
import { useWasLeft } from './useWasLeft';

/** The part of a react-hook-form field that holds the path of a picture or a clip. */
export interface PathField {
  name: string;
  value: string | null;
  onChange(path: string | null): void;
}

export interface MediaField {
  /** Sets the field to something else, and deletes an unsaved file that it held. */
  replace(path: string | null): void;
  /**
   * Runs work that puts a file in the inbox. The file goes to the field, or to the waiting draft
   * if the lock has fallen meanwhile. Saving the form calls `hurry`, and waits.
   */
  receive(work: () => Promise<string | null>, hurry?: () => void): Promise<void>;
}

export function useMediaField(field: PathField): MediaField {
  const { device, store } = useBurrow();
  const routeTrail = useRouteTrail();
  const wasLeft = useWasLeft();
  const latest = useRef(field);
  const form = useRef<'open' | 'left' | 'waiting'>('open');

  useLayoutEffect(() => void (latest.current = field));
  useLayoutEffect(() => {
    form.current = 'open';
    return () => void (form.current = wasLeft() ? 'left' : 'waiting');
  }, [wasLeft]);

  // The parked draft follows each change of file, so it never names one that has been deleted.
  async function settle(before: unknown, after: string | null): Promise<void> {
    if (before === after || ![before, after].some((path) => isIn(FOLDERS.inbox, path))) return;
    await store.getState().parkDraft();
    await releaseFromInbox(device.files, [before]);
  }

  function replace(path: string | null): void {
    const { value, onChange } = latest.current;
    onChange(path);
    void settle(value, path);
  }

  async function deliver(path: string | null): Promise<void> {
    if (!path) return;
    if (form.current === 'open') return replace(path);
    const { draft, keepDraft } = store.getState();
    if (form.current === 'left' || !draft) return releaseFromInbox(device.files, [path]);
    keepDraft({ ...draft, values: { ...draft.values, [field.name]: path } });
    await settle(draft.values[field.name], path);
  }

  return {
    replace,
    receive(work, hurry) {
      const { draft, stage, keepDraft, expectMedia } = store.getState();
      // Even an untouched form must reopen after the lock, or the file would have nowhere to go.
      if (!draft && stage === 'ready') keepDraft({ routes: routeTrail(), values: {} });
      return expectMedia(work().then(deliver), hurry);
    },
  };
}
