import { useLayoutEffect, type ReactNode } from 'react';

import { useBurrow, useBurrowState } from '@/hooks/useBurrow';

function LiveRecorder(): ReactNode {
  const { device, store } = useBurrow();
  const recorder = device.microphone.useRecorder();
  useLayoutEffect(() => {
    store.setState({ recorder });
    return () => store.setState({ recorder: null });
  }, [recorder, store]);
  return null;
}

/**
 * A recorder is released with the component that made it, and its clip is then lost. So it lives
 * here, outside the screens that the lock takes away, for as long as a form could want a clip.
 */
export function RecorderHost(): ReactNode {
  const wanted = useBurrowState(({ unlocked, draft }) => unlocked || !!draft);
  return wanted && <LiveRecorder />;
}
