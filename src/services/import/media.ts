import type { Arrivals } from '@/services/transfer/arrivals';
import { lettersAt } from '@/services/transfer/bytes';

import { inspectBitmap } from './bitmaps';
import type { BoardFile, Part } from './boardFile';
import { embeddedBytes } from './dataUri';
import { holdTo } from './limits';
import type { ObfMedia } from './schema';
import { cleanSvg } from './svg/cleanSvg';

/** A 24 megapixel photo fits. Decoding takes four bytes a pixel, so a larger one is never tried. */
const MOST_PIXELS = 25_000_000;
/** Larger ones are shrunk, since Talk would decode them whole at every change of board. */
const MOST_KEPT_PIXELS = 1024 ** 2;

const SOUNDS: [RegExp, extension: string][] = [
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'aac'],
  [/^(ID3|\xff[\xe2-\xfd])/, 'mp3'],
  [/^RIFF.{4}WAVE/s, 'wav'],
  [/^.{4}ftyp/s, 'm4a'],
  [/^OggS/, 'ogg'],
  [/^\x1aE\xdf\xa3/, 'webm'],
  [/^fLaC/, 'flac'],
  [/^caff/, 'caf'],
  [/^FORM.{4}AIF/s, 'aiff'],
  [/^#!AMR/, 'amr'],
];

export type MediaKind = 'images' | 'sounds';

/** A new file in the inbox, or why there is none. */
export type Brought = { path: string } | { path: null; why: 'web' | 'absent' | 'unusable' };

export type BringMedia = (kind: MediaKind, media: ObfMedia, boardName: string) => Promise<Brought>;

async function keepPicture(bytes: Uint8Array, arrivals: Arrivals): Promise<string | null> {
  const bitmap = inspectBitmap(bytes);
  if (!bitmap) {
    const drawing = cleanSvg(bytes);
    return drawing && arrivals.add(drawing, 'svg');
  }
  const { extension, pixels, bare } = bitmap;
  if (pixels > MOST_PIXELS) return null;
  if (bare && pixels <= MOST_KEPT_PIXELS) return arrivals.add(bare, extension);
  return arrivals.shrink(await arrivals.add(bytes, extension));
}

async function keepSound(bytes: Uint8Array, arrivals: Arrivals): Promise<string | null> {
  const start = lettersAt(bytes, 0, 12);
  const extension = SOUNDS.find(([signature]) => signature.test(start))?.[1];
  return extension ? arrivals.add(bytes, extension) : null;
}

/** Each call stores a file of its own, since a file belongs to one tile. No URL is ever fetched. */
export function mediaFrom(file: BoardFile, arrivals: Arrivals): BringMedia {
  const firstCopies = new Map<string, { path: string | null; size: number }>();
  let storedBytes = 0;

  function keep(kind: MediaKind, bytes: Uint8Array): Promise<string | null> {
    holdTo('unpackedBytes', (storedBytes += bytes.length));
    return (kind === 'images' ? keepPicture : keepSound)(bytes, arrivals);
  }

  async function keepPart(kind: MediaKind, part: Part): Promise<string | null> {
    const key = `${kind} ${part.name}`;
    const first = firstCopies.get(key);
    if (first) {
      holdTo('unpackedBytes', (storedBytes += first.size));
      return first.path && arrivals.copy(first.path);
    }
    const bytes = await part.read();
    const path = await keep(kind, bytes);
    firstCopies.set(key, { path, size: path ? bytes.length : 0 });
    return path;
  }

  return async (kind, media, boardName) => {
    const embedded = media.data && embeddedBytes(media.data);
    // Cboard's own paths lack their folder, and only its manifest has them right.
    const part = [media.path, file.manifest.paths?.[kind].get(media.id ?? ''), media.id]
      .map((place) => file.find(place, boardName))
      .find(Boolean);
    const path =
      (embedded && (await keep(kind, embedded))) || (part && (await keepPart(kind, part)));
    if (path) return { path };
    if (embedded || part) return { path: null, why: 'unusable' };
    return { path: null, why: media.url || media.data_url || media.data ? 'web' : 'absent' };
  };
}
