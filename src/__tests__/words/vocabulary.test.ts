import { DEMO } from '@/services/billing/plan';
import { sampleBoard } from '@/services/family/samples';
import { pictureName } from '@/services/pictures/search';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import { READY_BOARDS } from '@/services/words/readyBoards';
import { wordClassOf } from '@/services/words/wordClassOf';

const [core, ...topics] = READY_BOARDS;

describe('the ready-made boards', () => {
  it('start with the 36 core words, on a board narrow enough for a phone', () => {
    const labels = core.words.map(({ label }) => label.toLowerCase()).sort();
    expect(labels.join(' ')).toBe(
      'all can different do finished get go good he help here i in it like look make more not on ' +
        'open put same she some stop that turn up want what when where who why you',
    );
    expect(core.columns).toBeLessThanOrEqual(5);
  });

  it('keep each core word beside another of its class', () => {
    const classAt = new Map(core.words.map((word) => [word.position, wordClassOf(word.label)]));
    const alone = core.words.filter(({ position }) =>
      [-1, 1, -core.columns, core.columns].every(
        (step) => classAt.get(position + step) !== classAt.get(position),
      ),
    );
    expect(alone.map(({ label }) => label)).toEqual(['finished']);
  });

  it('go on with eight topics, each of which fits the demo', () => {
    expect(topics.filter(({ words }) => words.length <= DEMO.tiles)).toHaveLength(8);
  });

  it.each(READY_BOARDS)('give each word of $name a picture of its own and a class', (board) => {
    const { words, imagePath } = board;
    expect(pictureName(imagePath)).toBeDefined();
    expect(words.filter((word) => !pictureName(word.imagePath))).toEqual([]);
    expect(words.filter((word) => !wordClassOf(word.label))).toEqual([]);
    expect(new Set(words.map((word) => word.imagePath)).size).toBe(words.length);
  });
});

describe('the class of a word', () => {
  it.each([
    ['people', ['I', 'Mummy', 'they', 'TEACHERS']],
    ['actions', ['eat', 'jumping', 'brush your teeth', 'put on', 'hug']],
    ['describing', ['happy', 'big', 'red', 'too loud', 'hungry']],
    ['things', ['apples', 'café', 'shoes', 'dog', 'the park', '🍌']],
    ['social', ['Thank you!', 'finished', 'my turn']],
    ['negation', ['stop', "don't like", 'don’t like']],
    ['questions', ['Where?', 'how']],
    ['other', ['in', 'under', 'tomorrow', 'three']],
    [undefined, ['Zebedee', '', '?!', 'constructor', '__proto__']],
  ])('is %s for %j', (wordClass, labels) => {
    expect(labels.map(wordClassOf)).toEqual(labels.map(() => wordClass));
  });

  it('agrees with the colours of the sample board', () => {
    const { tiles } = sampleBoard();
    expect(tiles.map(({ label }) => WORD_CLASSES[wordClassOf(label)].fill)).toEqual(
      tiles.map(({ color }) => color),
    );
  });
});
