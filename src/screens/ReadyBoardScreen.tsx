import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ReadyBoardAction } from '@/components/words/ReadyBoardAction';
import { ReadyBoardPreview } from '@/components/words/ReadyBoardPreview';
import { READY_BOARDS } from '@/services/words/readyBoards';
import type { ScreenProps } from '@/types/routes';

export default function ReadyBoardScreen({ route }: ScreenProps<'ReadyBoard'>): ReactNode {
  const ready = READY_BOARDS.find(({ id }) => id === route.params.readyId);
  if (!ready) return null;
  return (
    <Screen title={ready.name} footer={<ReadyBoardAction ready={ready} />}>
      <Text tone="quiet">Tap a tile to hear it.</Text>
      <ReadyBoardPreview ready={ready} />
    </Screen>
  );
}
