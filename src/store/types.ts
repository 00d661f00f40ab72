import type { StateCreator, StoreApi } from 'zustand';

import type { Device } from '@/services/device/Device';
import type { Fault } from '@/services/diagnostics/log';
import type { UnlockWatch } from '@/services/lock/unlockWatch';
import type { HeldRecords, Records } from '@/services/records/records';
import type { Voice } from '@/services/voice/voice';

import type { DraftSlice } from './slices/draft';
import type { LockSlice } from './slices/lock';
import type { MessagesSlice } from './slices/messages';
import type { OpeningSlice } from './slices/opening';
import type { PlanSlice } from './slices/plan';
import type { SentenceSlice } from './slices/sentence';
import type { TimerSlice } from './slices/timer';

export type BurrowState = { held: HeldRecords } & OpeningSlice &
  LockSlice &
  PlanSlice &
  SentenceSlice &
  TimerSlice &
  MessagesSlice &
  DraftSlice;

export interface Services {
  device: Device;
  records: Records;
  voice: Voice;
  unlockWatch: UnlockWatch;
  /** Adds to the local log, if the parent has turned diagnostics on. */
  noteFault(area: Fault['area'], error?: unknown): void;
}

/** One running app: its state, and the services that act on its device. */
export interface Burrow extends Services {
  store: StoreApi<BurrowState>;
}

export type Slice<T> = (services: Services) => StateCreator<BurrowState, [], [], T>;
