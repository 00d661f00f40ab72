import type { Converted } from './convertBoard';
import type { Tally } from './tally';

type Unnamed = Pick<Tally, 'unnamedSounds' | 'wordlessTiles'>;

/**
 * A link with no label takes its board's name, and a sound speaks for itself. Any other such tile
 * is hidden, since it would put its stand-in label into the child's mouth.
 */
export function settleUnnamed(boards: Converted[]): Unnamed {
  const names = new Map(boards.map(({ board }) => [board.id, board.name]));
  const counts = { unnamedSounds: 0, wordlessTiles: 0 };
  for (const tile of boards.flatMap(({ unnamed }) => unnamed)) {
    const boardName = names.get(tile.linkBoardId ?? '');
    if (boardName) tile.label = boardName;
    else if (tile.audioPath) counts.unnamedSounds += 1;
    else {
      tile.hidden = true;
      counts.wordlessTiles += 1;
    }
  }
  return counts;
}
