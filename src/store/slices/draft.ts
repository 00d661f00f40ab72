import type { Recorder } from '@/services/device/Device';
import { draftRecord } from '@/services/family/records';
import type { Draft } from '@/types/family';

import type { Slice } from '../types';

export interface DraftSlice {
  /** The form being filled in. It is kept in memory, and saved only when the app might end. */
  draft: Draft | null;
  keepDraft(draft: Draft): void;
  parkDraft(): Promise<void>;
  /** The draft in memory, or else the one that was parked before the app last ended. */
  findDraft(): Promise<Draft | null>;
  dropDraft(): Promise<void>;
  /** There whenever a form is open or waiting. */
  recorder: Recorder | null;
  /** Notes a photo or clip that is on its way into the form, and how to hurry it. */
  expectMedia(arrival: Promise<void>, hurry?: () => void): Promise<void>;
  /** Ends any recording, and resolves once the form holds all that was on its way. */
  gatherMedia(): Promise<void>;
}

export const draftSlice: Slice<DraftSlice> =
  ({ records, noteFault }) =>
  (set, get) => {
    const expected = new Map<Promise<void>, (() => void) | undefined>();
    const store = (draft: Draft | null): Promise<void> =>
      records
        .commit((transaction) => transaction.write(draftRecord, draft))
        .catch((error: unknown) => noteFault('save', error));

    return {
      draft: null,
      recorder: null,
      keepDraft: (draft) => set({ draft }),
      async parkDraft() {
        const { draft } = get();
        if (draft) await store(draft);
      },
      async findDraft() {
        const draft =
          get().draft ?? (await records.look((saved) => saved.read(draftRecord)).catch(() => null));
        set({ draft });
        return draft;
      },
      async dropDraft() {
        if (!get().draft) return;
        set({ draft: null });
        await store(null);
      },
      expectMedia(arrival, hurry) {
        expected.set(arrival, hurry);
        return arrival.finally(() => expected.delete(arrival));
      },
      async gatherMedia() {
        expected.forEach((hurry) => hurry?.());
        await Promise.allSettled([...expected.keys()]);
      },
    };
  };
