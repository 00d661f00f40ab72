import type { Snapshot } from './bench';

type Harm = (text: string) => string | null;

/** What a power cut does to a file. */
export const TEARS = {
  emptied: () => '',
  'cut short': (text) => text.slice(0, text.length / 2),
  'filled with zeros': (text) => '\0'.repeat(text.length),
} satisfies Record<string, Harm>;

export const HARMS = {
  ...TEARS,
  'replaced by null': () => 'null',
  'given the wrong shape': () => '{"version":1,"data":[{"id":"../x"}]}',
  'stripped of its version': (text) => text.replace('"version":1', '"version":null'),
  gone: () => null,
} satisfies Record<string, Harm>;

export const fromNewerVersion: Harm = (text) => text.replace('"version":1', '"version":2');

export const PLACES = ['the store', 'the file', 'both copies'] as const;

export function harm({ disk }: Snapshot, key: string, place: (typeof PLACES)[number], how: Harm) {
  const text = how(disk.values.get(key)!);
  const put = (shelf: Snapshot['disk']['files'], name: string) =>
    text === null ? shelf.delete(name) : shelf.set(name, text);
  if (place !== 'the file') put(disk.values, key);
  if (place !== 'the store') put(disk.files, `records/${key}`);
  return text;
}
