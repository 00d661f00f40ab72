import { summarise } from '@/services/import/summary';

import { linkTo, obf, picnicSet, zipOf } from '../../../test/boardFiles';
import { importBoards } from '../../../test/transfers';

const places = (tiles) => tiles.map(({ position, label }) => `${position} ${label}`);
const tileFrom = async (button: object, more?: object) =>
  (await importBoards(obf('Board', [[button]], more))).tiles[0];

describe('places', () => {
  test('a board keeps its size, and each button its place and the gaps around it', async () => {
    const { boards, tiles } = await importBoards(
      obf('Snacks', [
        [null, 'a', null],
        ['b', null, 'c'],
        [null, null, null],
      ]),
    );
    expect(boards).toMatchObject([{ name: 'Snacks', columns: 3, rows: 3, inTabs: true }]);
    expect(places(tiles)).toEqual(['1 a', '3 b', '5 c']);
  });

  test('ids match as numbers or text, rows may be ragged, and sizes may be text', async () => {
    const { boards, tiles, tally } = await importBoards({
      buttons: [{ id: 0, label: 'a' }, null, { id: '1', label: 7 }, { id: 2, label: 'spare' }],
      grid: { rows: '2', columns: '3', order: [['0'], ['nobody', 1]] },
    });
    expect(boards).toMatchObject([{ name: 'Picked', columns: 3, rows: 2 }]);
    expect(places(tiles)).toEqual(['0 a', '4 7']);
    expect(tally.unplacedButtons).toBe(1);
  });

  test('a grid that understates its size loses no button', async () => {
    const board = obf('Board', [['a', 'b', 'c']]);
    const { tiles } = await importBoards({ ...board, grid: { ...board.grid, columns: 2 } });
    expect(places(tiles)).toEqual(['0 a', '1 b', '2 c']);
  });

  test('buttons that share an id each get their turn', async () => {
    const buttons = ['a', 'b'].map((label) => ({ id: 1, label }));
    const { tiles } = await importBoards({ buttons, grid: { order: [[1, 1]] } });
    expect(places(tiles)).toEqual(['0 a', '1 b']);
  });

  test('with no grid, buttons go in reading order, also from an object keyed by id', async () => {
    const { tiles } = await importBoards({
      buttons: {
        x: { label: 'c', top: 0.5, left: 0 },
        y: { label: 'b', top: 0, left: 0.5 },
        z: { label: 'a', top: 0, left: 0 },
      },
    });
    expect(places(tiles)).toEqual(['0 a', '1 b', '2 c']);
  });

  test('a very long board keeps every row, on further pages', async () => {
    const rows = Array.from({ length: 30 }, (_, row) => [`row ${row}`, null]);
    const { boards, tiles } = await importBoards(obf('Long', rows));
    expect(boards[0].rows).toBe(24);
    expect(places(tiles).at(-1)).toBe('58 row 29');
  });
});

describe('words', () => {
  const LONG = 'Could I please have some more apple juice';

  test.each([
    [{ label: ' hot\n dog ' }, 'hot dog', null],
    [{ label: 'Cafe\u0301' }, 'Café', null],
    [{ label: 'hi', vocalization: 'Hello there' }, 'hi', 'Hello there'],
    [{ vocalization: 'Hello' }, 'Hello', null],
    [{ label: LONG }, 'Could I please have some more…', LONG],
    [{ label: '__proto__' }, '__proto__', null],
    [{ label: ':)', vocalization: ':)' }, ':)', null],
  ])('%j', async (button, label, spokenAs) => {
    expect(await tileFrom(button)).toMatchObject({ label, spokenAs });
  });

  test('a label that is a key takes its words from the board’s own language', async () => {
    const strings = { en: { ':time': 'time' }, de: { ':time': 'Zeit' } };
    expect((await tileFrom({ label: ':time' }, { locale: 'de-AT', strings })).label).toBe('Zeit');
  });

  test('a board may begin with a byte order mark', async () => {
    const { tiles } = await importBoards(`\uFEFF${JSON.stringify(obf('Board', [['a']]))}`);
    expect(places(tiles)).toEqual(['0 a']);
  });

  test.each([
    [{ hidden: true }, true],
    [{ hidden: 'true' }, true],
    [{ ext_cboard_hidden: true }, true],
    [{ hidden: 'false' }, false],
    [{ hidden: null }, false],
  ])('%j is hidden: %s', async (button, hidden) => {
    expect((await tileFrom({ label: 'a', ...button })).hidden).toBe(hidden);
  });

  test.each([
    ['rgb(255, 0, 0)', '#FF0000'],
    ['rgba(0,0,255,0.2)', '#CCCCFF'],
    ['#fa0', '#FFAA00'],
    ['FFAA00', '#FFAA00'],
    ['Pink', '#FFC0CB'],
    ['transparent', '#FFFFFF'],
    ['no such colour', '#FFFFFF'],
    [null, '#FFFFFF'],
  ])('the colour %s is %s', async (background_color, color) => {
    expect((await tileFrom({ label: 'a', background_color })).color).toBe(color);
  });

  test('spelling keys, controls and empty buttons leave gaps, and are counted', async () => {
    const { tiles, tally } = await importBoards(
      obf('Keys', [
        [
          { label: 'a', action: '+a' },
          { label: 'space', action: ':space' },
          { label: 's', vocalization: '+s' },
        ],
        [{ label: 'Clear', actions: [':clear'] }, { label: ' ' }, 'yes'],
      ]),
    );
    expect(places(tiles)).toEqual(['5 yes']);
    expect(tally).toMatchObject({ spellingKeys: 3, controlKeys: 1, blankButtons: 1 });
  });
});

