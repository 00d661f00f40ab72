import { checkBackup, type CheckedBackup } from '@/services/backup/checkBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { PREMIUM } from '@/services/billing/plan';
import { boardValues, changeBoard } from '@/services/boards/boardForm';
import { deleteBoards, deleteTile, moveBoard, moveTile } from '@/services/boards/edits';
import { saveProfile, welcomeChild } from '@/services/family/profile';
import { changeSettings } from '@/services/family/settings';
import { setPin } from '@/services/lock/pin';
import type { Edit } from '@/services/records/transaction';
import { deleteCategory } from '@/services/routine/categoryForm';
import { valuesOf } from '@/services/routine/stepForm';
import { deleteStep, moveStep, saveStep, skipStep } from '@/services/routine/steps';
import { tickStep, untickStep } from '@/services/routine/ticks';
import { deleteAllContent, deleteTrackerData } from '@/services/settings/deletions';
import { boardsRecord } from '@/services/talk/records';
import { deleteCheckIn } from '@/services/tracker/edits';
import { checkInsRecord } from '@/services/tracker/records';
import { createJob } from '@/services/transfer/job';

import { FAMILY_PIN } from '../../dev/families/names';
import { documentOf } from '../boardFiles';
import { createFakePhone, type FakePhone } from '../fakePhone';
import { backUp } from '../transfers';
import { stateOf } from './audit';
import { copyOf, seedIds, start, type Running } from './bench';
import {
  addingBoard,
  addingStep,
  addingTile,
  boardNamed,
  changingTile,
  checkingIn,
  createHousehold,
  importSet,
  MONDAY,
  read,
  saveWithMedia,
  stepNamed,
  takePhoto,
  tileOn,
} from './household';

/** Happens whole or not at all. */
type Step = (app: Running) => Promise<unknown>;

export interface Operation {
  name: string;
  steps: Step[];
  isFirstRun?: boolean;
  /** For a privacy delete: what must be nowhere on the disk once it says that it is done. */
  traces?: RegExp;
}

let household: FakePhone;
let backup: CheckedBackup;

export async function prepareOperations() {
  jest.useFakeTimers({ now: MONDAY });
  household = await createHousehold();
  const other = await start(await createHousehold('Sam'));
  await operationNamed('deleting a set').steps[0](other);
  backup = await checkBackup(documentOf((await backUp(other.phone, true)).bytes), createJob());
}

const saving =
  (edit: (app: Running) => Edit | Promise<Edit>): Step =>
  async (app) =>
    app.records.commit(await edit(app));

const one = (name: string, step: Step): Operation => ({ name, steps: [step] });
const edit = (name: string, make: Parameters<typeof saving>[0]) => one(name, saving(make));

const juice = (app: Running) => tileOn(app, 'My words', 'juice');
const boardId = async (app: Running, name: string) => (await boardNamed(app, name)).id;
const stepId = async (app: Running, label: string) => (await stepNamed(app, label)).id;
const lateFebruary = async (app: Running) => (await read(app, checkInsRecord('2027-02')))[0];

const choosePin: Step = ({ device }) => setPin(device, FAMILY_PIN);
const welcome = saving(async (app) =>
  welcomeChild({ name: 'Sam', photoPath: await takePhoto(app, 'Sam') }, true),
);
const restore: Step = (app) => restoreBackup(app, backup, createJob());

