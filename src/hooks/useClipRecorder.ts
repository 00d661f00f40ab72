import { useEffect, useRef, useState } from 'react';

import type { Recorder } from '@/services/device/Device';
import { receiveClip } from '@/services/media/inbox';

import { useBurrow } from './useBurrow';
import { useMediaField, type PathField } from './useMediaField';
import { useOneAtATime } from './useOneAtATime';
import { useOuting } from './useOuting';

export const CLIP_SECONDS = 10;

export interface ClipRecorder {
  record(): void;
  stop(): void;
  remove(): void;
  /** True from the tap on Record until the clip is in the form. */
  busy: boolean;
  /** When the microphone began to listen, or null while it is not listening. */
  startedAt: number | null;
  trouble: 'denied' | 'empty' | 'failed' | null;
}

export function useClipRecorder(field: PathField): ClipRecorder {
  const { device, store, voice, unlockWatch, noteFault } = useBurrow();
  const outing = useOuting();
  const { replace, receive } = useMediaField(field);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [trouble, setTrouble] = useState<ClipRecorder['trouble']>(null);
  const take = useRef<AbortController>(null);

  const stop = (): void => take.current?.abort();
  useEffect(() => stop, []);

  async function listen(recorder: Recorder, stopped: AbortSignal): Promise<string> {
    const stopWatching = device.system.onPresence((now) => now === 'background' && stop());
    const end = (): void => recorder.stop();
    voice.silence();
    try {
      return await recorder.record(CLIP_SECONDS, () => {
        setStartedAt(Date.now());
        if (stopped.aborted) end();
        else stopped.addEventListener('abort', end);
      });
    } finally {
      stopped.removeEventListener('abort', end);
      stopWatching();
      setStartedAt(null);
    }
  }

  async function makeClip(): Promise<string | null> {
    take.current = new AbortController();
    const stopped = take.current.signal;
    const allowed = await outing(() => device.microphone.askPermission());
    setTrouble(allowed ? null : 'denied');
    const { recorder, unlocked } = store.getState();
    if (!allowed || stopped.aborted || !unlocked || !recorder) return null;
    const uri = await unlockWatch.whileBusy(() => listen(recorder, stopped));
    const path = await receiveClip(device, uri);
    if (!path) setTrouble('empty');
    return path;
  }

  const [record, busy] = useOneAtATime(() =>
    receive(makeClip, stop).catch((error: unknown) => {
      noteFault('clip', error);
      setTrouble('failed');
    }),
  );

  function remove(): void {
    voice.silence();
    replace(null);
  }

  return { record, stop, remove, busy, startedAt, trouble };
}
