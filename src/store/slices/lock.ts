import type { Presence } from '@/services/device/Device';

import type { Slice } from '../types';

export interface LockSlice {
  unlocked: boolean;
  unlock(): void;
  lock(): void;
  notePresence(presence: Presence): void;
}

export const lockSlice: Slice<LockSlice> =
  ({ unlockWatch, voice }) =>
  (set, get) => ({
    unlocked: false,
    unlock() {
      set({ unlocked: true });
      unlockWatch.start();
      if (get().unlocked && get().stage === 'ready') void get().refreshEntitlement();
    },
    lock() {
      unlockWatch.stop();
      voice.silence();
      void get().parkDraft();
      void get().retryEntitlementSave();
      get().question?.answer(false);
      set({ unlocked: false, toast: null });
    },
    notePresence(presence) {
      unlockWatch.notePresence(presence);
      if (presence === 'background') voice.silence();
      if (presence === 'active') get().reviewPlan();
    },
  });
