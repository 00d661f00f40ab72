const ACCENTS_AND_EMOJI_VARIANTS = /\p{M}|\p{Emoji_Modifier}|\u200D[♀♂]/gu;
const APOSTROPHES = /[‘’ʼ`´]/g;
const WORD_OR_EMOJI =
  /[\p{L}\p{N}]+|\p{Extended_Pictographic}(?:\u200D\p{Extended_Pictographic})*/gu;

/** Without its ending, each of these would be a different word. */
const NOT_PLURALS = new Set(['crisps', 'fries', 'glasses', 'news', 'shorts', 'sweets', 'tears']);

/** The words and emoji of a text, free of case, accents, punctuation and skin tones. */
export function splitWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_EMOJI_VARIANTS, '')
    .replace(APOSTROPHES, "'")
    // Closing the gap would turn "I'll" into "ill" and "she'll" into "shell".
    .replace(/'ll\b/g, ' will')
    .replace(/'/g, '');
  return plain.match(WORD_OR_EMOJI) ?? [];
}

/** A text's words as one key, which is the same however the text was typed. */
export function phraseOf(text: string): string {
  return splitWords(text).join(' ');
}

/** What a plural may be the plural of. Spelling cannot tell "babies" from "cookies". */
export function singulars(word: string): string[] {
  if (!/^.{2,}[^su]s$/.test(word) || NOT_PLURALS.has(word)) return [];
  const lessS = word.slice(0, -1);
  if (/..ies$/.test(word)) return [lessS, `${word.slice(0, -3)}y`];
  if (/(ch|sh|[sxz]|...o)es$/.test(word)) return [lessS, word.slice(0, -2)];
  if (/[lr]ves$/.test(word)) return [lessS, `${word.slice(0, -3)}f`];
  return [lessS];
}

function verbs(word: string): string[] {
  const stem = /^(.*[aeiouy].*)ing$/.exec(word)?.[1];
  if (!stem) return [];
  if (/[^aeiou][aeiou](.)\1$/.test(stem)) return [stem, stem.slice(0, -1)]; // pulling, running
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem)) return [`${stem}e`]; // hating, which is no hat
  if (/[aeiouy]$/.test(stem)) return [stem]; // being, which is no bee
  return [stem, `${stem}e`]; // jumping, dancing
}

/** What a word may be without its plural or -ing ending. */
export function baseForms(word: string): string[] {
  return [...singulars(word), ...verbs(word)];
}
