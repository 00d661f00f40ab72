import { newBoard, newTile } from '@/services/talk/blanks';
import { findWords, readVocabulary } from '@/services/words/findWords';

const LABELS =
  'apple juice,pineapple,apples,Apple,café,creche,baby,strawberries,box,foot,teeth,ice cream,don’t like,Siobhán,?,🍌,喝水';

async function find(query) {
  const board = newBoard({ name: 'Mixed', position: 0 });
  const tiles = LABELS.split(',').map((label, position) =>
    newTile({
      boardId: board.id,
      label,
      position,
      spokenAs: label === 'Siobhán' ? 'shiv awn' : null,
    }),
  );
  const { words } = await readVocabulary({ read: async () => tiles }, [board]);
  return findWords(words, query).map(({ tile }) => tile.label);
}

it.each([
  ['  APPLE ', ['Apple', 'apples', 'apple juice', 'pineapple']],
  ['apples', ['apples', 'Apple', 'apple juice']],
  ['ap', ['apple juice', 'apples', 'Apple']],
  ['juice app', ['apple juice']],
  ['cafe', ['café']],
  ['CRÈCHES', ['creche']],
  ['babies', ['baby']],
  ['strawberry', ['strawberries']],
  ['boxes', ['box']],
  ['feet', ['foot']],
  ['tooth', ['teeth']],
  ['icecream', ['ice cream']],
  ["don't", ['don’t like']],
  ['siobhan', ['Siobhán']],
  ['shiv', ['Siobhán']],
  ['?', ['?']],
  ['🍌', ['🍌']],
  ['水', ['喝水']],
  ['.*', []],
  ['constructor', []],
  [' ', []],
])('searching for "%s" finds %j', async (query, found) => {
  expect(await find(query)).toEqual(found);
});