describe('sets', () => {
  test('a set is one tab, with its other boards behind their links', async () => {
    const { boards, tiles, tally } = await importBoards(picnicSet());
    expect(boards).toMatchObject([
      { name: 'Picnic', inTabs: true, setId: expect.any(String) },
      { name: 'Fruit', inTabs: false, setId: boards[0].setId },
    ]);
    expect(tiles.filter((tile) => tile.linkBoardId)).toMatchObject([
      { label: 'fruit', linkBoardId: boards[1].id },
    ]);
    expect(summarise(2, tally).leftOut).toEqual([
      expect.stringMatching(/^1 spelling key/),
      expect.stringMatching(/^1 web picture/),
      expect.stringMatching(/^1 link to a board/),
    ]);
  });

  test.each([
    [{ id: 7 }],
    [{ id: 'listed' }],
    [{ id: '7', path: 'moved.obf' }],
    [{ path: './boards/My food.obf' }],
    [{ path: '/Boards//my%20food.obf' }],
    [{ path: 'boards\\My food.obf' }],
    [{ path: 'My food.obf' }],
  ])('the link %j finds its board', async (load_board) => {
    const { boards, tiles } = await importBoards(
      zipOf({
        'manifest.json': {
          root: 'boards/top.obf',
          paths: { boards: { listed: 'boards/My food.obf' } },
        },
        'boards/top.obf': obf('Top', [[{ label: 'food', load_board }]]),
        'boards/My food.obf': obf('Food', [['egg']], { id: 7 }),
      }),
    );
    expect(tiles[0].linkBoardId).toBe(boards[1].id);
  });

  test('a link with no label takes its board’s name, and is hidden if that board is missing', async () => {
    const { tiles } = await importBoards(
      zipOf({
        'top.obf': obf('Top', [[linkTo('', 'food.obf'), linkTo('', 'gone.obf')]]),
        'food.obf': obf('Food', [['egg']]),
      }),
    );
    expect(tiles).toMatchObject([
      { label: 'Food', hidden: false },
      { label: 'No label', hidden: true },
    ]);
  });

  const KEY = { label: 'a', action: '+a' };

  test.each([
    ['nothing', true, []],
    ['ways back', true, [{ label: 'Home', action: ':home' }, linkTo('food', 'food.obf')]],
    ['more keys', true, [linkTo('123', 'digits.obf')]],
    ['a stray word', true, [...Array(9).fill(KEY), 'oops']],
    ['a hidden way on', true, [{ ...linkTo('faces', 'faces.obf'), hidden: true }]],
    ['as many words as it had keys', false, ['oops']],
    ['the only way to some words', false, [linkTo('faces', 'faces.obf')]],
  ])('the link to a keyboard that is left with %s is hidden: %s', async (_, hidden, rest) => {
    const { tiles, tally } = await importBoards(
      zipOf({
        'manifest.json': { root: 'top.obf' },
        'top.obf': obf('Top', [[linkTo('abc', 'keys.obf'), linkTo('food', 'food.obf')]]),
        'keys.obf': obf('Keys', [[KEY, ...rest]]),
        'digits.obf': obf('Digits', [[KEY, linkTo('abc', 'keys.obf')]]),
        'food.obf': obf('Food', [['egg']]),
        'faces.obf': obf('Faces', [['smile']]),
      }),
    );
    expect(tiles).toMatchObject([{ hidden, linkBoardId: expect.any(String) }, { hidden: false }]);
    expect(tally.deadEndLinks).toBe(hidden ? 1 : 0);
  });

  test('a link that CoughDrop has switched off is a plain word', async () => {
    const button = { label: 'go', load_board: { id: 'Board' }, ext_coughdrop_link_disabled: true };
    expect(await tileFrom(button)).toMatchObject({ label: 'go', linkBoardId: null });
  });

  test('a set that was unpacked on a Mac and packed again imports the same', async () => {
    const { boards, tilesOf, tally } = await importBoards(
      zipOf({
        'My set/': '',
        '__MACOSX/My set/._top.obf': 'clutter',
        'My set/food.obf': obf('Food', [[{ label: 'Back', action: ':home' }]]),
        'My set/top.obf': obf('Top', [[linkTo('food', 'food.obf')]]),
        'My set/manifest.json': { root: 'top.obf' },
      }),
    );
    expect(boards.map(({ name }) => name)).toEqual(['Top', 'Food']);
    expect(await tilesOf(1)).toMatchObject([{ label: 'Back', linkBoardId: boards[0].id }]);
    expect(tally).toMatchObject({ unreadableBoards: 0, brokenLinks: 0 });
  });

  test('with no root named, the tab is the board that leads to most others', async () => {
    const { boards, tally } = await importBoards(
      zipOf({
        'food.obf': obf('Food', [['egg']]),
        'top.obf': obf('Top', [[linkTo('food', 'food.obf'), linkTo('toys', 'toys.obf')]]),
        'spare.obf': obf('Spare', [['hat']]),
        'toys.obf': '{"buttons": [',
      }),
    );
    expect(boards.map(({ name }) => name)).toEqual(['Top', 'Food', 'Spare']);
    expect(tally).toMatchObject({ unlinkedBoards: 1, unreadableBoards: 1, brokenLinks: 1 });
  });
});
