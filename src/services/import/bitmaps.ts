import { concatBytes } from '@noble/hashes/utils.js';

import { lettersAt, viewOf } from '@/services/transfer/bytes';

export interface Bitmap {
  extension: string;
  pixels: number;
  /** The file without its metadata. Null where that takes encoding it again. */
  bare: Uint8Array | null;
}

const PNG_DRAWING_CHUNKS = /^(IHDR|PLTE|tRNS|sRGB|gAMA|IDAT|IEND)$/;
const WEBP_METADATA_FLAGS = 0x0c;
/** No real picture has this many, and each one costs memory to list. */
const MOST_CHUNKS = 20_000;

function png(bytes: Uint8Array): Bitmap | null {
  const view = viewOf(bytes);
  const kept = [bytes.subarray(0, 8)];
  for (let at = 8, type = ''; type !== 'IEND';) {
    const end = at + 12 + view.getUint32(at);
    type = lettersAt(bytes, at + 4, 4);
    if (PNG_DRAWING_CHUNKS.test(type) && kept.push(bytes.subarray(at, end)) > MOST_CHUNKS)
      return null;
    at = end;
  }
  const pixels = view.getUint32(16) * view.getUint32(20);
  return { extension: 'png', pixels, bare: concatBytes(...kept) };
}

/** EXIF may also say which way up a photo goes, so it cannot simply be cut out. */
function jpeg(bytes: Uint8Array): Bitmap {
  const view = viewOf(bytes);
  // Cameras hang further pictures and videos after the end marker.
  let isBare = view.getUint16(bytes.length - 2) === 0xffd9;
  let pixels = 0;
  for (let at = 2; view.getUint16(at) !== 0xffda;) {
    const marker = view.getUint8(at + 1);
    const isFrame = marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
    if (isFrame) pixels = Math.max(pixels, view.getUint16(at + 5) * view.getUint16(at + 7));
    const isAboutColour = marker === 0xee || lettersAt(bytes, at + 4, 3) === 'ICC';
    if (marker > 0xe0 && marker < 0xff && !isAboutColour) isBare = false;
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return { extension: 'jpg', pixels, bare: isBare ? bytes : null };
}

function webpPixels(view: DataView, kind: string): number {
  const bits = (at: number, skip: number, count: number): number =>
    (view.getUint32(at, true) >>> skip) % 2 ** count;
  if (kind === 'VP8X') return (bits(24, 0, 24) + 1) * (bits(26, 8, 24) + 1);
  if (kind === 'VP8L') return (bits(21, 0, 14) + 1) * (bits(21, 14, 14) + 1);
  return bits(26, 0, 14) * bits(26, 16, 14);
}

function webp(bytes: Uint8Array): Bitmap | null {
  const view = viewOf(bytes);
  const kept = [bytes.subarray(0, 12)];
  for (let at = 12; at + 8 <= bytes.length;) {
    const length = view.getUint32(at + 4, true);
    const end = at + 8 + length + (length % 2);
    const isMetadata = /^(EXIF|XMP )$/.test(lettersAt(bytes, at, 4));
    if (!isMetadata && kept.push(bytes.subarray(at, end)) > MOST_CHUNKS) return null;
    at = end;
  }
  const bare = concatBytes(...kept);
  const kind = lettersAt(bytes, 12, 4);
  viewOf(bare).setUint32(4, bare.length - 8, true);
  if (kind === 'VP8X') bare[20] = view.getUint8(20) & ~WEBP_METADATA_FLAGS;
  return { extension: 'webp', pixels: webpPixels(view, kind), bare };
}

function gif(bare: Uint8Array): Bitmap {
  const view = viewOf(bare);
  return { extension: 'gif', pixels: view.getUint16(6, true) * view.getUint16(8, true), bare };
}

function bmp(bare: Uint8Array): Bitmap {
  const view = viewOf(bare);
  const pixels = Math.abs(view.getInt32(18, true) * view.getInt32(22, true));
  return { extension: 'bmp', pixels, bare };
}

const FORMATS: [RegExp, (bytes: Uint8Array) => Bitmap | null][] = [
  [/^\x89PNG\r\n.{6}IHDR/s, png],
  [/^\xff\xd8\xff/, jpeg],
  [/^RIFF.{4}WEBPVP8/s, webp],
  [/^GIF8[79]a/, gif],
  [/^BM.{4}\0{4}/s, bmp],
];

/** Knows a bitmap by its bytes, and measures it without decoding it. */
export function inspectBitmap(bytes: Uint8Array): Bitmap | null {
  const start = lettersAt(bytes, 0, 16);
  try {
    const bitmap = FORMATS.find(([signature]) => signature.test(start))?.[1](bytes);
    return bitmap?.pixels ? bitmap : null;
  } catch {
    // One that is cut short makes the view read past its end.
    return null;
  }
}
