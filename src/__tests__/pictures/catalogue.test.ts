import { readCatalogue } from '@/services/pictures/catalogue';
import { pictureName, pictureTopics, surePicture } from '@/services/pictures/search';
import { splitWords } from '@/services/pictures/words';

const list = (text: string): string[] => text.trim().split(/\s+/);

const entries = readCatalogue().flatMap((topic) => topic.entries);

const BANNED_CODES = {
  weapons: '1F52B 1F52A 1F5E1 2694 1F4A3 1F3F9 1FA93 1F9E8',
  alcohol: '1F376 1F37E 1F377 1F378 1F379 1F37A 1F37B 1F942 1F943',
  'tobacco and drugs': '1F6AC 1F489 1F48A',
  gambling: '1F3B0 1F0CF 1F3B4 2660 2663 2665 2666',
  rudeness: '1F595 1F92C',
  death: '1F480 2620 26B0 26B1 1FAA6 1F9DF',
  'adult subjects': '1F3E9 1F51E 1FAE6 1F48B 1F459 E181 E183 E2DA E42C',
};

const BANNED_WORDS = list(`
  gun pistol rifle sword dagger bomb weapon axe kill shoot beer wine cocktail whisky alcohol drunk
  cigarette smoking tobacco vape drug weed casino gamble gambling poker bet dead death die coffin
  skull grave funeral sex sexy naked nude bikini flirt
`);

const EVERYDAY_IDS = {
  samples: 'i want more juice yes go help toilet no stop all-done hurt break',
  'core words': `all can different do all-done get go good he help here i in it like look make more
    not on open put same she some stop that turn up want what when where who why you`,
  routines: `wake-up get-dressed breakfast brush-teeth brush-hair shoes coat bag school bath pyjamas
    story bed lights-off wash-hands tap-on soap rub-hands rinse-hands dry-hands trousers-down
    trousers-up sit-on-toilet wipe flush door car`,
  feelings: 'happy sad angry scared tired sick excited calm worried silly bored love',
  'food and drink': 'eat drink hungry thirsty water snack milk apple banana toast biscuit pasta',
  people: 'mum dad brother sister baby grandma grandad friend teacher doctor auntie uncle',
  play: 'play hug my-turn your-turn again wait swing slide blocks bubbles tablet ball',
  places: 'home park shop garden kitchen bedroom bathroom outside swimming-pool library beach zoo',
  'body and pain': 'head tummy throat back arm leg hand foot ear eye tooth itchy',
  clothes: 'jumper nappy pants t-shirt trousers socks hat dress shorts wellies gloves vest',
  senses:
    'too-loud too-bright too-hot too-cold too-busy smelly quiet dont-touch squeeze headphones',
};

describe('the picture catalogue', () => {
  it('holds at least 1,100 different pictures', () => {
    expect(entries.length).toBeGreaterThanOrEqual(1100);
    expect(new Set(entries.map(({ id, code }) => code ?? id)).size).toBe(entries.length);
  });

  it('gives each a readable id of its own', () => {
    const ids = entries.map(({ id }) => id);
    expect(ids.filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('leads from every name and search word to its own picture', () => {
    const astray = entries.flatMap(({ id, name, words }) =>
      [name, ...words].filter((term) => surePicture(term) !== `library/${id}`),
    );
    expect(astray).toEqual([]);
  });

  it.each(Object.entries(BANNED_CODES))('shows no %s', (_subject, codes) => {
    const shown = entries.flatMap(({ code }) => code?.split('-') ?? []);
    expect(list(codes).filter((code) => shown.includes(code))).toEqual([]);
  });

  it('uses no word unfit for a child', () => {
    const used = entries.flatMap(({ id, name, words }) => [id, name, ...words].flatMap(splitWords));
    expect(used.filter((word) => BANNED_WORDS.includes(word.replace(/s$/, '')))).toEqual([]);
  });

  it.each(Object.entries(EVERYDAY_IDS))('has a sure picture for each of the %s', (_board, ids) => {
    expect(list(ids).filter((id) => surePicture(id) !== `library/${id}`)).toEqual([]);
  });

  it('offers every picture for browsing, first words first', () => {
    const topics = pictureTopics();
    expect(topics[0].name).toBe('First words');
    expect(topics[0].pictures[0]).toEqual({ path: 'library/i', name: 'I' });
    expect(topics.flatMap(({ pictures }) => pictures)).toHaveLength(entries.length);
  });

  it('names its own pictures and no others', () => {
    expect(pictureName('library/dont-touch')).toBe("don't touch");
    expect(pictureName('library/mascot')).toBeUndefined();
    expect(pictureName('photos/apple')).toBeUndefined();
  });
});
