import { surePicture } from '@/services/pictures/search';
import { newBoard, newTile } from '@/services/talk/blanks';
import { tidy } from '@/services/text';
import type { Board, Tile } from '@/types/talk';

import { fillOf, purposeOf, shortened, spokenTextOf, STAND_INS, wordingOf } from './buttons';
import { layOut } from './layout';
import { holdTo } from './limits';
import type { BringMedia, MediaKind } from './media';
import type { ObfBoard, ObfButton, ObfLink } from './schema';
import type { Tally } from './tally';

/** A board with its tiles, whose links wait until every board of the set has been read. */
export interface Converted {
  board: Board;
  tiles: Tile[];
  /** What the file calls it. */
  source: { name: string; id?: string };
  links: Map<Tile, ObfLink | 'home'>;
  /** The tiles whose button has no words, and whose label is a stand-in. */
  unnamed: Tile[];
  /** How many of its buttons were spelling keys or controls. */
  lostKeys: number;
}

interface Context {
  /** The board's path in the file. */
  name: string;
  bringMedia: BringMedia;
  tally: Tally;
  /** Told the fraction of this board that is done. */
  breathe(fraction: number): Promise<void>;
}

const titleOf = (path: string): string => tidy(path.replace(/^.*\/|\.\w+$/g, '')) || 'Board';

export async function convertBoard(obf: ObfBoard, context: Context): Promise<Converted> {
  const { name, bringMedia, tally, breathe } = context;
  const { columns, rows, slots, unplaced } = layOut(obf);
  const worded = wordingOf(obf);
  let letters = 0;

  function say(text?: string): string {
    const words = worded(text);
    holdTo('lettersOnBoard', (letters += words.length));
    return words;
  }

  async function fileFor(kind: MediaKind, id?: string): Promise<string | null> {
    if (!id) return null;
    const brought = await bringMedia(kind, obf[kind].find((one) => one.id === id) ?? { id }, name);
    if (brought.path !== null) tally[kind === 'images' ? 'pictures' : 'sounds'] += 1;
    else tally[kind === 'images' ? (`${brought.why}Pictures` as const) : 'lostSounds'] += 1;
    return brought.path;
  }

  const board = newBoard({
    name: shortened(say(obf.name) || titleOf(name)),
    position: 0,
    columns,
    rows,
  });
  const converted: Converted = {
    board,
    tiles: [],
    source: { name, id: obf.id },
    links: new Map(),
    unnamed: [],
    lostKeys: 0,
  };

  async function tileFor(
    button: ObfButton,
    position: number,
    link?: ObfLink | 'home',
  ): Promise<Tile | null> {
    const ownPicture = await fileFor('images', button.image_id);
    const audioPath = await fileFor('sounds', button.sound_id);
    const spoken = say(spokenTextOf(button));
    const linkName = link === 'home' ? 'Home' : say(link?.name);
    const words = say(button.label) || spoken || linkName;
    if (!words && !audioPath && !ownPicture && !link) return null;

    const label = shortened(words) || (audioPath ? STAND_INS.sound : STAND_INS.other);
    const imagePath = ownPicture ?? (words ? surePicture(words) : null);
    if (imagePath !== ownPicture) tally.libraryPictures += 1;
    const spokenAs = spoken || words || label;
    const tile = newTile({
      boardId: board.id,
      position,
      label,
      spokenAs: spokenAs === label ? null : spokenAs,
      imagePath,
      audioPath,
      color: fillOf(button.background_color),
      hidden: button.hidden || button.ext_cboard_hidden,
    });
    if (!words) converted.unnamed.push(tile);
    return tile;
  }

  for (const [index, { button, position }] of slots.entries()) {
    await breathe(index / slots.length);
    const purpose = purposeOf(button);
    if (purpose === 'spellingKeys' || purpose === 'controlKeys') {
      tally[purpose] += 1;
      converted.lostKeys += 1;
      continue;
    }
    const link = { home: 'home' as const, link: button.load_board, word: undefined }[purpose];
    const tile = await tileFor(button, position, link);
    if (tile) converted.tiles.push(tile);
    else tally.blankButtons += 1;
    if (tile && link) converted.links.set(tile, link);
  }
  tally.unplacedButtons += unplaced;
  holdTo('buttons', (tally.tiles += converted.tiles.length));
  return converted;
}
