import { z } from 'zod';

/** Typed or pasted text as it is saved: composed, trimmed, on one line, with single spaces. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Hermes has no Intl.Segmenter. This keeps flags, joined emoji and marked letters whole. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.){0,16}/gsu;

/** Splits text into what a person would count as its characters. */
export function characters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** The rule for one line of a form. Without `whenEmpty`, the line may be left empty. */
export function lineOfText(max: number, whenEmpty?: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(tidy)
    .refine((text) => !whenEmpty || text !== '', whenEmpty)
    .refine((text) => characters(text).length <= max, `Use ${max} characters or fewer.`);
}

/** Such as "1 tile" or "1,400 tiles". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}
