import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Draft } from '@/types/family';

/** Gives a function that lists the screens from the bottom of the stack up to this one. */
export function useRouteTrail(): () => Draft['routes'] {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const stack = navigation.getState()?.routes ?? [];
    return stack
      .slice(0, stack.findIndex((route) => route.key === key) + 1)
      .map(({ name, params }) => ({ name, params }));
  }, [navigation, key]);
}
