export interface Board {
  id: string;
  name: string;
  position: number;
  isSample: boolean;
  columns: number;
  /** The rows shown at once where they fit. Adding or deleting a tile never changes it. */
  rows: number;
  /** A library picture for the board's tab. */
  imagePath: string | null;
  /** False for a board that is reached only through a tile's link. */
  inTabs: boolean;
  /** Shared by the boards of one import, which can be removed together. */
  setId: string | null;
}

export interface Tile {
  id: string;
  boardId: string;
  label: string;
  /** Spoken in place of the label. */
  spokenAs: string | null;
  imagePath: string | null;
  audioPath: string | null;
  color: string;
  /** A fixed slot, counted along the rows. A slot that no tile holds is a gap. */
  position: number;
  hidden: boolean;
  linkBoardId: string | null;
  isSample: boolean;
}

/** Anything the voice can say: a tile, a routine step, a quick word. */
export interface Word {
  label: string;
  spokenAs?: string | null;
  audioPath?: string | null;
}
