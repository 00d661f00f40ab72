import { z } from 'zod';

import type { Plan } from '@/services/billing/plan';
import { accessTo } from '@/services/boards/access';
import { addTiles } from '@/services/boards/edits';
import { likelyPicture } from '@/services/pictures/search';
import * as field from '@/services/records/fields';
import { Refusal } from '@/services/records/saveFailure';
import type { Edit } from '@/services/records/transaction';
import { newTile } from '@/services/talk/blanks';
import { boardsRecord, LONGEST_LABEL, MAX_SLOTS, tilesRecord } from '@/services/talk/records';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { characters } from '@/services/text';
import type { Board, Tile } from '@/types/talk';

import { splitList } from './splitList';
import { knownPicture, wordClassOf } from './wordClassOf';

/** Several times what a full board needs. */
const LONGEST_LIST = 100_000;

export const wordListSchema = z.object({
  text: z
    .string()
    .max(LONGEST_LIST, {
      error: 'That is far more than one board can hold. Paste a shorter list.',
      abort: true,
    })
    .refine((text) => splitList(text).length > 0, 'Type or paste at least one word.'),
  reviewing: z.boolean(),
  unticked: z.array(z.string()),
  /** The pictures that the parent chose, by label. */
  pictures: z.array(z.tuple([z.string(), field.libraryPicture.nullable()])),
});

export type WordList = z.infer<typeof wordListSchema>;

export const EMPTY_LIST: WordList = { text: '', reviewing: false, unticked: [], pictures: [] };

export interface OfferedWord extends Pick<Tile, 'label' | 'imagePath' | 'color'> {
  ticked: boolean;
}

export type LeftOut = Record<'noRoom' | 'tooLong' | 'onBoard' | 'repeated', string[]>;

export interface Review {
  offered: OfferedWord[];
  leftOut: LeftOut;
}

/** Accents stay, since in many languages they tell two words apart. */
const spellingOf = (label: string): string =>
  label.normalize('NFKC').toLowerCase().replace(/[‘’ʼ]/g, "'");

/** How many more tiles the plan and its slots let a board take. */
export function roomOn(boardId: string, plan: Plan, boards: Board[], present: Tile[]): number {
  if (!accessTo(plan, boards, boardId, present).canAddTile) return 0;
  return Math.min(plan.tiles, MAX_SLOTS) - present.length;
}

/** Sorts a list into tiles and what is left out. Unticking a word makes room for the next. */
export function reviewList(
  list: Omit<WordList, 'reviewing'>,
  present: Tile[],
  room: number,
): Review {
  const onBoard = new Set(present.map(({ label }) => spellingOf(label)));
  const unticked = new Set(list.unticked);
  const pictures = new Map(list.pictures);
  const timesSeen = new Map<string, number>();
  const offered: OfferedWord[] = [];
  const leftOut: LeftOut = { noRoom: [], tooLong: [], onBoard: [], repeated: [] };
  let free = room;

  function offer(label: string): void {
    const chosen = pictures.get(label);
    const ticked = !unticked.has(label);
    if (ticked) free--;
    offered.push({
      label,
      ticked,
      imagePath: chosen === undefined ? (knownPicture(label) ?? likelyPicture(label)) : chosen,
      color: WORD_CLASSES[wordClassOf(label) ?? 'things'].fill,
    });
  }

  for (const label of splitList(list.text)) {
    const spelling = spellingOf(label);
    const seen = timesSeen.get(spelling) ?? 0;
    timesSeen.set(spelling, seen + 1);
    if (seen === 1) leftOut.repeated.push(label);
    if (seen > 0) continue;

    if (onBoard.has(spelling)) leftOut.onBoard.push(label);
    else if (characters(label).length > LONGEST_LABEL) leftOut.tooLong.push(label);
    else if (free === 0) leftOut.noRoom.push(label);
    else offer(label);
  }
  return { offered, leftOut };
}

/** Adds every word or, if they no longer all fit, none. */
export function addWords(boardId: string, words: OfferedWord[], plan: Plan): Edit {
  return async (transaction) => {
    const boards = await transaction.read(boardsRecord);
    const present = await transaction.read(tilesRecord(boardId));
    if (words.length > roomOn(boardId, plan, boards, present)) {
      throw new Refusal('Nothing was added, as the board has no room for them all. Untick some.');
    }
    const tiles = words.map(({ label, imagePath, color }, position) =>
      newTile({ boardId, label, imagePath, color, position }),
    );
    await addTiles(boardId, tiles)(transaction);
  };
}
