import { pictureName, searchPictures, surePicture } from '@/services/pictures/search';

const found = (query: string): string[] =>
  searchPictures(query).map(({ path }) => path.replace('library/', ''));

const SURE: Record<string, Record<string, string>> = {
  'the everyday sense of a word': { can: 'can', I: 'i', orange: 'orange', play: 'play' },
  'case, spaces and punctuation': { '  JUICE ': 'juice', 'Help!': 'help', 'all-done.': 'all-done' },
  'apostrophes and accents': { 'don’t touch': 'dont-touch', cafe: 'cafe', 'cafe\u0301': 'cafe' },
  plurals: {
    apples: 'apple',
    babies: 'baby',
    cookies: 'biscuit',
    sandwiches: 'sandwich',
    tomatoes: 'tomato',
    scarves: 'scarf',
    sock: 'socks',
    feet: 'foot',
  },
  '-ing forms': {
    eating: 'eat',
    running: 'run',
    dancing: 'dance',
    making: 'make',
    pulling: 'pull',
    'washing hands': 'wash-hands',
  },
  'small words': { 'brush your teeth': 'brush-teeth', 'the park': 'park', 'my turn': 'my-turn' },
  emoji: { '🍎': 'apple', '👍🏽': 'good', '❤️': 'love', '🏃‍♀️': 'run', '🧑‍🚒': 'firefighter' },
  'family words': {
    potty: 'toilet',
    loo: 'toilet',
    wee: 'toilet',
    nappy: 'nappy',
    mum: 'mum',
    mummy: 'mum',
    telly: 'tv',
    nan: 'grandma',
    dummy: 'dummy',
    tummy: 'tummy',
    pjs: 'pyjamas',
    finished: 'all-done',
  },
  'American words': { mom: 'mum', diaper: 'nappy', pajamas: 'pyjamas', sweater: 'jumper' },
};

const SUGGESTED = {
  jui: 'juice',
  toil: 'toilet',
  jumpin: 'jump',
  'brush te': 'brush-teeth',
  'I want app': 'apple',
  'I want apple juice': 'apple-juice',
  'I want to go': 'go',
  'go to the park': 'park',
  'put on socks': 'socks',
  'chocolate cake': 'cake',
  'Can I have a biscuit, please?': 'biscuit',
};

describe.each(Object.entries(SURE))('finding a picture by %s', (_kind, cases) => {
  it.each(Object.entries(cases))('is sure that "%s" is %s', (label, id) => {
    expect(found(label)[0]).toBe(id);
    expect(surePicture(label)).toBe(`library/${id}`);
  });
});

describe('searching', () => {
  it.each(Object.entries(SUGGESTED))('answers "%s" with %s, without being sure', (query, id) => {
    expect(found(query)[0]).toBe(id);
    expect(surePicture(query)).toBeNull();
  });

  it('offers the other senses of a word, each once', () => {
    const ids = found('orange');
    expect(ids).toEqual(expect.arrayContaining(['orange-colour', 'juice']));
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('keeps the best within a limit', () => {
    expect(searchPictures('b', 5)).toHaveLength(5);
    expect(searchPictures('b', 5)).toEqual(searchPictures('b').slice(0, 5));
  });

  it.each(['', '  ', '?!', '(.*)', 'zzqx', 'ジュース', 'mascot', 'constructor', '__proto__', '🔫'])(
    'finds nothing for "%s"',
    (text) => {
      expect(searchPictures(text)).toEqual([]);
      expect(surePicture(text)).toBeNull();
      expect(pictureName(text)).toBeUndefined();
    },
  );

  it.each(['to', 'a', 'is', 'being', 'glass', 'earring', "I'll", 'she’ll', 'no milk', 'не milk'])(
    'is not sure of "%s", which only resembles a picture',
    (label) => {
      expect(surePicture(label)).toBeNull();
    },
  );
});
