import { fireEvent, screen } from '@testing-library/react-native';

import { deleteBoards } from '@/services/boards/edits';
import { settingsRecord } from '@/services/family/records';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { WORD_CLASSES } from '@/services/talk/wordClasses';

import { savedTiles, saveFirstBoard, saveTileChanges } from '../../../test/arrange';
import {
  control,
  hasControl,
  launchApp,
  sentence,
  setPresence,
  tap,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

async function open(path, family, before) {
  const phone = await launchApp({ family, before });
  await unlock();
  await tap(...path);
  return phone;
}

const heading = (name) => screen.queryByRole('heading', { name });
const boardNames = async (phone) => (await phone.saved(boardsRecord)).map(({ name }) => name);

describe('ready-made boards', () => {
  const PATH = ['Boards', 'Ready-made boards'];

  const keepBoards = (count) => async (phone) =>
    phone.save(deleteBoards((await phone.saved(boardsRecord)).slice(count).map(({ id }) => id)));

  test('a preview speaks, and the board it adds is the one that the child gets', async () => {
    const phone = await open([...PATH, 'Senses', 'too loud'], 'premium', keepBoards(1));
    expect(phone.heard()).toEqual(['too loud']);
    expect(await boardNames(phone)).not.toContain('Senses');

    await tap('Add this board');
    expect(screen.getByText('Added')).toBeOnTheScreen();
    expect((await savedTiles(phone, 'Senses'))[4]).toMatchObject({
      label: 'too loud',
      position: 4,
      imagePath: 'library/too-loud',
      color: WORD_CLASSES.describing.fill,
    });
    await tap('Back', 'Back', 'Back', 'Back to Kid mode', 'Talk', 'Senses', 'I', 'want', 'quiet');
    expect(sentence()).toEqual(['I', 'want', 'quiet']);
  });

  test('a double tap adds one, under a name of its own, and a full disk adds none', async () => {
    const phone = await open(PATH, 'premium');
    const before = await boardNames(phone);
    phone.disk.full = true;
    await tap('Add Play');
    expect(screen.getByText(/storage on this device may be full/)).toBeOnTheScreen();
    phone.disk.full = false;
    expect(await boardNames(phone)).toEqual(before);

    fireEvent.press(control('Add Play'));
    await tap('Add Play');
    expect(await boardNames(phone)).toEqual([...before, 'Play 2']);
    expect(hasControl('Add Play')).toBe(false);
  });

  test('the demo takes one board of up to 20 tiles, and any other opens Subscription', async () => {
    const phone = await open(PATH, 'demo', keepBoards(0));
    await tap('Add Core words');
    expect(heading('Subscription')).toBeOnTheScreen();
    await tap('Back', 'Add Feelings', 'Add People');
    expect(heading('Subscription')).toBeOnTheScreen();
    expect(await boardNames(phone)).toEqual(['Feelings']);
    expect(await savedTiles(phone)).toHaveLength(20);
  });
});

describe('Add many', () => {
  const PATH = ['Boards', 'My words', 'Add many'];

  async function review(text) {
    await type('Words', text);
    await tap('Review tiles');
  }

  test('the reviewed words fill the gaps, and no word that was there moves', async () => {
    const phone = await open(PATH, 'demo', (phone) =>
      saveFirstBoard(phone, (tiles) => tiles.filter(({ label }) => label !== 'juice')),
    );
    const before = await savedTiles(phone);
    await review(' ,\n');
    expect(screen.getByText('Type or paste at least one word.')).toBeOnTheScreen();

    await review('1. jump\r\n2. Help\r\n3. Biggles\r\n4. cat\r\n5. ball');
    expect(screen.getByText('Already on this board: “Help”')).toBeOnTheScreen();
    await tap('cat', 'Change picture: ball', 'Picture: none', 'Change picture: Biggles');
    await type('Search pictures', 'rabbit');
    await tap('Picture: rabbit');
    expect(await savedTiles(phone)).toEqual(before);

    await tap('Add 3 tiles');
    const after = await savedTiles(phone);
    expect(after).toEqual(expect.arrayContaining(before));
    expect(after.filter(({ isSample }) => !isSample)).toMatchObject([
      { label: 'jump', position: 3, imagePath: 'library/jump', color: WORD_CLASSES.actions.fill },
      { label: 'Biggles', position: 12, imagePath: 'library/rabbit' },
      { label: 'ball', position: 13, imagePath: null },
    ]);
    expect(heading('My words')).toBeOnTheScreen();
  });

  test('the demo stops at 20 tiles, and a failed save adds none and keeps the list', async () => {
    const phone = await open(PATH, 'demo');
    await review('cat, dog, pig, hen, cow, fox, owl, bee, ant, bat');
    expect(screen.getByText(/free demo holds 20 tiles: “ant”, “bat”/)).toBeOnTheScreen();
    await tap('See Subscription');
    expect(heading('Subscription')).toBeOnTheScreen();

    await tap('Back');
    phone.disk.full = true;
    await tap('Add 8 tiles');
    expect(screen.getByText(/storage on this device may be full/)).toBeOnTheScreen();
    phone.disk.full = false;
    expect(await savedTiles(phone)).toHaveLength(12);
    await tap('Add 8 tiles');
    expect(await savedTiles(phone)).toHaveLength(20);
  });

  test('a review is waiting after the lock, and is not dropped without a question', async () => {
    const phone = await open(PATH, 'demo');
    await review('cat, dog');
    await tap('dog');
    await setPresence(phone, 'background');
    await setPresence(phone, 'active');
    await unlock();
    expect(control('cat')).toBeChecked();
    expect(control('dog')).not.toBeChecked();

    await tap('Back', 'Back', 'Keep editing');
    expect(screen.getByLabelText('Words')).toHaveDisplayValue('cat, dog');
  });
});

describe('Find a word', () => {
  const PATH = ['Boards', 'Find a word'];

  test('finds a hidden tile by what it says, tells where it is, and opens its board', async () => {
    await open(PATH, 'premium', (phone) =>
      saveTileChanges(phone, 'juice', { hidden: true, spokenAs: 'Orange squash' }),
    );
    await type('Word', 'xylophone');
    expect(screen.getByText('No tile has that word')).toBeOnTheScreen();

    await type('Word', 'oranges');
    expect(screen.getByText('2 tiles found')).toBeOnTheScreen();
    expect(control('juice, on My words')).toHaveTextContent(
      /Hidden on “My words”, row\s1, column\s4\sSays “Orange squash”/,
    );
    await tap('orange, on Food');
    expect(heading('Food')).toBeOnTheScreen();
  });

  test('with 2,000 tiles, typing reads nothing and draws only the first results', async () => {
    const phone = await open(PATH, 'large');
    phone.disk.reads.length = 0;
    await type('Word', 's');
    expect(screen.getByText(/^\d{3} tiles found$/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, on /).length).toBeLessThan(30);
    expect(phone.disk.reads).toEqual([]);
  });

  test('a board that cannot be read is owned up to, and the others are searched', async () => {
    await open(PATH, 'premium', async (phone) => {
      const food = (await phone.saved(boardsRecord)).find(({ name }) => name === 'Food');
      phone.disk.beforeRead = (target) => {
        if (target.includes(tilesRecord(food.id).key)) throw new Error('I/O error');
      };
    });
    await wait(2000);
    await type('Word', 'juice');
    expect(screen.getByText(/^1 board could not be searched/)).toBeOnTheScreen();
    expect(hasControl('juice, on My words')).toBe(true);
  });
});

describe('the Touch aids screen', () => {
  const PATH = ['Settings', 'Touch aids'];

  test('all start off, and hold to select and select on touch turn each other off', async () => {
    const phone = await open(PATH, 'demo');
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);

    await tap('Select on touch', 'Hold to select', ...Array(3).fill('Hold for: less'));
    expect(screen.getByText('0.2 seconds')).toBeOnTheScreen();
    expect(control('Hold for: less')).toBeDisabled();
    expect(await phone.saved(settingsRecord)).toMatchObject({ holdMs: 200, selectOnTouch: false });

    await tap('Select on touch');
    expect(control('Hold to select')).not.toBeChecked();
    expect(await phone.saved(settingsRecord)).toMatchObject({ holdMs: 0, selectOnTouch: true });
  });

  test('the tiles to try obey an aid at once, and leave the child’s sentence alone', async () => {
    const phone = await open([...PATH, 'want', 'want'], 'demo');
    expect(screen.getByText('Said “want” 2 times')).toBeOnTheScreen();
    await wait(1000);
    await tap('Ignore repeats', 'more', 'more', 'more');
    await wait(1000);
    expect(phone.heard()).toEqual(['want', 'want', 'more']);

    await tap('Back', 'Back', 'Back to Kid mode', 'Talk');
    expect(sentence()).toEqual([]);
  });
});
