import { screen } from '@testing-library/react-native';

import { IDLE_MS } from '@/services/lock/unlockWatch';
import { boardsRecord } from '@/services/talk/records';

import { mediaFile, saveTileChanges } from '../../../test/arrange';
import { bytesOf, chainOfBoards, dot, picnicSet } from '../../../test/boardFiles';
import {
  control,
  hasControl,
  launchApp,
  sentence,
  setPresence,
  tap,
  unlock,
  wait,
} from '../../../test/launchApp';
import { filesIn, slowDown } from '../../../test/transfers';

async function pick(content: unknown, { family = 'premium', msPerFile = 0 } = {}) {
  const phone = await launchApp({ family });
  phone.world.document = content ? { name: 'Picked.obz', bytes: bytesOf(content) } : null;
  await unlock();
  if (msPerFile) slowDown(phone, 'inbox', msPerFile);
  await tap('Boards', 'Import boards');
  return phone;
}

const isSaved = async (phone) => (await phone.saved(boardsRecord)).some(({ setId }) => setId);
const longSet = () => chainOfBoards(2, () => dot('red'));

test('a parent sees what a set holds and adds it, and the child talks across its boards', async () => {
  const phone = await pick(picnicSet());
  screen.getByText('2 boards with 8 tiles, as one new tab');
  screen.getByText(/^1 spelling key/);
  expect(await isSaved(phone)).toBe(false);

  await tap('Add these boards');
  screen.getByRole('heading', { name: 'Picnic' });
  expect(hasControl('Add tile')).toBe(true);
  await tap('Back');
  screen.getByRole('heading', { name: 'Boards' });
  expect(filesIn(phone, 'inbox')).toEqual([]);
  expect(filesIn(phone, 'media')).toHaveLength(2);

  await launchApp({ phone, size: { width: 1180, height: 820 } });
  await tap('Talk', 'Picnic', 'we', 'like', 'fruit', 'cherry');
  expect(sentence()).toEqual(['we', 'like', 'cherry']);
});

test('a parent who picks a set again is told that the first one stays', async () => {
  await pick(picnicSet());
  expect(screen.queryByText(/already have/)).toBeNull();
  await tap('Add these boards', 'Back', 'Import boards');
  expect(screen.getByText(/already have a board with this name/)).toBeVisible();
});

test('in the demo the set is shown, and adding it opens Subscription', async () => {
  const phone = await pick(picnicSet(), { family: 'demo' });
  screen.getByText(/^2 boards/);
  await tap('Add these boards');
  screen.getByRole('heading', { name: 'Subscription' });
  expect(await isSaved(phone)).toBe(false);
});

test('after closing the picker or picking a wrong file, the parent can choose again', async () => {
  const phone = await pick(null);
  expect(screen.queryByRole('alert')).toBeNull();
  phone.world.document = { name: 'Half.obz', bytes: picnicSet().slice(0, 300) };
  await tap('Choose a file');
  expect(screen.getByRole('alert')).toHaveTextContent(/cut short/);
  phone.world.document = { name: 'Whole.obz', bytes: picnicSet() };
  await tap('Choose a file', 'Choose another file');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(filesIn(phone, 'inbox')).toHaveLength(2);
});

test.each([
  ['Cancel', 'reading', () => tap('Cancel')],
  ['Back', 'reading', () => tap('Back')],
  ['the lock', 'reading', (phone) => setPresence(phone, 'background')],
  ['Back', 'the preview', () => tap('Back')],
  ['the lock', 'the preview', (phone) => setPresence(phone, 'background')],
])('%s during %s leaves nothing behind', async (_, stage, leave) => {
  const phone = await pick(longSet(), { msPerFile: 1000 });
  await wait(stage === 'reading' ? 5000 : 60_000);
  expect(hasControl('Add these boards')).toBe(stage === 'the preview');
  expect(filesIn(phone, 'inbox')).not.toEqual([]);

  await leave(phone);
  await wait(60_000);
  expect(filesIn(phone, 'inbox')).toEqual([]);
  expect(phone.world.keptAwake).toBe(0);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await isSaved(phone)).toBe(false);
});

test('the lock falling during the last step loses no picture', async () => {
  const phone = await pick(longSet());
  slowDown(phone, 'inbox');
  await tap('Add these boards');
  expect(control('Cancel')).toBeDisabled();
  await setPresence(phone, 'background');
  await wait(120_000);
  expect(filesIn(phone, 'media')).toHaveLength(28);
  expect(await isSaved(phone)).toBe(true);
});

test('a long import shows progress, keeps the screen on and does not count as idle', async () => {
  const phone = await pick(longSet(), { msPerFile: 12_000 });
  await wait(IDLE_MS + 1000);
  expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(80);
  expect(phone.world.keptAwake).toBe(1);
  await wait(60_000);
  expect(hasControl('Add these boards')).toBe(true);
});

test('on a full disk nothing is added, and the same tap works once there is room', async () => {
  const phone = await pick(picnicSet());
  phone.disk.full = true;
  await tap('Add these boards');
  expect(screen.getByRole('alert')).toHaveTextContent(/No boards were added.*full/);
  phone.disk.full = false;
  await tap('Add these boards');
  expect(await isSaved(phone)).toBe(true);
});

test.each([
  '<svg><g></svg>',
  '<svg><rect style="broken"/></svg>',
  '<svg><polygon points="1" transform="("/></svg>',
])('a tile whose drawing has become %s still speaks', async (drawing) => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launchApp({
    family: 'demo',
    before: (phone) =>
      saveTileChanges(phone, 'want', { imagePath: mediaFile(phone, drawing, 'svg') }),
  });
  await tap('Talk', 'want');
  expect(phone.heard()).toEqual(['want']);
  complaints.mockRestore();
});
