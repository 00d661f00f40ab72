import core from './catalogue/core.json';
import routines from './catalogue/routines.json';

export interface CatalogueEntry {
  /** Families' records hold this, so a released id is never changed or removed. */
  id: string;
  /** The OpenMoji code, or null for a drawing in assets/drawings. */
  code: string | null;
  name: string;
  /** Other ways to say the same thing. Each is trusted as a sure match, so none is a loose tag. */
  words: string[];
}

export interface CatalogueTopic {
  name: string;
  entries: CatalogueEntry[];
}

/**
 * The allow-list. A row is [id, OpenMoji code or "drawn", name, search words], and the names and
 * words are model-labelled. Of two equal matches the earlier wins, so everyday topics come first.
 */
const TOPICS: [name: string, rows: string[][]][] = [
  ['First words', core],
  ['Routines', routines],
];

function readRow([id = '', source = '', name = '', words = '']: string[]): CatalogueEntry {
  return {
    id,
    code: source === 'drawn' ? null : source,
    name,
    words: words ? words.split(', ') : [],
  };
}

export function readCatalogue(): CatalogueTopic[] {
  return TOPICS.map(([name, rows]) => ({ name, entries: rows.map(readRow) }));
}
