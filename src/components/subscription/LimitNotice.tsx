import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useRouteTrail } from '@/hooks/useRouteTrail';
import { DEMO } from '@/services/billing/plan';
import { counted } from '@/services/text';
import type { ParentRoutes } from '@/types/routes';

const WORDS = `${counted(DEMO.boards, 'board')} of ${DEMO.tiles} tiles`;
const STEPS = `${DEMO.steps} routine steps`;

/** The screens that open Subscription only at a limit. */
const LIMITS: Partial<Record<string, string>> = {
  Boards: WORDS,
  Board: WORDS,
  ReadyBoards: WORDS,
  ReadyBoard: WORDS,
  ImportBoards: WORDS,
  RoutineEditor: STEPS,
  ReadyRoutines: STEPS,
} satisfies Partial<Record<keyof ParentRoutes, string>>;

/** Tells a parent who tapped an add button why they see prices. */
export function LimitNotice(): ReactNode {
  const [trail] = useState(useRouteTrail());
  const limit = LIMITS[trail.at(-2)?.name ?? ''];
  return limit && <Notice text={`The free demo has room for ${limit}. Subscribe to add more.`} />;
}
