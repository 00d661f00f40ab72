import { libraryPath } from '@/services/pictures/paths';
import { WORD_CLASSES, type WordClass } from '@/services/talk/wordClasses';
import type { Tile, Word } from '@/types/talk';

export type QuickWord = Word & Pick<Tile, 'imagePath' | 'color'>;

const QUICK_WORDS: [label: string, WordClass][] = [
  ['help', 'actions'],
  ['stop', 'negation'],
  ['break', 'things'],
  ['yes', 'social'],
  ['no', 'negation'],
];

const bare = (label: string): string => label.toLowerCase().replace(/[\s.!?]/g, '');

/** The words that are always at hand. Each looks and sounds like the family's tile for it. */
export function quickWords(tiles: readonly Tile[]): QuickWord[] {
  const byLabel = new Map<string, Tile>();
  for (const tile of tiles) {
    const label = bare(tile.label);
    if (!byLabel.get(label)?.audioPath) byLabel.set(label, tile);
  }
  return QUICK_WORDS.map(([label, wordClass]) => {
    const own = byLabel.get(label);
    return {
      label,
      spokenAs: own?.spokenAs,
      audioPath: own?.audioPath,
      imagePath: own?.imagePath ?? libraryPath(label),
      color: own?.color ?? WORD_CLASSES[wordClass].fill,
    };
  });
}
