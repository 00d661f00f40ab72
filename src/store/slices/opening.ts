import { boardsInPlan, DEMO, isDueForRefresh } from '@/services/billing/plan';
import { entitlementRecord, profileRecord, settingsRecord } from '@/services/family/records';
import { isSetUp } from '@/services/lock/setUpMarker';
import { sweepInbox } from '@/services/media/inbox';
import { boardsRecord, tilesRecord } from '@/services/talk/records';

import { savedData } from '../held';
import type { Slice } from '../types';

export interface OpeningSlice {
  stage: 'opening' | 'failed' | 'needsPin' | 'needsChild' | 'ready';
  /** Reads what the child needs to say a first word, and no more. */
  open(): Promise<void>;
  /** Moves between first run and the app proper. */
  setStage(stage: 'needsChild' | 'ready'): void;
}

export const openingSlice: Slice<OpeningSlice> =
  ({ device, records, noteFault }) =>
  (set, get) => {
    function stageFor(pinIsSet: boolean | 'unknown'): OpeningSlice['stage'] {
      const state = get();
      // A failed read is not a first run.
      const hasChild = [profileRecord, boardsRecord].some(
        ({ key, empty }) => state.held[key]?.unavailable || state.held[key]?.data !== empty,
      );
      if (pinIsSet === false && !savedData(state, profileRecord)) return 'needsPin';
      if (hasChild) return 'ready';
      return pinIsSet === 'unknown' ? 'failed' : 'needsChild';
    }

    return {
      stage: 'opening',
      async open() {
        const [pinIsSet] = await Promise.all([
          isSetUp(device.files).catch(() => 'unknown' as const),
          records.hold(settingsRecord, profileRecord, entitlementRecord, boardsRecord),
        ]);
        const [firstTab] = boardsInPlan(DEMO, savedData(get(), boardsRecord));
        if (firstTab) await records.hold(tilesRecord(firstTab.id));

        get().reviewPlan();
        if (isDueForRefresh(savedData(get(), entitlementRecord), Date.now())) {
          void get().refreshEntitlement();
        }
        set({ stage: stageFor(pinIsSet) });

        // Asking for the voices wakes the speech engine before the first tap needs it.
        void device.speech.voices();
        device.sound.prepare().catch((error: unknown) => noteFault('clip', error));
        await sweepInbox(device.files, records).catch((error: unknown) => noteFault('save', error));
      },
      setStage: (stage) => set({ stage }),
    };
  };
