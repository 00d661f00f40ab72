import { z } from 'zod';

import * as field from '@/services/records/fields';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { ChildProfile, Draft, Entitlement, Settings } from '@/types/family';

export const profileRecord: SavedRecord<ChildProfile | null> = {
  key: 'profile',
  schema: z.object({
    id: field.id,
    name: field.text,
    photoPath: field.mediaFile.nullable(),
    createdAt: field.moment,
  }),
  empty: null,
  paths: (profile) => [profile?.photoPath ?? null],
};

export const settingsRecord: SavedRecord<Settings> = {
  key: 'settings',
  schema: z.object({
    fontFamily: z.enum(['lexend', 'atkinson', 'andika', 'system']),
    fontScale: z.number().min(0.8).max(1.6),
    highContrast: z.boolean(),
    volumeCap: z.int().min(0).max(100),
    voiceMode: z.enum(['tts', 'recorded']),
    speechRate: z.number().min(0.6).max(1.15),
    voiceId: z.string().nullable(),
    diagnosticsOptIn: z.boolean(),
    routineView: z.enum(['list', 'firstThen']),
    breathingCycles: z.int().min(1).max(10),
    breathingVoice: z.boolean(),
    breathingHaptic: z.boolean(),
    holdMs: z.int().min(0).max(2000),
    ignoreRepeatsMs: z.int().min(0).max(10_000),
    selectOnTouch: z.boolean(),
  }),
  empty: {
    fontFamily: 'lexend',
    fontScale: 1,
    highContrast: false,
    volumeCap: 100,
    // With "tts", a parent's first clip would seem not to work.
    voiceMode: 'recorded',
    speechRate: 0.9,
    voiceId: null,
    diagnosticsOptIn: false,
    routineView: 'list',
    breathingCycles: 4,
    breathingVoice: true,
    breathingHaptic: true,
    holdMs: 0,
    ignoreRepeatsMs: 0,
    selectOnTouch: false,
  },
};

export const entitlementRecord: SavedRecord<Entitlement | null> = {
  key: 'entitlement',
  schema: z.object({
    isPremium: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: field.moment.nullable(),
    lastCheckedAt: field.moment,
  }),
  empty: null,
};

export const draftRecord: SavedRecord<Draft | null> = {
  key: 'draft',
  schema: z.object({
    routes: z.array(z.object({ name: z.string(), params: z.looseObject({}).optional() })),
    values: z.looseObject({}),
  }),
  empty: null,
};
