import { useState } from 'react';

import { layOutSteps, startAround, type StepsLayout } from '@/services/routine/layout';
import type { Size } from '@/services/talk/grid';

import { useKidArea } from './useKidArea';

interface StepPages extends StepsLayout {
  /** The place of the first card in view. */
  start: number;
  /** The last place at which a page can start. It is 0 where all the cards fit. */
  lastStart: number;
  turn(by: 1 | -1): void;
}

/** Which cards are in view. It follows the current step, and the arrows lead away from there. */
export function useStepPages(count: number, current: number, room: Size): StepPages {
  const area = useKidArea();
  const [turned, setTurned] = useState<{ from: number; start: number }>();
  if (turned && turned.from !== current) setTurned(undefined);

  const arrows = area.button + area.gutter;
  const besideArrows = area.sideways
    ? { ...room, width: room.width - arrows }
    : { ...room, height: room.height - arrows };
  const whole = layOutSteps(count, room, area);
  const layout = whole.shown < count ? layOutSteps(count, besideArrows, area) : whole;

  const lastStart = count - layout.shown;
  const wanted = turned?.start ?? startAround(current, layout.shown);
  const start = Math.max(0, Math.min(lastStart, wanted));
  return {
    ...layout,
    start,
    lastStart,
    turn: (by) => setTurned({ from: current, start: start + by * layout.shown }),
  };
}
