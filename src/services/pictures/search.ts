import { library, type LibraryPicture, type PictureTopic } from './library';
import { isLightWord, rankPictures } from './rank';
import { baseForms, splitWords } from './words';

export type { LibraryPicture, PictureTopic };

/** "Brush your teeth" and "the park" name the same things without these. */
const DETERMINERS = new Set(['a', 'an', 'the', 'my', 'your']);

/** The phrase as typed, and then with each word in turn in its base form. */
function readings(words: string[]): string[] {
  const inflected = words.flatMap((word, at) =>
    baseForms(word).map((form) => [...words.slice(0, at), form, ...words.slice(at + 1)]),
  );
  return [words, ...inflected].map((reading) => reading.join(' '));
}

function namedBy(words: string[]): LibraryPicture | undefined {
  const { byPhrase } = library();
  return [...readings(words), ...readings(words.filter((word) => !DETERMINERS.has(word)))]
    .map((phrase) => byPhrase.get(phrase))
    .find(Boolean);
}

/** The pictures for what has been typed so far, best first. */
export function searchPictures(query: string, limit = 60): LibraryPicture[] {
  const words = splitWords(query);
  const named = namedBy(words);
  const ranked = rankPictures(words);
  return [...new Set(named ? [named, ...ranked] : ranked)].slice(0, limit);
}

/** The path of the picture that the whole label names. A wrong picture is worse than none. */
export function surePicture(label: string): string | null {
  return namedBy(splitWords(label))?.path ?? null;
}

/** A guess for a parent to check: what the longest, and then the latest, part of a label names. */
export function likelyPicture(label: string): string | null {
  const words = splitWords(label);
  for (let length = words.length; length > 0; length--) {
    for (let end = words.length; end >= length; end--) {
      const part = words.slice(end - length, end);
      const named = (length === words.length || !part.every(isLightWord)) && namedBy(part);
      if (named) return named.path;
    }
  }
  return null;
}

/** Undefined for a family's own photo, and for the app's art. */
export function pictureName(path: string): string | undefined {
  return library().byPath.get(path)?.name;
}

export function pictureTopics(): PictureTopic[] {
  return library().topics;
}
