export const EMPTY_TALLY = {
  tiles: 0,
  pictures: 0,
  sounds: 0,
  /** Tiles whose picture is missing, and whose label has a sure match in the library. */
  libraryPictures: 0,
  // Buttons that leave a gap.
  spellingKeys: 0,
  controlKeys: 0,
  blankButtons: 0,
  // What else cannot come, or comes changed.
  unplacedButtons: 0,
  unnamedSounds: 0,
  wordlessTiles: 0,
  webPictures: 0,
  absentPictures: 0,
  unusablePictures: 0,
  lostSounds: 0,
  brokenLinks: 0,
  deadEndLinks: 0,
  unreadableBoards: 0,
  unlinkedBoards: 0,
};

/** What an import adds and what it cannot, for the parent to see before anything is saved. */
export type Tally = typeof EMPTY_TALLY;
