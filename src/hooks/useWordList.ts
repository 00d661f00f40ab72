import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { tilesRecord } from '@/services/talk/records';
import { counted } from '@/services/text';
import {
  addWords,
  EMPTY_LIST,
  reviewList,
  roomOn,
  wordListSchema,
  type OfferedWord,
  type Review,
  type WordList,
} from '@/services/words/addMany';

import { useBurrowState } from './useBurrow';
import { useDraftForm, type DraftForm } from './useDraftForm';
import { usePlan } from './usePlan';
import { useBoards, useRecord } from './useRecord';

interface WordListForm extends DraftForm<WordList> {
  /** Null while the list is being typed. */
  review: Review | null;
  ticked: OfferedWord[];
  startReview(): void;
  editList(): void;
  toggle(word: OfferedWord): void;
  choosePicture(word: OfferedWord, path: string | null): void;
}

const tickedIn = ({ offered }: Review): OfferedWord[] => offered.filter(({ ticked }) => ticked);

/** The form of Add many. Its choices go by label, so they outlast a change to the list. */
export function useWordList(boardId: string): WordListForm {
  const navigation = useNavigation();
  const tell = useBurrowState((state) => state.tell);
  const plan = usePlan();
  const saved = useRecord(tilesRecord(boardId));
  // The board as it was on opening. Else the review would empty itself as the screen slides away.
  const [present, setPresent] = useState(saved);
  if (saved && !present) setPresent(saved);
  const room = roomOn(boardId, plan, useBoards(), present ?? []);
  const wordsIn = (list: WordList): OfferedWord[] =>
    tickedIn(reviewList(list, present ?? [], room));

  const draft = useDraftForm({
    schema: wordListSchema,
    defaults: EMPTY_LIST,
    edit: (list) => addWords(boardId, wordsIn(list), plan),
    onSaved(list) {
      tell(`${counted(wordsIn(list).length, 'tile')} added.`);
      navigation.goBack();
    },
  });
  const { control, getValues, setValue, trigger } = draft.form;
  const [text, reviewing, unticked, pictures] = useWatch({
    control,
    name: ['text', 'reviewing', 'unticked', 'pictures'],
  });
  const review = useMemo(
    () => (reviewing && present ? reviewList({ text, unticked, pictures }, present, room) : null),
    [reviewing, text, unticked, pictures, present, room],
  );

  return {
    ...draft,
    review,
    ticked: review ? tickedIn(review) : [],
    startReview: async () => setValue('reviewing', await trigger('text', { shouldFocus: true })),
    editList: () => setValue('reviewing', false),
    toggle({ label, ticked }) {
      const others = getValues('unticked').filter((other) => other !== label);
      setValue('unticked', ticked ? [...others, label] : others);
    },
    choosePicture: ({ label }, path) =>
      setValue('pictures', [...new Map(getValues('pictures')).set(label, path)]),
  };
}
