import type { Tour } from '.';

const LONGEST = 'Grandmother’s wholemeal muffin';

export const readyBoards: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Boards', 'Ready-made boards');
  await scene('ready-boards-demo');
  await app.tap('Core words');
  await scene('ready-board-core');

  await app.open('family=premium');
  await app.unlock();
  await app.tap('Boards', 'Ready-made boards', 'Add Senses');
  await app.page.getByText('Added', { exact: true }).waitFor();
  await scene('ready-boards-added');
  await app.tap('Senses');
  await scene('ready-board-added');
};

export const addMany: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Boards', 'My words', 'Add many', 'Review tiles');
  await scene('add-many-empty');
  await app.type('Words', 'juice, more');
  await app.tap('Review tiles');
  await scene('add-many-nothing-new');
  await app.tap('Change the list');
  const list = `Mum, jump, happy, ${LONGEST}, Zebedee, please, ball`;
  await app.type('Words', list);
  await scene('add-many');
  await app.tap('Review tiles', 'happy');
  await scene('add-many-review');
  await app.tap('Change picture: ball');
  await scene('add-many-picture');
  await app.tap('Cancel', 'Back');
  await app.type('Words', `${list}, juice, mum, ${LONGEST} with jam, cat, dog, pig, hen`);
  await app.tap('Review tiles');
  await scene('add-many-left-out');
};

export const findWord: Tour = async (app, scene) => {
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Boards', 'Out and about', 'Add many');
  await app.type('Words', LONGEST);
  await app.tap('Review tiles', 'Add 1 tile');
  await app.control('Add tile').waitFor();
  await app.tap('Back', 'Find a word');
  await scene('find-word');
  await app.type('Word', 'xylophone');
  await scene('find-word-nothing');
  await app.type('Word', 'gra');
  await app.control('grapes, on Food').waitFor();
  await scene('find-word-results');
};

export const touchAids: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Touch aids');
  await scene('touch-aids');
  await app.tap('more', 'Hold to select');
  await scene('touch-aids-hold');
  await app.tap('Ignore repeats', 'Rest for: more');
  await scene('touch-aids-repeats');
};
