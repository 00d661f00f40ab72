import { useCallback } from 'react';

import { useBurrow } from './useBurrow';
import { useRouteTrail } from './useRouteTrail';

/**
 * Gives a function that says, as a screen goes, whether the parent left it. It also goes when the
 * lock falls, and when Android takes the whole app down to make room for the camera.
 */
export function useWasLeft(): () => boolean {
  const { store } = useBurrow();
  const routeTrail = useRouteTrail();
  return useCallback(
    () => store.getState().unlocked && routeTrail().length === 0,
    [store, routeTrail],
  );
}
