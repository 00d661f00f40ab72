import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chimeOutput } from './assets/chime';
import { GENERATED } from './assets/folders';
import { iconOutputs } from './assets/icons';
import { readLedger } from './assets/ledger';
import { pictureOutputs } from './assets/pictures';

/** Enough to keep every core busy, and far below any system's limit on open files. */
const AT_ONCE = 16;

async function buildAssets(): Promise<void> {
  const outputs = [...pictureOutputs(), ...iconOutputs(), chimeOutput()];
  const ledger = readLedger(outputs);
  const queue = ledger.stale.values();

  await mkdir(path.join(GENERATED, 'pictures'), { recursive: true });
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      for (const { file, make } of queue) await writeFile(path.join(GENERATED, file), await make());
    }),
  );
  ledger.settle();
  console.log(`Assets: ${ledger.stale.length} of ${outputs.length} needed building.`);
}

buildAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
