import { useNavigation } from '@react-navigation/native';

import { findMissingSamples, restoreSamples } from '@/services/boards/sampleWords';
import { explainSaveFailure } from '@/services/records/saveFailure';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { useSave } from './useSave';

/** Gives a function that puts back the sample words that are missing, and says where they are. */
export function useSampleWords(): () => void {
  const { records, store } = useBurrow();
  const navigation = useNavigation();
  const save = useSave();

  const [bringBack] = useOneAtATime(async () => {
    const { plan, tell } = store.getState();
    try {
      const { board, tiles, fit } = await records.look((saved) => findMissingSamples(saved, plan));
      if (tiles.length === 0) tell(`The sample words are all on “${board.name}” already.`);
      else if (!fit) navigation.navigate('Subscription');
      else if (await save(restoreSamples(plan))) tell(`The sample words are on “${board.name}”.`);
    } catch (error) {
      tell(explainSaveFailure(error));
    }
  });
  return bringBack;
}
