import type { Tour } from '.';
import { importedSet, numberedBoard } from '../../bigBoards';
import { openWithBoards } from '../storeBoards';

const LONGEST = 'Grandmother Wilhelmina’s house';

export const tileEditor: Tour = async (app, scene) => {
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Boards', 'My words');
  await scene('board');
  await app.tap('Add tile', 'Save');
  await scene('tile-new-no-label');
  await app.type('Label', 'ball');
  await scene('tile-new');
  await app.tap('Picture library', 'Feelings');
  await scene('picture-library');
  await app.type('Search pictures', 'xylozz');
  await scene('picture-library-no-match');
  await app.type('Search pictures', 'grandma');
  await app.tap('Picture: grandma');
  await app.type('Label', LONGEST);
  await app.tap('Record');
  await app.control('Stop').waitFor();
  await scene('tile-recording');
  await app.tap('Back');
  await scene('tile-unsaved');
  await app.tap('Keep editing', 'Hide for now', 'Opens another board');
  await scene('tile-choose-board');
  await app.tap('Food', 'Save');
  await app.control('Add tile').waitFor();
  await scene('board-marked');
  await app.tap('want', 'Orange: things');
  await scene('tile-colour');
  await app.tap('Move right');
  await app.control('Delete tile').scrollIntoViewIfNeeded();
  await scene('tile-options');
  await app.tap('Delete tile');
  await scene('tile-delete');
};

export const boardList: Tour = async (app, scene) => {
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Boards');
  await scene('boards');
  await app.tap('Move Feelings');
  await scene('boards-move');
  await app.tap('Done', 'Add board');
  await app.type('Name', LONGEST);
  await scene('board-new');
  await app.tap('Columns: more', 'Columns: more');
  await scene('board-for-tablet');
  await app.tap('Save');
  await app.control('Add tile').waitFor();
  await scene('board-empty');
  await app.tap('Back', 'My words', 'Board details', 'Columns: less');
  await app.control('Delete board').scrollIntoViewIfNeeded();
  await scene('board-fewer-columns');

  await app.open('family=demo');
  await app.unlock();
  await app.tap('Boards', 'Add board');
  await app.control('Subscribe').waitFor();
  await scene('subscription-at-limit');
  await app.tap('Back', 'My words', 'Board details', 'Delete board');
  await scene('board-delete');
  await app.tap('Delete');
  await app.page.getByText('No boards yet').waitFor();
  await scene('boards-empty');
  await app.tap('Back', 'Back to Kid mode', 'Talk');
  await app.page.getByText('No words yet').waitFor();
  await scene('talk-empty');
};

export const boardsGrownAndLapsed: Tour = async (app, scene) => {
  await openWithBoards(app, [numberedBoard('Wide', 300, { columns: 14 }), ...importedSet(40)]);
  await app.unlock();
  await app.tap('Boards', 'Page 0, set of 40 boards');
  await scene('boards-set');
  await app.tap('Wide', 'Later rows');
  await scene('board-wide');

  await app.open('family=premium&billing=lapsed');
  await app.unlock();
  await app.tap('Boards', 'Page 0, set of 40 boards');
  await scene('boards-lapsed');
  await app.tap('Page 1', 'Board details');
  await scene('board-details-read-only');
  await app.tap('Back');
  await scene('board-read-only');
  await app.tap('word 0, read-only');
  await scene('tile-read-only');
};
