import { tilesRecord } from '@/services/talk/records';
import type { Tile } from '@/types/talk';

import { heldData } from '../held';
import type { Slice } from '../types';

const SENTENCE_LIMIT = 20;

export interface SentenceSlice {
  sentence: Tile[];
  /** A tile was spoken that the strip had no room for. */
  sentenceOverflowed: boolean;
  /** The chosen tab, then each board that a link has opened from it. Empty means the first tab. */
  boardTrail: string[];
  sayTile(tile: Tile): void;
  saySentence(): void;
  deleteLastWord(): void;
  clearSentence(): void;
  /** Brings the strip into line with the boards, after a parent has changed or deleted tiles. */
  reviseSentence(): void;
  followTrail(boardTrail: string[]): Promise<void>;
}

export const sentenceSlice: Slice<SentenceSlice> =
  ({ voice, records }) =>
  (set, get) => {
    let wantedTrail: string[] = [];

    function shortenTo(sentence: Tile[]): void {
      set({ sentence, sentenceOverflowed: false });
      if (sentence.length === 0) get().reviewPlan();
    }

    return {
      sentence: [],
      sentenceOverflowed: false,
      boardTrail: [],
      sayTile(tile) {
        voice.say(tile);
        const { sentence } = get();
        if (sentence.length < SENTENCE_LIMIT) set({ sentence: [...sentence, tile] });
        else set({ sentenceOverflowed: true });
      },
      saySentence: () => voice.sayAll(get().sentence),
      deleteLastWord: () => shortenTo(get().sentence.slice(0, -1)),
      clearSentence() {
        voice.silence();
        shortenTo([]);
      },
      reviseSentence() {
        const state = get();
        if (!state.unlocked || state.sentence.length === 0) return;
        shortenTo(
          state.sentence.flatMap(
            ({ id, boardId }) =>
              heldData(state, tilesRecord(boardId))?.find((tile) => tile.id === id) ?? [],
          ),
        );
      },
      async followTrail(boardTrail) {
        wantedTrail = boardTrail;
        const tiles = boardTrail.slice(-1).map(tilesRecord);
        // The old board stays until the new one is read, so that the grid never flashes empty.
        if (tiles.some(({ key }) => !get().held[key] || get().held[key]?.unavailable)) {
          await records.hold(...tiles);
        }
        if (wantedTrail === boardTrail) set({ boardTrail });
      },
    };
  };
