import { type CatalogueEntry, readCatalogue } from './catalogue';
import { libraryPath } from './paths';
import { singulars, splitWords } from './words';

export interface LibraryPicture {
  path: string;
  name: string;
}

export interface PictureTopic {
  name: string;
  pictures: LibraryPicture[];
}

/** One way to ask for a picture: its name, a search word or its emoji. */
export interface Term {
  picture: LibraryPicture;
  words: string[];
  isName: boolean;
  /** Its place in the catalogue, which settles ties. */
  order: number;
}

export interface Library {
  topics: PictureTopic[];
  byPath: Map<string, LibraryPicture>;
  /** Whole terms, their words joined by spaces. */
  byPhrase: Map<string, LibraryPicture>;
  /** The terms that hold a word, or its plural. */
  byWord: Map<string, Term[]>;
}

const emoji = (code: string): string =>
  String.fromCodePoint(...code.split('-').map((point) => parseInt(point, 16)));

function phrasesOf({ name, words, code }: CatalogueEntry): string[][] {
  return [name, ...words, code ? emoji(code) : ''].map(splitWords).filter(({ length }) => length);
}

function indexPhrases(terms: Term[]): Library['byPhrase'] {
  const asSingular = terms.flatMap(({ words, picture }) =>
    singulars(words.at(-1) ?? '').map((last) => ({
      words: [...words.slice(0, -1), last],
      picture,
    })),
  );
  // A later key replaces an earlier one, so a term as written beats another's singular.
  return new Map([...asSingular, ...terms].map(({ words, picture }) => [words.join(' '), picture]));
}

function indexWords(terms: Term[]): Library['byWord'] {
  const byWord = new Map<string, Term[]>();
  for (const term of terms) {
    for (const word of new Set([...term.words, ...term.words.flatMap(singulars)])) {
      const holders = byWord.get(word);
      if (holders) holders.push(term);
      else byWord.set(word, [term]);
    }
  }
  return byWord;
}

function buildLibrary(): Library {
  const terms: Term[] = [];
  const byPath = new Map<string, LibraryPicture>();

  function add(entry: CatalogueEntry): LibraryPicture {
    const picture = { path: libraryPath(entry.id), name: entry.name };
    byPath.set(picture.path, picture);
    phrasesOf(entry).forEach((words, at) => {
      terms.push({ picture, words, isName: at === 0, order: terms.length });
    });
    return picture;
  }

  const topics = readCatalogue().map(({ name, entries }) => ({ name, pictures: entries.map(add) }));
  return { topics, byPath, byPhrase: indexPhrases(terms), byWord: indexWords(terms) };
}

let built: Library | undefined;

/** The catalogue, indexed on first use, since Kid mode never needs it. */
export function library(): Library {
  built ??= buildLibrary();
  return built;
}
