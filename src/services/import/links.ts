import type { Tile } from '@/types/talk';

import type { BoardFile } from './boardFile';
import type { Converted } from './convertBoard';
import type { ObfLink } from './schema';

type Targets = Map<string, Set<string | null>>;

const isShown = (tile: Tile): boolean => !tile.hidden;

function targetsOf(boards: Converted[], counts: (tile: Tile) => boolean = () => true): Targets {
  const linkedTo = (tiles: Tile[]) => new Set(tiles.filter(counts).map((tile) => tile.linkBoardId));
  return new Map(boards.map(({ board, tiles }) => [board.id, linkedTo(tiles)]));
}

/** The ids of the boards that a child can reach from this one, its own among them. */
function reachedFrom(start: Converted, targets: Targets): Set<string> {
  const reached = new Set([start.board.id]);
  for (const id of reached) targets.get(id)?.forEach((next) => next && reached.add(next));
  return reached;
}

/** A keyboard often has a stray word among its keys, which is not worth a board of gaps. */
function wasKeyboard({ tiles, links, lostKeys }: Converted): boolean {
  const words = tiles.filter((tile) => isShown(tile) && !links.has(tile));
  return lostKeys > 9 * words.length;
}

/** Hides each tile that opens what was a keyboard, unless words lie beyond it. Gives how many. */
function hideDeadEnds(boards: Converted[], root: Converted): number {
  const bare = boards.filter((one) => one !== root && wasKeyboard(one));
  const others = boards.filter((one) => !bare.includes(one));
  const fromBare = targetsOf(bare, isShown);
  const reachedAnyway = reachedFrom(root, targetsOf(others, isShown));
  const leadsNowhere = (one: Converted): boolean =>
    [...reachedFrom(one, fromBare)].every((id) => fromBare.has(id) || reachedAnyway.has(id));
  const deadEnds = new Set(bare.filter(leadsNowhere).map(({ board }) => board.id));

  const openers = boards
    .flatMap(({ board, tiles }) => (deadEnds.has(board.id) ? [] : tiles))
    .filter((tile) => isShown(tile) && deadEnds.has(tile.linkBoardId ?? ''));
  for (const tile of openers) tile.hidden = true;
  return openers.length;
}

export interface Linked {
  root: Converted;
  brokenLinks: number;
  deadEndLinks: number;
  unlinkedBoards: number;
}

/** Points each tile at its board. Where the file names no root, it is the board that reaches most. */
export function linkBoards(boards: [Converted, ...Converted[]], file: BoardFile): Linked {
  const byName = new Map(boards.map((one) => [one.source.name, one]));
  const atPath = (path?: string, from?: string): Converted | undefined =>
    byName.get(file.find(path, from)?.name ?? '');
  const targetOf = ({ path, id = '' }: ObfLink, from: string): Converted | undefined =>
    atPath(path, from) ??
    atPath(file.manifest.paths?.boards.get(id)) ??
    boards.find(({ source }) => !!id && source.id === id);

  let brokenLinks = 0;
  for (const { links, source } of boards) {
    for (const [tile, link] of links) {
      if (link === 'home') continue;
      tile.linkBoardId = targetOf(link, source.name)?.board.id ?? null;
      if (!tile.linkBoardId) brokenLinks += 1;
    }
  }

  const targets = targetsOf(boards);
  const reach = (one: Converted): number =>
    one.tiles.length > 0 ? reachedFrom(one, targets).size : 0;
  function widest(): Converted {
    const reaches = boards.map(reach);
    return boards[reaches.indexOf(Math.max(...reaches))] ?? boards[0];
  }
  const root = atPath(file.manifest.root) ?? widest();

  for (const { links } of boards) {
    for (const [tile, link] of links) if (link === 'home') tile.linkBoardId = root.board.id;
  }
  return {
    root,
    brokenLinks,
    deadEndLinks: hideDeadEnds(boards, root),
    unlinkedBoards: boards.length - reachedFrom(root, targets).size,
  };
}
