import { counted } from '@/services/text';

import { STAND_INS } from './buttons';
import type { Tally } from './tally';

type Lines = Partial<Record<keyof Tally, (count: number) => string>>;

const ADDED: Lines = {
  pictures: (n) => `${counted(n, 'picture')} from the file`,
  libraryPictures: (n) => `${counted(n, 'picture')} from Dayburrow’s library, for tiles with none`,
  sounds: (n) => counted(n, 'recorded sound'),
  unnamedSounds: (n) => `${counted(n, 'sound')} with no label, called “${STAND_INS.sound}” for now`,
  wordlessTiles: (n) =>
    `${counted(n, 'tile')} with nothing to say, hidden as “${STAND_INS.other}” for you to name`,
  deadEndLinks: (n) => `${counted(n, 'link')} to a keyboard, hidden since its keys are left out`,
  unlinkedBoards: (n) => `${counted(n, 'board')} that no tile leads to, kept in Boards for you`,
};

const LEFT_OUT: Lines = {
  unreadableBoards: (n) => counted(n, 'damaged board'),
  spellingKeys: (n) => `${counted(n, 'spelling key')}, since tiles say whole words`,
  controlKeys: (n) => `${counted(n, 'button')} for working the other app, such as Clear`,
  blankButtons: (n) => counted(n, 'empty button'),
  unplacedButtons: (n) => `${counted(n, 'button')} with no place on a board`,
  webPictures: (n) => `${counted(n, 'web picture')}, since Dayburrow never goes online`,
  absentPictures: (n) => `${counted(n, 'picture')} missing from the file`,
  unusablePictures: (n) =>
    `${counted(n, 'picture that is', 'pictures that are')} damaged, too large or of an unknown kind`,
  lostSounds: (n) => `${counted(n, 'missing or damaged sound')}, so the word is spoken instead`,
  brokenLinks: (n) =>
    `${counted(n, 'link to a board', 'links to boards')} missing from the file, so the word is spoken instead`,
};

function linesOf(lines: Lines, tally: Tally): string[] {
  return Object.entries(lines).flatMap(([kind, line]) => {
    const count = tally[kind as keyof Tally];
    return count > 0 ? [line(count)] : [];
  });
}

export function summarise(boards: number, tally: Tally): { added: string[]; leftOut: string[] } {
  const size = `${counted(boards, 'board')} with ${counted(tally.tiles, 'tile')}, as one new tab`;
  return { added: [size, ...linesOf(ADDED, tally)], leftOut: linesOf(LEFT_OUT, tally) };
}
