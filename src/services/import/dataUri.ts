import { strToU8 } from 'fflate';

/** Undoes percent escapes, and leaves a stray percent sign, as in `width="100%"`, alone. */
export function unescaped(text: string): string {
  return text.replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** The bytes of a data URI or of bare Base64. Null for anything else, such as a web address. */
export function embeddedBytes(data: string): Uint8Array | null {
  const header = /^\s*data:[^,]{0,200},/i.exec(data)?.[0] ?? '';
  const content = unescaped(data.slice(header.length));
  if (header && !/;\s*base64/i.test(header)) return strToU8(content);
  try {
    return strToU8(atob(content.replace(/-/g, '+').replace(/_/g, '/').replace(/\s+/g, '')), true);
  } catch {
    return null;
  }
}
