import { PREMIUM } from '@/services/billing/plan';
import { boardValues, createBoard } from '@/services/boards/boardForm';
import { addBoards } from '@/services/boards/edits';
import { changeTile, createTile, tileValues, type TileValues } from '@/services/boards/tileForm';
import { logFault } from '@/services/diagnostics/log';
import { welcomeChild } from '@/services/family/profile';
import { draftRecord } from '@/services/family/records';
import { changeSettings } from '@/services/family/settings';
import { readBoards } from '@/services/import/readBoards';
import { setPin } from '@/services/lock/pin';
import { receiveClip, receivePhoto } from '@/services/media/inbox';
import type { SavedRecord } from '@/services/records/SavedRecord';
import type { Edit } from '@/services/records/transaction';
import { newStep } from '@/services/routine/blanks';
import { routineRecord } from '@/services/routine/records';
import { valuesOf } from '@/services/routine/stepForm';
import { saveStep } from '@/services/routine/steps';
import { tickStep } from '@/services/routine/ticks';
import { newBoard, newTile } from '@/services/talk/blanks';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { saveCheckIn } from '@/services/tracker/edits';
import { formValues, type CheckInValues } from '@/services/tracker/form';
import { createJob } from '@/services/transfer/job';
import type { Tile } from '@/types/talk';
import type { CheckIn } from '@/types/tracker';

import { ACCOUNTS } from '../../dev/FakeBillingService';
import { FAMILY_PIN } from '../../dev/families/names';
import { documentOf, picnicSet } from '../boardFiles';
import { createFakePhone } from '../fakePhone';
import { seedIds, start, type Running } from './bench';

export const MONDAY = new Date(2027, 2, 1, 8);

type Media = Pick<Tile, 'imagePath' | 'audioPath'>;

export const read = <T>({ records }: Running, record: SavedRecord<T>) =>
  records.look((saved) => saved.read(record));

export const boardNamed = async (app: Running, name: string) =>
  (await read(app, boardsRecord)).find((board) => board.name === name)!;

export async function tileOn(app: Running, boardName: string, label: string) {
  const tiles = await read(app, tilesRecord((await boardNamed(app, boardName)).id));
  return tiles.find((tile) => tile.label === label)!;
}

export const stepNamed = async (app: Running, label: string) =>
  (await read(app, routineRecord)).steps.find((step) => step.label === label)!;

export async function takePhoto({ device, phone }: Running, subject: string) {
  phone.world.photo = `photo of ${subject}`;
  return receivePhoto(device, (await device.camera.pick('camera'))!);
}

function recordClip({ device, phone }: Running, subject: string) {
  phone.disk.temporary.set('file:///cache/recording', `clip of ${subject}`);
  return receiveClip(device, 'file:///cache/recording');
}

export function parkForm({ store }: Running, values: Record<string, unknown>) {
  store.getState().keepDraft({ routes: [{ name: 'ParentHome' }], values });
  return store.getState().parkDraft();
}

/** Makes the writes of a form in which the parent takes a photo, records a clip and saves. */
export async function saveWithMedia(app: Running, subject: string, edit: (media: Media) => Edit) {
  const imagePath = await takePhoto(app, subject);
  await parkForm(app, { imagePath });
  const media = { imagePath, audioPath: await recordClip(app, subject) };
  await parkForm(app, media);
  await app.records.commit(async (transaction) => {
    await edit(media)(transaction);
    await transaction.remove(draftRecord);
  });
  await app.store.getState().dropDraft();
}

export function addingTile(details: Parameters<typeof newTile>[0], plan = PREMIUM) {
  const tile = newTile(details);
  return createTile(tile, tileValues(tile), plan);
}

export const changingTile = (tile: Tile, changes: Partial<TileValues>, plan = PREMIUM) =>
  changeTile(tile, { ...tileValues(tile), ...changes }, plan);

export function addingBoard(name: string, plan = PREMIUM) {
  const board = newBoard({ name, position: 0, columns: 3 });
  return createBoard(board, boardValues(board), plan);
}

export const addingStep = (details: Parameters<typeof newStep>[0], plan = PREMIUM) =>
  saveStep(undefined, valuesOf(newStep(details)), plan);

export const checkingIn = (changes: Partial<CheckInValues>, original?: CheckIn) =>
  saveCheckIn(
    { ...formValues(original, '2027-03-01'), ...changes },
    { tags: [], challenges: [], helps: [] },
    original,
  );

export async function importSet(app: Running, name: string) {
  const set = await readBoards(app, documentOf(picnicSet(name)), createJob());
  await app.records.commit(addBoards(set.boards)).finally(set.release);
}

/** A small paying family with one of everything, made by the app's own edits. */
export async function createHousehold(child = 'Ottoline') {
  seedIds(child.length);
  const phone = createFakePhone();
  phone.billing.account = ACCOUNTS.subscribed;
  const app = await start(phone);
  const commit = (edit: Edit) => {
    jest.setSystemTime(Date.now() + 1);
    return app.records.commit(edit);
  };

  await setPin(phone.device, FAMILY_PIN);
  await commit(welcomeChild({ name: child, photoPath: await takePhoto(app, child) }, true));
  await app.store.getState().refreshEntitlement();
  await commit(changeSettings({ diagnosticsOptIn: true }));
  await commit(logFault('clip', null));
  const juice = await tileOn(app, 'My words', 'juice');
  await saveWithMedia(app, 'juice', (media) => changingTile(juice, media));
  await commit(addingBoard('Toys'));
  const boardId = (await boardNamed(app, 'Toys')).id;
  await saveWithMedia(app, 'teddy', (media) =>
    addingTile({ boardId, label: 'teddy', position: 1, ...media }),
  );
  await saveWithMedia(app, 'shoes', (media) => addingStep({ label: 'Shoes on', ...media }));
  await commit(tickStep((await stepNamed(app, 'Wake up')).id, '2027-03-01'));
  await importSet(app, 'Picnic');
  await commit(checkingIn({ date: '2027-02-27', notes: 'Private: a hard night' }));
  await commit(checkingIn({ notes: 'Private: upset at the gate' }));
  return phone;
}
