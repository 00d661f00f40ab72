import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { bundleFaults } from './bundleRules';
import { report } from './report';

const exported = process.argv[2] ?? 'dist/native';
const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8'));

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  path.join(exported, 'metadata.json'),
);

for (const platform of ['ios', 'android'] as const) {
  const file = path.join(exported, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${file}.map`);
  const bytecodeSize = file.endsWith('.hbc') ? statSync(file).size : null;
  const size = bytecodeSize ? `${(bytecodeSize / 1e6).toFixed(2)} MB` : 'no bytecode to measure';
  report(`The ${platform} bundle (${size})`, bundleFaults({ sources, bytecodeSize }));
}
