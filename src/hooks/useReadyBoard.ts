import { useNavigation } from '@react-navigation/native';

import { addReadyBoard, fitsPlan } from '@/services/words/addReadyBoard';
import type { ReadyBoard } from '@/services/words/readyBoards';

import { useBurrowState } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { usePlan } from './usePlan';
import { useBoards } from './useRecord';
import { useSave } from './useSave';

/** Whether the family has a ready-made board, and the way to add it or to the Subscription. */
export function useReadyBoard(ready: ReadyBoard): { added: boolean; add(): void } {
  const navigation = useNavigation();
  const tell = useBurrowState((state) => state.tell);
  const plan = usePlan();
  const boards = useBoards();
  const save = useSave();

  const [add] = useOneAtATime(async () => {
    if (!fitsPlan(ready, plan, boards)) navigation.navigate('Subscription');
    else if (await save(addReadyBoard(ready, plan))) tell(`“${ready.name}” is now in Talk.`);
  });

  return { added: boards.some(({ id }) => id === ready.id), add };
}
