import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { backedUpRecord } from '@/services/backup/contents';
import { tryPin } from '@/services/lock/pin';

import { FAMILY_PIN } from '../../dev/families/names';
import type { FakePhone } from '../fakePhone';
import { copyOf, type Running, type Snapshot } from './bench';

/** The family's content as the running app reads it. */
export function contentIn({ records }: Running) {
  return records.look(async (saved) => {
    const content: Record<string, unknown> = {};
    for (const key of await saved.keys()) {
      const record = backedUpRecord(key, true);
      if (record) content[key] = await saved.read(record);
    }
    return content;
  });
}

/** All that a family would notice after a launch. */
export async function stateOf(app: Running) {
  const { stage } = app.store.getState();
  const media = [...app.phone.disk.files].filter(([path]) => path.startsWith('media/'));
  return {
    stage,
    takesFirstPin: stage !== 'needsPin' && (await tryPin(app.device, FAMILY_PIN)).passed,
    content: await contentIn(app),
    media: media.map(([path, content]) => `${path} ${Buffer.from(content)}`).sort(),
  };
}

/** What is wrong with a disk that the app has had every chance to tidy. It asks the app nothing. */
export function untidiness({ disk }: FakePhone, allowed?: RegExp): string[] {
  const named = [...disk.values.values()].join().match(/(media|inbox)\/\w+\.\w+/g) ?? [];
  const copies = [...disk.values.keys()].map((key) => `records/${key}`);
  const wanted = new Set(['set-up', ...named, ...copies]);
  // A waiting form may yet collect the photo that Android's camera left in the cache.
  const cached = disk.values.has('draft') ? [] : [...disk.temporary.keys()];
  return [
    ...named.filter((path) => !disk.files.has(path)).map((path) => `missing ${path}`),
    ...[...disk.files.keys(), ...cached]
      .filter((path) => !wanted.has(path) && !allowed?.test(path))
      .map((path) => `stray ${path}`),
    ...[...disk.values]
      .filter(([key, text]) => disk.files.get(`records/${key}`) !== text)
      .map(([key]) => `unequal copies of ${key}`),
  ];
}

/** Two disks that hold the same give the same text. */
export function imageOf({ disk }: Snapshot) {
  const lines: string[] = [];
  for (const shelf of [disk.values, disk.files, disk.temporary, disk.secrets]) {
    shelf.forEach((content, name) => lines.push(`${name} ${content}`));
  }
  return lines.sort().join('\n');
}

/** Many tries leave the same disk, and one launch on it says all that there is to say. */
export function oncePerDisk<T>(work: (phone: FakePhone) => Promise<T>) {
  const results = new Map<string, Promise<T>>();
  return (snapshot: Snapshot) => {
    const digest = createHash('sha1').update(imageOf(snapshot)).digest('hex');
    if (!results.has(digest)) results.set(digest, work(copyOf(snapshot)));
    return results.get(digest)!;
  };
}

/** The texts of the files in a folder. */
export const textsIn = ({ disk }: FakePhone, folder: string) =>
  [...disk.files].flatMap(([path, text]) => (path.startsWith(`${folder}/`) ? [text] : []));

/** Node compares many times faster than Jest, which is left to explain a difference. */
export function expectOneOf(actual: unknown, ...allowed: unknown[]) {
  const isAllowed = allowed.some((each) => isDeepStrictEqual(actual, each));
  if (!isAllowed) expect(actual).toEqual(allowed.at(-1));
}

/** Says which of many tries a failed expectation belongs to. */
export async function during(what: string, check: () => Promise<void>) {
  await check().catch((error: Error) => {
    throw new Error(`${what}\n\n${error.message}`);
  });
}
