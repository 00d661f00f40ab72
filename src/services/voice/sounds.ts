import type { Settings } from '@/types/family';
import type { Word } from '@/types/talk';

/** A clip carries its text, which is spoken if the clip will not play. */
export type QueuedSound =
  | { kind: 'speech'; text: string }
  | { kind: 'clip'; text: string; path: string }
  | { kind: 'chime' };

export function soundOf(word: Word, voiceMode: Settings['voiceMode']): QueuedSound {
  const text = word.spokenAs || word.label;
  return voiceMode === 'recorded' && word.audioPath
    ? { kind: 'clip', text, path: word.audioPath }
    : { kind: 'speech', text };
}

export function isSameSound(a: QueuedSound, b: QueuedSound): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Takes the next sound to play. Neighbouring spoken words join, so they sound like a sentence. */
export function takeNext(waiting: QueuedSound[]): [QueuedSound | undefined, QueuedSound[]] {
  const words: string[] = [];
  for (const sound of waiting) {
    if (sound.kind !== 'speech') break;
    words.push(sound.text);
  }
  if (words.length === 0) return [waiting[0], waiting.slice(1)];
  const text = words.join(' ');
  // iOS reads a lone "I" as "capital I".
  return [{ kind: 'speech', text: text === 'I' ? 'i' : text }, waiting.slice(words.length)];
}
