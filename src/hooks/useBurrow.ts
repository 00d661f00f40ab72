import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Burrow, BurrowState } from '@/store/types';

export const CurrentBurrow = createContext<Burrow | null>(null);

/** The device and the services. They never change, so this never causes a render. */
export function useBurrow(): Burrow {
  const burrow = useContext(CurrentBurrow);
  if (!burrow) throw new Error('useBurrow needs CurrentBurrow above it');
  return burrow;
}

export function useBurrowState<T>(select: (state: BurrowState) => T): T {
  return useStore(useBurrow().store, select);
}
