const DAY_MS = 24 * 60 * 60 * 1000;

const SAMPLE_WORDS = 'I,want,more,juice,yes,go,help,toilet,no,stop,all done,hurt'.split(',');
const SAMPLE_STEPS = ['Wake up', 'Get dressed', 'Breakfast', 'Brush teeth'];

/** What a family should have, in the plainest terms. A tile is its label, and its clip if any. */
export interface Content {
  boards: { name: string; slots: Record<number, string> }[];
  steps: string[];
  /** The number of ticks on each date. */
  ticks: Record<string, number>;
  /** The date of each note. */
  checkIns: Record<string, string>;
}

export const noContent = (): Content => ({ boards: [], steps: [], ticks: {}, checkIns: {} });

interface Answer {
  isPremium: boolean;
  at: number;
}

/** It shares no code with the app, so that the two cannot be wrong together. */
export class Model {
  content = noContent();
  ticked = new Set<string>();
  isSubscribed = false;
  isOnline = true;
  isFull = false;
  isPremium = false;
  private heard?: Answer;
  private cached?: Answer;

  private ageInDays = () => (Date.now() - (this.heard?.at ?? 0)) / DAY_MS;

  private review() {
    this.isPremium = !!this.heard?.isPremium && this.ageInDays() <= 30;
  }

  askStore() {
    if (this.isOnline) this.heard = { isPremium: this.isSubscribed, at: Date.now() };
    if (this.isOnline && !this.isFull) this.cached = this.heard;
    this.review();
  }

  restart() {
    this.heard = this.cached;
    if (this.heard?.isPremium && this.ageInDays() > 7) this.askStore();
    this.review();
  }

  welcome() {
    const { boards, steps } = this.content;
    if (boards.length > 0) return;
    boards.push({ name: 'My words', slots: { ...SAMPLE_WORDS } });
    if (steps.length === 0) steps.push(...SAMPLE_STEPS);
  }

  slotsOf = (board: number) => Object.keys(this.content.boards[board].slots).map(Number);

  takesATile = (board: number) => this.isPremium || (board === 0 && this.slotsOf(0).length < 20);

  firstGap(board: number) {
    let slot = 0;
    while (slot in this.content.boards[board].slots) slot++;
    return slot;
  }

  /** Gives what the slot held before. */
  put(board: number, slot: number, tile?: string) {
    const { slots } = this.content.boards[board];
    const before = slots[slot];
    if (tile) slots[slot] = tile;
    else delete slots[slot];
    return before;
  }
}
