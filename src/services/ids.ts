/** Unique among one family's items and safe in a file's name. It guards no secret. */
export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10).padEnd(8, '0');
}
