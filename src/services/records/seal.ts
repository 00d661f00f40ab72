import { z } from 'zod';

import { FOLDERS } from './folders';
import type { SavedRecord } from './SavedRecord';

const names = z.array(z.string());
const schema = z.object({
  written: names,
  removed: names,
  claimedFiles: names,
  droppedFiles: names,
});

/** What one commit does. Writing it is the instant at which the commit has happened. */
export type Seal = z.infer<typeof schema>;

export const sealRecord: SavedRecord<Seal> = {
  key: 'seal',
  schema,
  empty: { written: [], removed: [], claimedFiles: [], droppedFiles: [] },
};

/** The folder of one commit. */
export const folderOf = (entry: number): string => `${FOLDERS.journal}/${entry}`;
export const stageOf = (entry: number): string => `${folderOf(entry)}/records`;
export const stagedOf = (entry: number, key: string): string => `${stageOf(entry)}/${key}`;
export const sealOf = (entry: number): string => `${folderOf(entry)}/seal`;
/** The seal's name once the commit has reached the files, and only the key-value store is left. */
export const playedOf = (entry: number): string => `${folderOf(entry)}/played`;
