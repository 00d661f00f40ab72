import { boardsInPlan, DEMO, isDueForRefresh } from '@/services/billing/plan';
import { entitlementRecord, profileRecord, settingsRecord } from '@/services/family/records';
import { tilesOrStandIns } from '@/services/family/standIns';
import { isSetUp } from '@/services/lock/setUpMarker';
import { sweepLeftovers } from '@/services/media/sweep';
import { FOLDERS, pathsIn } from '@/services/records/folders';
import type { SavedRecord } from '@/services/records/SavedRecord';
import { noteVanished } from '@/services/records/troubles';
import { boardsRecord } from '@/services/talk/records';

import { savedData } from '../held';
import type { Slice } from '../types';

export interface OpeningSlice {
  stage: 'opening' | 'failed' | 'needsPin' | 'needsChild' | 'ready';
  /** Reads what the child needs to say a first word, and no more. */
  open(): Promise<void>;
  /** Moves between first run and the app proper. */
  setStage(stage: 'needsChild' | 'ready'): void;
}

const SIGNS_OF_A_CHILD = [profileRecord, boardsRecord];

export const openingSlice: Slice<OpeningSlice> =
  ({ device, records, noteFault }) =>
  (set, get) => {
    const isSaved = (record: SavedRecord<unknown>): boolean =>
      savedData(get(), record) !== record.empty;
    const isUnread = ({ key }: SavedRecord<unknown>): boolean => !!get().held[key]?.unavailable;

    function stageFor(pinIsSet: boolean | 'unknown'): OpeningSlice['stage'] {
      if (SIGNS_OF_A_CHILD.some(isSaved)) return 'ready';
      if (pinIsSet === false) return 'needsPin';
      // A failed read is not a first run.
      if (SIGNS_OF_A_CHILD.some(isUnread)) return 'ready';
      return pinIsSet === 'unknown' ? 'failed' : 'needsChild';
    }

    async function tidyUp(inbox: string[], expected: SavedRecord<unknown>[]): Promise<void> {
      const vanished = expected.filter((record) => !isSaved(record) && !isUnread(record));
      const hasParentCome = (): boolean => get().unlocked || !!get().draft;
      for (const { key } of vanished) await noteVanished(device.files, key).catch(() => {});
      await sweepLeftovers(device.files, records, { inbox, hasParentCome });
    }

    return {
      stage: 'opening',
      async open() {
        const [pinIsSet] = await Promise.all([
          isSetUp(device.files).catch(() => 'unknown' as const),
          records.hold(settingsRecord, profileRecord, entitlementRecord, boardsRecord),
        ]);
        const firstTiles = boardsInPlan(DEMO, savedData(get(), boardsRecord)).map(tilesOrStandIns);
        const [inbox] = await Promise.all([
          pathsIn(device.files, FOLDERS.inbox).catch(() => []),
          records.hold(...firstTiles),
        ]);

        get().reviewPlan();
        if (isDueForRefresh(savedData(get(), entitlementRecord), Date.now())) {
          void get().refreshEntitlement();
        }
        set({ stage: stageFor(pinIsSet) });

        // Asking for the voices wakes the speech engine before the first tap needs it.
        void device.speech.voices();
        device.sound.prepare().catch((error: unknown) => noteFault('clip', error));
        const expected = firstTiles.length > 0 ? [profileRecord, ...firstTiles] : [];
        await tidyUp(inbox, expected).catch((error: unknown) => noteFault('save', error));
      },
      setStage: (stage) => set({ stage }),
    };
  };
