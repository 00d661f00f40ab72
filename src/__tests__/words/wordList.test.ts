import fc from 'fast-check';

import { DEMO, PREMIUM } from '@/services/billing/plan';
import { sampleBoard } from '@/services/family/samples';
import { newBoard } from '@/services/talk/blanks';
import { MAX_SLOTS } from '@/services/talk/records';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { tidy } from '@/services/text';
import { EMPTY_LIST, reviewList, roomOn, wordListSchema } from '@/services/words/addMany';
import { explainLeftOut } from '@/services/words/explainLeftOut';
import { splitList } from '@/services/words/splitList';

const { board, tiles } = sampleBoard();
const review = (text, room = 100, choices = {}) =>
  reviewList({ ...EMPTY_LIST, text, ...choices }, tiles, room);
const labels = ({ offered }) => offered.filter(({ ticked }) => ticked).map(({ label }) => label);

describe('splitting a list', () => {
  it.each([
    ['lines', 'apple\nice cream\npear'],
    ['Windows lines and blank ones', '\uFEFF\r\napple\r\n\r\n ice\u00A0 cream \r\n \r\npear\r\n'],
    ['other line ends', 'apple\rice cream\u2028pear'],
    ['commas and semicolons', 'apple,ice cream ;; pear,'],
    ['tabs', 'apple\tice cream\t\tpear'],
    ['full-width commas', 'apple，ice cream、pear；'],
    ['Arabic commas', '\u200Fapple، ice cream؛ pear\u200E'],
    ['a sentence', 'apple, ice cream, and pear.'],
    ['numbers', '1. apple\n2) ice cream\n(10) pear'],
    ['tight and nested numbers', '1.apple\n1.2. ice cream\n3 - pear'],
    ['numbers on one line', '1. apple 2. ice cream 3. pear'],
    ['numbers of other scripts', '١. apple\n２．ice cream\n3、pear'],
    ['ringed numbers', '① apple\n2️⃣ ice cream\n[3] pear'],
    ['letters', 'a) apple\nB. ice cream\niii. pear'],
    ['a word processor’s numbers', '10.\tapple\nb.\tice cream\niv)\tpear'],
    ['a word processor’s bullets', '\uF0B7\tapple\no\tice cream\n§\tpear'],
    ['a spreadsheet’s rows', '1\tapple\n2\tice cream\n3\tpear'],
    ['a spreadsheet’s ticks', 'TRUE\tapple\nFALSE\tice cream\nFALSE\tpear'],
    ['spaced slashes', 'apple / ice cream / pear'],
    ['brackets', '["apple", "ice cream", "pear"]'],
    ['dashes', '- apple\n  –ice cream\n* pear\n-----'],
    ['bullets', '• apple\n➢ ice cream\n■ pear'],
    ['bullets on one line', 'apple • ice cream · pear'],
    ['emoji bullets', '🍎 apple\n👉🏽ice cream\n▪️ pear'],
    ['typed checkboxes', '- [ ] apple\n- [x] ice cream\n1. [X] pear'],
    ['drawn checkboxes', '☐ apple\n☑️ ice cream\n✅\tpear'],
    ['quotes', '"apple", “ice cream”, \'pear\''],
    ['quotes after bullets', '- ‘apple’\n- « ice cream »\n3. "pear".'],
    ['one pair of quotes', '"apple, ice cream, pear"'],
    ['emphasis', '1. **apple**\n* _ice cream_\n## pear:'],
  ])('takes %s', (_kind, text) => {
    expect(splitList(text)).toEqual(['apple', 'ice cream', 'pear']);
  });

  it.each([
    ...['I', 'a', 'x', '7', '1.5', '3:30', '2 more minutes', '£1', 'T-shirt', 'P.E.', 'Mr. Fox'],
    ...['don’t', 'James’', 'why?', '¿qué?', 'stop!', 'fish & chips', 'and', 'bat (animal)'],
    ...['say "hi"', 'yes/no', '🍎', '👨‍👩‍👧', '🇬🇧', '水', 'पानी', 'ماء'],
  ])('leaves %s as it is', (word) => {
    expect(splitList(`${word}\n- ${word}\n2. ${word}`)).toEqual([word, word, word]);
  });

  it('keeps a quoted comma, and numbers that are themselves the words', () => {
    expect(splitList('"yes, please",no\n1, 2\t3')).toEqual(['yes, please', 'no', '1', '2', '3']);
  });

  it('gives tidy, non-empty entries for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) =>
        splitList(text).every((entry) => entry !== '' && entry === tidy(entry)),
      ),
      { seed: 6, numRuns: 500 },
    );
  });

  it.each([
    [' \n, - ;', 'Type or paste at least one word.'],
    ['word, '.repeat(200_000), 'That is far more than one board can hold. Paste a shorter list.'],
  ])('refuses list %# with its cause', (text, message) => {
    expect(wordListSchema.safeParse({ ...EMPTY_LIST, text }).error.issues).toMatchObject([
      { message },
    ]);
  });
});

describe('the review', () => {
  it('suggests a picture and a colour for a known word, and guesses at no name', () => {
    const { actions, things } = WORD_CLASSES;
    expect(review('Jumping, big red bus, Sam, my Zebedee, __proto__').offered).toMatchObject([
      { label: 'Jumping', imagePath: 'library/jump', color: actions.fill },
      { label: 'big red bus', imagePath: 'library/bus', color: things.fill },
      { label: 'Sam', imagePath: null },
      { label: 'my Zebedee', imagePath: null },
      { imagePath: null },
    ]);
  });

  it('says what it left out and why', () => {
    const long = 'I would like to go to the big park by the river';
    const result = review(`don't, JUICE, Don’t, DON'T, ${long}, papa, papá, dog`, 3);
    expect(labels(result)).toEqual(["don't", 'papa', 'papá']);
    expect(explainLeftOut(result.leftOut, DEMO)).toEqual([
      ['The free demo holds 20 tiles', '“dog”'],
      ['Over 30 characters', '“I would like to go to the big…”'],
      ['Already on this board', '“JUICE”'],
      ['Repeated in your list', '“Don’t”'],
    ]);
  });

  it('counts a label’s length as a person would', () => {
    const [fits, over] = [30, 31].map((length) => '👨‍👩‍👧'.repeat(length));
    expect(labels(review(`${fits},${over}`))).toEqual([fits]);
  });

  it('gives an unticked word’s room to the next', () => {
    expect(labels(review('cat, dog, pig, hen', 2, { unticked: ['cat'] }))).toEqual(['dog', 'pig']);
  });

  it('fills a board from thousands of words, and names only the first few of the rest', () => {
    const text = Array.from({ length: 5000 }, (_, at) => `word ${at}`).join('\r\n');
    const result = review(text, roomOn(board.id, PREMIUM, [board], tiles));
    expect(labels(result)).toHaveLength(MAX_SLOTS - 12);
    expect(explainLeftOut(result.leftOut, PREMIUM)).toEqual([
      ['A board holds 1,200 tiles', expect.stringMatching(/^“word 1188”.* and 3,807 others$/)],
    ]);
  });

  it('has room in the demo for 20 tiles on the first board, and none on another', () => {
    const boards = [board, newBoard({ name: 'Second', position: 1 })];
    expect(roomOn(board.id, DEMO, boards, tiles)).toBe(8);
    expect(roomOn(board.id, DEMO, boards, [...tiles, ...tiles])).toBe(0);
    expect(roomOn(boards[1].id, DEMO, boards, [])).toBe(0);
  });
});