export const OPERATIONS: Operation[] = [
  { name: 'first run', steps: [choosePin, welcome], isFirstRun: true },
  { name: 'restoring in first run', steps: [choosePin, restore], isFirstRun: true },
  one('changing the PIN', ({ device }) => setPin(device, '005566')),
  edit('changing a setting', () => changeSettings({ diagnosticsOptIn: false })),
  edit('replacing the child’s photo', async (app) =>
    saveProfile({ name: 'Otti', photoPath: await takePhoto(app, 'Otti') }),
  ),
  one('saving a tile with a photo and a clip', async (app) => {
    const place = { boardId: await boardId(app, 'Toys'), position: 4 };
    await saveWithMedia(app, 'ball', (media) => addingTile({ label: 'ball', ...place, ...media }));
  }),
  one('replacing a tile’s photo and clip', async (app) => {
    const tile = await juice(app);
    await saveWithMedia(app, 'squash', (media) => changingTile(tile, media));
  }),
  edit('moving a tile within its board', async (app) => moveTile(await juice(app), 0)),
  edit('moving a tile to another board', async (app) =>
    changingTile(await juice(app), { boardId: await boardId(app, 'Toys') }),
  ),
  edit('deleting a tile', async (app) => deleteTile(await juice(app))),
  edit('adding a board', () => addingBoard('School')),
  edit('changing a board’s columns', async (app) => {
    const board = await boardNamed(app, 'My words');
    return changeBoard(board, { ...boardValues(board), columns: 3 }, PREMIUM);
  }),
  edit('moving a board', async (app) =>
    moveBoard(await boardId(app, 'Toys'), await boardId(app, 'My words')),
  ),
  edit('deleting a board', async (app) => deleteBoards([await boardId(app, 'My words')])),
  edit('deleting a set', async (app) => {
    const boards = await read(app, boardsRecord);
    return deleteBoards(boards.filter(({ setId }) => setId).map(({ id }) => id));
  }),
  one('saving a step with a photo and a clip', (app) =>
    saveWithMedia(app, 'coat', (media) => addingStep({ label: 'Coat on', ...media })),
  ),
  one('replacing a step’s photo and clip', async (app) => {
    const step = await stepNamed(app, 'Shoes on');
    await saveWithMedia(app, 'boots', (media) =>
      saveStep(step.id, { ...valuesOf(step), ...media }, PREMIUM),
    );
  }),
  edit('moving a step', async (app) =>
    moveStep(await stepId(app, 'Shoes on'), await stepId(app, 'Wake up'), PREMIUM),
  ),
  edit('skipping a step', async (app) =>
    skipStep(await stepId(app, 'Shoes on'), '2027-03-01', PREMIUM),
  ),
  edit('deleting a step', async (app) => deleteStep(await stepId(app, 'Shoes on'))),
  edit('deleting a category', async (app) =>
    deleteCategory((await stepNamed(app, 'Wake up')).categoryId!),
  ),
  edit('ticking a step', async (app) => tickStep(await stepId(app, 'Breakfast'), '2027-03-01')),
  edit('undoing a tick', async (app) => untickStep(await stepId(app, 'Wake up'), '2027-03-01')),
  edit('saving a check-in', () => checkingIn({ date: '2027-01-31', mood: 4 })),
  edit('moving a check-in to another month', async (app) =>
    checkingIn({ date: '2027-03-01' }, await lateFebruary(app)),
  ),
  edit('deleting a check-in', async (app) => deleteCheckIn(await lateFebruary(app))),
  one('importing a set', (app) => importSet(app, 'Beach')),
  one('restoring a backup', restore),
  {
    name: 'deleting the tracker’s data',
    steps: [({ device, records }) => deleteTrackerData(device.files, records)],
    traces: /Private/,
  },
  {
    name: 'deleting all content',
    steps: [({ device, records }) => deleteAllContent(device.files, records)],
    traces: /Private|Ottoline|teddy|Shoes|photo of|clip of/,
  },
];

export const operationNamed = (wanted: string) => OPERATIONS.find(({ name }) => name === wanted)!;

/** The app, open on a phone of its own, from which any operation will give the same ids. */
export async function readyFor(operation?: Operation) {
  const app = await start(copyOf(operation?.isFirstRun ? createFakePhone() : household));
  seedIds(1000);
  return app;
}

/** The state before an operation and after each of its steps, where nothing goes wrong. */
export async function rehearse(operation: Operation) {
  const app = await readyFor(operation);
  const look = async () => stateOf(await start(copyOf(app.phone)));
  const states = [await look()];
  seedIds(1000);
  for (const step of operation.steps) {
    await step(app);
    states.push(await look());
    expect(states.at(-1)).not.toEqual(states.at(-2));
  }
  return states;
}
