import { suggestionsFrom, withTyped } from '@/services/tracker/entries';
import { findCheckIns, tagsOf } from '@/services/tracker/search';

import { checkIn } from '../../../test/checkIns';

test.each([
  ['  School ', ['park', 'school']],
  ['PARK', ['park']],
  ['half\u00A0 term\n', ['park', 'half term']],
  ['cafe\u0301', ['park', 'café']],
  ['bus, Zoo,, zoo ,', ['park', 'bus', 'Zoo']],
  ['#bus #zoo', ['park', 'bus', 'zoo']],
  ['bus #9', ['park', 'bus #9']],
  ['constructor', ['park', 'constructor']],
  [' \u200B ', ['park']],
])('typing the tag %j gives %j', (text, tags) => {
  expect(withTyped('tags', ['park'], text, ['school'])).toEqual(tags);
});

test('a challenge or a help keeps its commas', () => {
  expect(withTyped('helps', [], 'a dark, quiet room', [])).toEqual(['a dark, quiet room']);
});

test('suggestions are the favourites, then the latest, then the starters not yet used', () => {
  const { tags } = suggestionsFrom([
    checkIn('2027-02-01', { tags: ['a', 'b', 'c', 'School', 'old'] }),
    checkIn('2027-02-02', { tags: ['a', 'b', 'c', 'School', 'old'] }),
    checkIn('2027-02-03', { tags: ['new', 'c'] }),
  ]);
  expect(tags.slice(0, 7)).toEqual(['c', 'a', 'b', 'School', 'new', 'old', 'home day']);
});

describe('search', () => {
  const history = [
    checkIn('2027-02-01', { id: 'cafe', tags: ['Café', 'school'], notes: 'Didn’t eat (at all)' }),
    checkIn('2027-02-02', { id: 'noise', tags: ['cafe'], challenges: ['Loud noise'] }),
    checkIn('2027-02-03', { id: 'music', tags: ['preschool'], helps: ['música'] }),
  ];
  const found = (query, tags = []) => findCheckIns(history, query, tags).map(({ id }) => id);

  test.each([
    ['CAFE', ['cafe', 'noise']],
    ['cafe\u0301 ', ['cafe', 'noise']],
    ['noise, loud', ['noise']],
    ['music', ['music']],
    ["didn't", ['cafe']],
    ['didnt', ['cafe']],
    ['(at', ['cafe']],
    ['loud music', []],
    ['  ', ['cafe', 'noise', 'music']],
  ])('%j finds %j', (query, ids) => {
    expect(found(query)).toEqual(ids);
  });

  test('the filter takes whole tags, whatever their case and accents, and needs them all', () => {
    expect(tagsOf(history)).toEqual(['Café', 'school', 'preschool']);
    expect(found('', ['Café'])).toEqual(['cafe', 'noise']);
    expect(found('', ['school'])).toEqual(['cafe']);
    expect(found('', ['Café', 'preschool'])).toEqual([]);
    expect(found('loud', ['Café'])).toEqual(['noise']);
  });
});
