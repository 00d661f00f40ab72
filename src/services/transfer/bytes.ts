import { strFromU8 } from 'fflate';

export const MB = 1024 * 1024;

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A character for each byte, for comparing with a format's signature. */
export function lettersAt(bytes: Uint8Array, at: number, length: number): string {
  return strFromU8(bytes.subarray(at, at + length), true);
}

/** UTF-8. Trimming also drops a byte order mark. */
export function textOf(bytes: Uint8Array): string {
  return strFromU8(bytes).trim();
}

/** Undefined where the bytes are not JSON. */
export function jsonOf(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(textOf(bytes));
  } catch {
    return undefined;
  }
}
