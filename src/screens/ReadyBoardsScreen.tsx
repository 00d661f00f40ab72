import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ReadyBoardCard } from '@/components/words/ReadyBoardCard';
import { usePlan } from '@/hooks/usePlan';
import { READY_BOARDS } from '@/services/words/readyBoards';
import type { ScreenProps } from '@/types/routes';

export default function ReadyBoardsScreen({ navigation }: ScreenProps<'ReadyBoards'>): ReactNode {
  const plan = usePlan();
  return (
    <Screen title="Ready-made boards">
      <Text tone="quiet">Each becomes a new tab in Talk. You can change any tile later.</Text>
      {!plan.premium && (
        <Notice text={`The free demo holds one board of up to ${plan.tiles} tiles.`} />
      )}
      {READY_BOARDS.map((ready) => (
        <ReadyBoardCard
          key={ready.id}
          ready={ready}
          onPreview={() => navigation.navigate('ReadyBoard', { readyId: ready.id })}
        />
      ))}
    </Screen>
  );
}
