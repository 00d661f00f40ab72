import { deleteBoards, deleteTile, moveBoard, moveTile } from '@/services/boards/edits';
import { localDate } from '@/services/calendar';
import { welcomeChild } from '@/services/family/profile';
import { profileRecord } from '@/services/family/records';
import type { Edit } from '@/services/records/transaction';
import { routineRecord } from '@/services/routine/records';
import { deleteStep } from '@/services/routine/steps';
import { tickStep } from '@/services/routine/ticks';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { checkInsRecord } from '@/services/tracker/records';

import type { Running } from './bench';
import { addingBoard, addingStep, addingTile, changingTile, checkingIn, read } from './household';
import type { Model } from './model';

/** Two numbers with which a move picks its subject and its target, and a word of its own. */
export interface Dice {
  first: number;
  second: number;
  word: string;
}

/** An edit of the app's, whether the plan should allow it, and what it should do. */
interface Move {
  edit: Edit;
  isAllowed?: boolean;
  effect(): unknown;
}

type Maker = (app: Running, model: Model, dice: Dice) => Promise<Move | undefined>;

const planOf = ({ store }: Running) => store.getState().plan;
const daysAgo = (days: number) => localDate(Date.now() - days * 86_400_000);

async function pickBoard(app: Running, roll: number) {
  const boards = await read(app, boardsRecord);
  const at = roll % boards.length;
  return boards[at] && { at, id: boards[at].id };
}

async function pickTile(app: Running, roll: number) {
  const board = await pickBoard(app, roll);
  const tiles = board ? await read(app, tilesRecord(board.id)) : [];
  const tile = tiles[roll % tiles.length];
  return tile && { ...tile, at: board.at };
}

async function pickStep(app: Running, roll: number) {
  const { steps } = await read(app, routineRecord);
  return steps[roll % steps.length];
}

/** Each gives nothing where there is nothing to act on. */
export const MOVES: Record<string, Maker> = {
  welcome: async (_, model) => ({
    edit: welcomeChild({ name: 'Sam', photoPath: null }, true),
    effect: () => model.welcome(),
  }),
  async addBoard(app, { isPremium, content }, { word }) {
    if (!(await read(app, profileRecord))) return;
    return {
      edit: addingBoard(word, planOf(app)),
      isAllowed: isPremium || content.boards.length === 0,
      effect: () => content.boards.push({ name: word, slots: {} }),
    };
  },
  async moveBoard(app, { content: { boards } }, { first, second }) {
    const [from, to] = [await pickBoard(app, first), await pickBoard(app, second)];
    const effect = () => boards.splice(to.at, 0, ...boards.splice(from.at, 1));
    return from && { edit: moveBoard(from.id, to.id), effect };
  },
  async deleteBoard(app, { content: { boards } }, { first }) {
    const board = await pickBoard(app, first);
    return board && { edit: deleteBoards([board.id]), effect: () => boards.splice(board.at, 1) };
  },
  async addTile(app, model, { first, second: position, word: label }) {
    const board = await pickBoard(app, first);
    if (!board) return;
    const audioPath = `inbox/${label}.m4a`;
    app.phone.disk.files.set(audioPath, `said as ${label}`);
    return {
      edit: addingTile({ boardId: board.id, label, position, audioPath }, planOf(app)),
      isAllowed: model.takesATile(board.at),
      effect() {
        const displaced = model.put(board.at, position, `${label} said as ${label}`);
        if (displaced) model.put(board.at, model.firstGap(board.at), displaced);
      },
    };
  },
  async moveTile(app, model, { first, second: slot }) {
    const tile = await pickTile(app, first);
    if (!tile) return;
    const { at, position } = tile;
    const effect = () => {
      const displaced = model.put(at, slot, model.put(at, position));
      if (displaced) model.put(at, position, displaced);
    };
    return { edit: moveTile(tile, slot), effect };
  },
  async moveTileAcross(app, model, { first, second }) {
    const [tile, to] = [await pickTile(app, first), await pickBoard(app, second)];
    if (!tile || tile.at === to.at) return;
    return {
      edit: changingTile(tile, { boardId: to.id }, planOf(app)),
      isAllowed: model.isPremium,
      effect: () => model.put(to.at, model.firstGap(to.at), model.put(tile.at, tile.position)),
    };
  },
  async deleteTile(app, model, { first }) {
    const tile = await pickTile(app, first);
    return tile && { edit: deleteTile(tile), effect: () => model.put(tile.at, tile.position) };
  },
  addStep: async (app, { isPremium, content }, { word }) => ({
    edit: addingStep({ label: word }, planOf(app)),
    isAllowed: isPremium || content.steps.length < 5,
    effect: () => content.steps.push(word),
  }),
  async deleteStep(app, { content: { steps } }, { first }) {
    const step = await pickStep(app, first);
    return step && { edit: deleteStep(step.id), effect: () => steps.splice(step.position, 1) };
  },
  async tick(app, { ticked, content: { ticks } }, { first }) {
    const [step, today] = [await pickStep(app, first), daysAgo(0)];
    const effect = () => {
      if (!ticked.has(today + step.id)) ticks[today] = (ticks[today] ?? 0) + 1;
      ticked.add(today + step.id);
    };
    return step && { edit: tickStep(step.id, today), effect };
  },
  checkIn: async (_, { content }, { first, word }) => ({
    edit: checkingIn({ date: daysAgo(first), notes: `Private ${word}` }),
    effect: () => (content.checkIns[`Private ${word}`] = daysAgo(first)),
  }),
  async redate(app, { content: { checkIns } }, { first, second }) {
    const notes = Object.keys(checkIns)[first % Object.keys(checkIns).length];
    if (!notes) return;
    const month = await read(app, checkInsRecord(checkIns[notes].slice(0, 7)));
    const original = month.find((checkIn) => checkIn.notes === notes);
    const date = daysAgo(second * 3);
    return { edit: checkingIn({ date }, original), effect: () => (checkIns[notes] = date) };
  },
};
