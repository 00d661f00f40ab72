import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED } from './folders';
import type { Output } from './output';

interface Ledger {
  /** The outputs that are missing, or were made from something else. */
  stale: Output[];
  /** Records every output as made, and deletes those of earlier builds that are wanted no more. */
  settle: () => void;
}

const LEDGER = path.join(GENERATED, 'ledger.json');

const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');

function lastBuild(): Record<string, string> {
  try {
    return JSON.parse(readFileSync(LEDGER, 'utf8')) as Record<string, string>;
  } catch {
    // A first build, or one that was cut short: either way everything is made.
    return {};
  }
}

export function readLedger(outputs: Output[]): Ledger {
  // The scripts count as an input, so that a new size or margin reaches every file.
  const recipe = digest(
    readdirSync(__dirname)
      .filter((file) => file.endsWith('.ts'))
      .map((file) => readFileSync(path.join(__dirname, file), 'utf8'))
      .join(),
  );
  const before = lastBuild();
  const now = Object.fromEntries(outputs.map(({ file, input }) => [file, digest(recipe + input)]));

  return {
    stale: outputs.filter(
      ({ file }) => before[file] !== now[file] || !existsSync(path.join(GENERATED, file)),
    ),
    settle() {
      for (const file of Object.keys(before)) {
        if (!(file in now)) rmSync(path.join(GENERATED, file), { force: true });
      }
      writeFileSync(LEDGER, JSON.stringify(now));
    },
  };
}
