import { createStore } from 'zustand';

import type { Device } from '@/services/device/Device';
import { logFault } from '@/services/diagnostics/log';
import { settingsRecord } from '@/services/family/records';
import { createUnlockWatch } from '@/services/lock/unlockWatch';
import { createRecords } from '@/services/records/records';
import { createVoice } from '@/services/voice/voice';

import { savedData } from './held';
import { draftSlice } from './slices/draft';
import { lockSlice } from './slices/lock';
import { messagesSlice } from './slices/messages';
import { openingSlice } from './slices/opening';
import { planSlice } from './slices/plan';
import { sentenceSlice } from './slices/sentence';
import { timerSlice } from './slices/timer';
import type { Burrow, BurrowState, Services } from './types';

export function createBurrow(device: Device): Burrow {
  const records = createRecords(device, (held) => {
    store.setState({ held });
    store.getState().reviseSentence();
    store.getState().reviseTimer();
  });
  const noteFault: Services['noteFault'] = (area, error) =>
    void records.commit(logFault(area, error)).catch(() => {});

  const services: Services = {
    device,
    records,
    noteFault,
    voice: createVoice(device, () => savedData(store.getState(), settingsRecord), noteFault),
    unlockWatch: createUnlockWatch(device.system.promptsLeaveApp, () => store.getState().lock()),
  };

  const store: Burrow['store'] = createStore<BurrowState>()((...api) => ({
    held: {},
    ...openingSlice(services)(...api),
    ...lockSlice(services)(...api),
    ...planSlice(services)(...api),
    ...sentenceSlice(services)(...api),
    ...timerSlice(services)(...api),
    ...messagesSlice(services)(...api),
    ...draftSlice(services)(...api),
  }));

  return { ...services, store };
}
