import { readFileSync } from 'node:fs';

import { bytesOf } from '../boardFiles';
import type { App } from './app';

export const fileOf = (content: unknown, name = 'Picked.obz') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytesOf(content)),
});

export async function pickBoards(app: App, family: string, file: Parameters<App['choose']>[1]) {
  await app.open(`family=${family}`);
  await app.unlock();
  await app.tap('Boards');
  await app.choose('Import boards', file);
}

export async function openBackup(app: App) {
  await app.tap('Settings', 'Save a backup');
  await app.enterPin();
}

export async function downloadBackup(app: App) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Choose a folder'),
  ]);
  await app.control('Done').waitFor();
  return fileOf(readFileSync(await download.path()), download.suggestedFilename());
}

export async function restoreInFirstRun(app: App, file: Parameters<App['choose']>[1]) {
  await app.open();
  await app.tap('Get started');
  await app.enterPin();
  await app.enterPin();
  await app.choose('Restore a backup', file);
  await app.tap('Restore this backup');
}
