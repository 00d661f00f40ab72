import { readdirSync } from 'node:fs';

import { settingsRecord } from '@/services/family/records';
import { encode } from '@/services/records/SavedRecord';

import type { App } from '../app';

/** A walk through the app that calls `scene` at each screen, dialog, and empty or error state. */
export type Tour = (app: App, scene: (name: string) => Promise<void>) => Promise<void>;

/** Every export of every file beside this one. They serve the screenshots and the access audit. */
export const TOURS: [string, Tour][] = readdirSync(__dirname)
  .filter((file) => file !== 'index.ts')
  .flatMap((file) => Object.entries<Tour>(require(`./${file}`)));

export const LOOKS = ['usual', 'large'] as const;

const LARGE = encode(settingsRecord, {
  ...settingsRecord.empty,
  fontScale: 1.6,
  highContrast: true,
});

/** With the large look, each family opens at font size 1.6 with high contrast. */
export function withLook(app: App, look: (typeof LOOKS)[number]): App {
  if (look === 'usual') return app;
  return {
    ...app,
    async open(query = '') {
      await app.open(query);
      await app.storeValue(query, settingsRecord.key, LARGE);
      await app.open(query);
    },
  };
}
