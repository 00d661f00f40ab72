import { useEffect, useRef } from 'react';

/** Gives a function that sets what to do when the screen is left. If it has been, that is now. */
export function useOnLeaving(): (action: (() => void) | null) => void {
  const visit = useRef<{ isOver?: boolean; action?: (() => void) | null }>({});

  useEffect(() => {
    const { current } = visit;
    current.isOver = false;
    return () => {
      current.isOver = true;
      current.action?.();
    };
  }, []);

  return (action) => {
    visit.current.action = action;
    if (visit.current.isOver) action?.();
  };
}
