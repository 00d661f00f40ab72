import { screen } from '@testing-library/react-native';

import { addBoards } from '@/services/boards/edits';
import { boardsRecord } from '@/services/talk/records';

import { mediaFile, savedTiles, saveFirstBoard, saveTileChanges } from '../../../test/arrange';
import { importedSet, numberedBoard } from '../../../test/bigBoards';
import {
  hearInTalk,
  openBoards,
  openMyWords,
  photosAndClips,
  savedSlots,
} from '../../../test/boardEditor';
import type { FakePhone } from '../../../test/fakePhone';
import { control, hasControl, tap, type } from '../../../test/launchApp';

const savedNames = async (phone: FakePhone) =>
  (await phone.saved(boardsRecord)).map(({ name }) => name);

test('a new board opens ready for its first word, and can be renamed and left out of the tabs', async () => {
  const phone = await openBoards({ family: 'premium' });
  await tap('Add board', 'Save');
  expect(screen.getByText('Type a name for this board.')).toBeOnTheScreen();
  await type('Name', 'School');
  await tap('Columns: less', 'Rows shown at once: less', 'Save');
  expect(hasControl('Gap in row 2, column 3')).toBe(true);

  await tap('Board details');
  await type('Name', 'Park');
  await tap('Show as a tab', 'Save', 'Back');
  expect(hasControl('Park')).toBe(true);
  expect((await phone.saved(boardsRecord)).at(-1)).toMatchObject({
    name: 'Park',
    position: 5,
    columns: 3,
    rows: 2,
    imagePath: 'library/school',
    inTabs: false,
  });
});

test('changing the columns keeps each word’s place, and warns of any that must move', async () => {
  const phone = await openMyWords();
  await tap('Board details', 'Columns: less');
  expect(screen.getByText(/3 words will move .* “juice”, “toilet”, “hurt”/)).toBeOnTheScreen();
  await tap('Columns: more', 'Columns: more');
  expect(screen.queryByText(/will move|suits a tablet/)).toBeNull();
  await tap('Columns: more');
  expect(screen.getByText(/suits a tablet better/)).toBeOnTheScreen();
  expect(control('Show as a tab')).toBeDisabled();
  await tap('Save');
  expect(await savedSlots(phone)).toMatchObject({ I: 0, juice: 3, yes: 6, hurt: 15 });
});

test('boards are reordered without dragging, and go back if that cannot be saved', async () => {
  const phone = await openBoards({ family: 'premium' });
  await tap('Move Play', 'Move to top', 'Move down');
  phone.disk.full = true;
  await tap('Move to bottom');
  expect(screen.getByText('Number 2 of 5')).toBeOnTheScreen();
  expect(await savedNames(phone)).toEqual([
    'My words',
    'Play',
    'Feelings',
    'Food',
    'Out and about',
  ]);
});

test('deleting a board asks first and takes its tiles and files, and the samples can come back', async () => {
  const phone = await openMyWords({
    before: (phone) =>
      saveTileChanges(phone, 'go', { label: 'Bobo', audioPath: mediaFile(phone, 'Bobo') }),
  });
  await tap('Board details', 'Delete board', 'Cancel');
  expect(photosAndClips(phone)).toEqual(['media: Bobo']);
  await tap('Delete board', 'Delete');
  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
  expect(phone.disk.everything()).not.toContain('Bobo');

  await tap('Bring back the sample words', 'Bring back the sample words');
  expect(screen.getByText('The sample words are all on “My words” already.')).toBeOnTheScreen();
  expect(await savedTiles(phone)).toHaveLength(12);
  expect(await hearInTalk(phone, 'go')).toEqual(['go']);
});

test('missing sample words return to their own slots where they can, and move no other', async () => {
  const phone = await openBoards({
    async before(phone) {
      await saveTileChanges(phone, 'I', { label: 'Bobo' });
      await saveFirstBoard(phone, (tiles) => tiles.filter(({ label }) => label !== 'stop'));
    },
  });
  const before = await savedSlots(phone);
  await tap('Bring back the sample words');
  expect(await savedSlots(phone)).toEqual({ ...before, stop: 9, I: 12 });
});

test('an imported set is one entry that opens out, moves and is deleted as one', async () => {
  const phone = await openBoards({
    family: 'premium',
    before: (phone) => phone.save(addBoards(importedSet(3))),
  });
  expect(hasControl('Page 1')).toBe(false);
  await tap('Page 0, set of 3 boards');
  expect(control('Page 0, set of 3 boards')).toBeExpanded();
  expect(hasControl('Page 1')).toBe(true);

  await tap('Move Page 0', 'Move to top', 'Done');
  expect((await savedNames(phone)).slice(0, 4)).toEqual(['Page 0', 'Page 1', 'Page 2', 'My words']);
  await tap('Delete all 3 boards', 'Delete');
  expect(await savedNames(phone)).toHaveLength(5);
  expect(phone.disk.everything()).not.toContain('word 0');
});

test('every tile of a long board is reached a page at a time', async () => {
  await openBoards({
    family: 'premium',
    before: (phone) => phone.save(addBoards([numberedBoard('Long', 30, { columns: 2 })])),
  });
  await tap('Long');
  expect([hasControl('word 23'), hasControl('word 24')]).toEqual([true, false]);
  await tap('Later rows', 'word 24', 'Move up', 'Save');
  expect(screen.getByText('Rows 1–12 of 16')).toBeOnTheScreen();
  expect(control('word 24')).toBeSelected();
});

test('a board that cannot be read does not look empty', async () => {
  const phone = await openBoards({ family: 'premium' });
  phone.disk.beforeRead = () => Promise.reject(new Error('EIO'));
  await tap('Feelings');
  expect(screen.getByText('These words could not be read')).toBeOnTheScreen();
  phone.disk.beforeRead = () => {};
  await tap('Try again');
  expect(hasControl('happy')).toBe(true);
});
