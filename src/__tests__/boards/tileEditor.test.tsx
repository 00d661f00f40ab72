import { fireEvent, screen } from '@testing-library/react-native';

import { WORD_CLASSES } from '@/services/talk/wordClasses';

import { mediaFile, savedTiles, saveTileChanges } from '../../../test/arrange';
import {
  hearInTalk,
  openMyWords,
  photosAndClips,
  savedSlots,
  savedTile,
} from '../../../test/boardEditor';
import type { FakePhone } from '../../../test/fakePhone';
import { control, hasControl, tap, type, wait } from '../../../test/launchApp';

const giveJuiceFiles = (phone: FakePhone) =>
  saveTileChanges(phone, 'juice', {
    imagePath: mediaFile(phone, 'our cup', 'jpg'),
    audioPath: mediaFile(phone, 'juice please'),
  });

test('a tile with its picture and colour takes two taps and the word', async () => {
  const phone = await openMyWords();
  const before = await savedSlots(phone);
  await tap('Add tile');
  expect(screen.getByLabelText('Label')).toHaveProp('autoFocus', true);
  await type('Label', ' Mummy ');
  await tap('Save');

  expect(control('Mummy')).toBeSelected();
  expect(await savedSlots(phone)).toEqual({ ...before, Mummy: 12 });
  expect(await savedTile(phone, 'Mummy')).toMatchObject({
    imagePath: 'library/mum',
    color: WORD_CLASSES.people.fill,
  });
  expect(await hearInTalk(phone, 'Mummy')).toEqual(['Mummy']);
});

test('a name that only begins like a known word is saved with no picture, in the gap tapped', async () => {
  const phone = await openMyWords();
  await tap('Gap in row 4, column 3');
  await type('Label', 'Cat');
  expect(control('Picture: cat')).toBeChecked();
  await type('Label', 'Catriona');
  await tap('Save');
  expect(await savedTile(phone, 'Catriona')).toMatchObject({ imagePath: null, position: 14 });
});

test('typing never replaces a picture or colour that the parent chose, or that the tile had', async () => {
  const phone = await openMyWords();
  await tap('Add tile', 'Purple: questions', 'Picture library', 'People', 'Picture: dad');
  await type('Label', 'apple');
  await tap('Save', 'Add tile');
  await type('Label', 'cat');
  await tap('Picture: none');
  await type('Label', 'dog');
  await tap('Save', 'juice');
  await type('Label', 'milk');
  await tap('Save');

  expect(await savedTile(phone, 'apple')).toMatchObject({
    imagePath: 'library/dad',
    color: WORD_CLASSES.questions.fill,
  });
  expect(await savedTile(phone, 'dog')).toMatchObject({ imagePath: null });
  expect(await savedTile(phone, 'milk')).toMatchObject({ imagePath: 'library/juice', position: 3 });
});

test('the library is searched in the family’s own words, and says when it has nothing', async () => {
  await openMyWords();
  await tap('Add tile', 'Picture library');
  await type('Search pictures', 'xylozz');
  expect(screen.getByText('No picture for that')).toBeOnTheScreen();
  await type('Search pictures', 'LOO');
  await tap('Picture: toilet');
  expect(screen.queryByLabelText('Search pictures')).toBeNull();
  expect(control('Picture: toilet')).toBeChecked();
});

test('a label is 1 to 30 characters as a person counts them, in any script', async () => {
  const labels = ['👨‍👩‍👧'.repeat(30), 'ماء', 'पानी चाहिए', 'ジュース', '__proto__'];
  const phone = await openMyWords();
  await tap('Add tile');
  await type('Label', '   ');
  await tap('Save');
  expect(screen.getByText('Type the word for this tile.')).toBeOnTheScreen();
  for (const tooLong of ['a'.repeat(31), 'pasted by mistake '.repeat(5000)]) {
    await type('Label', tooLong);
    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
  }
  for (const label of labels) {
    await type('Label', label);
    await tap('Save', 'Add tile');
  }
  expect((await savedTiles(phone)).slice(12).map(({ label }) => label)).toEqual(labels);
});

test('a double tap on Save makes one tile', async () => {
  const phone = await openMyWords();
  await tap('Add tile');
  await type('Label', 'park');
  const save = control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await wait();
  expect(await savedTiles(phone)).toHaveLength(13);
  expect(hasControl('Add tile')).toBe(true);
});

