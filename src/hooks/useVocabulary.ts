import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { readVocabulary, type Vocabulary } from '@/services/words/findWords';

import { useBurrow } from './useBurrow';
import { useBoards } from './useRecord';

/** Every tile of every board, read afresh whenever the screen comes into view. */
export function useVocabulary(): Vocabulary | undefined {
  const { records } = useBurrow();
  const boards = useBoards();
  const [vocabulary, setVocabulary] = useState<Vocabulary>();

  useFocusEffect(
    useCallback(() => {
      records
        .look((saved) => readVocabulary(saved, boards))
        .then(setVocabulary, () => setVocabulary({ words: [], unread: boards }));
    }, [records, boards]),
  );

  return vocabulary;
}