test('leaving asks only when something has changed, and discarding deletes the new files', async () => {
  const phone = await openMyWords({ before: giveJuiceFiles });
  await tap(
    'juice',
    'Back',
    'juice',
    'Choose photo',
    'Record again',
    'Stop',
    'Back',
    'Keep editing',
  );
  expect(photosAndClips(phone)).toHaveLength(4);
  await tap('Back', 'Discard changes');
  expect(hasControl('Add tile')).toBe(true);
  expect(photosAndClips(phone)).toEqual(['media: juice please', 'media: our cup']);
});

test('a name is spelt as it sounds, and its label stays', async () => {
  const phone = await openMyWords();
  await tap('Add tile');
  await type('Label', 'Niamh');
  await type('Say it as', 'neev');
  await tap('Play', 'Save');
  expect(phone.heard()).toEqual(['neev']);
  expect(await hearInTalk(phone, 'Niamh')).toEqual(['neev']);
});

test('hiding the second tile of a row moves no other', async () => {
  const phone = await openMyWords();
  const before = await savedSlots(phone);
  await tap('want', 'Hide for now', 'Save');
  expect(hasControl('want, hidden')).toBe(true);
  expect(await savedSlots(phone)).toEqual(before);
  await hearInTalk(phone);
  expect(hasControl('want')).toBe(false);
});

test('without dragging, a tile swaps or moves to a gap, and those it passes stay', async () => {
  const phone = await openMyWords();
  const before = await savedSlots(phone);
  await tap('I');
  expect(control('Move left')).toBeDisabled();
  await tap('Move right', 'Move right', 'Move down');
  expect(screen.getByText('Swaps with “help” in row 2, column 3.')).toBeOnTheScreen();
  await tap('Save', 'stop', 'Move down', 'Save');
  expect(await savedSlots(phone)).toEqual({ ...before, I: 6, help: 0, stop: 13 });
});

test('a tile takes its photo and clip to another board', async () => {
  const phone = await openMyWords({ family: 'premium', before: giveJuiceFiles });
  await tap('juice', 'Move to another board', 'Feelings', 'Save');
  expect(screen.getByText('“juice” is now on “Feelings”.')).toBeOnTheScreen();
  expect(hasControl('Gap in row 1, column 4')).toBe(true);
  expect(await savedTile(phone, 'juice', 'Feelings')).toMatchObject({ position: 12 });
  expect(photosAndClips(phone)).toEqual(['media: juice please', 'media: our cup']);
});

test('a tile opens another board in Talk', async () => {
  const phone = await openMyWords({ family: 'premium' });
  await tap('more', 'Opens another board', 'Food', 'Save');
  await hearInTalk(phone);
  await tap(/^more/);
  expect(hasControl('banana')).toBe(true);
});

test('deleting a tile asks first, leaves a gap and deletes its files', async () => {
  const phone = await openMyWords({ before: giveJuiceFiles });
  const { juice, ...others } = await savedSlots(phone);
  await tap('juice', 'Take photo', 'Delete tile', 'Cancel');
  expect(await savedSlots(phone)).toEqual({ juice, ...others });
  await tap('Delete tile', 'Delete');
  expect(hasControl('Gap in row 1, column 4')).toBe(true);
  expect(await savedSlots(phone)).toEqual(others);
  expect(photosAndClips(phone)).toEqual([]);
});

test('an imported tile keeps its own colour and its long label through an edit', async () => {
  const label = 'I would like to go to the swimming pool';
  const phone = await openMyWords({
    before: (phone) => saveTileChanges(phone, 'go', { label, color: '#123ABC' }),
  });
  await tap(label, 'Green: actions', 'Its own colour', 'Hide for now', 'Save');
  expect(await savedTile(phone, label)).toMatchObject({ color: '#123ABC', hidden: true });
});

test('saving a tile writes no more for a family with 50 boards', async () => {
  const written = [];
  for (const family of ['premium', 'large'] as const) {
    const { disk } = await openMyWords({ family });
    await tap('Add tile');
    await type('Label', 'park');
    disk.writes.length = 0;
    await tap('Save');
    written.push(disk.writes.reduce((sum, { bytes }) => sum + bytes, 0));
  }
  expect(written[0]).toBeGreaterThan(0);
  expect(written[1]).toBe(written[0]);
});
