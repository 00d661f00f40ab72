import actions from './catalogue/actions.json';
import animals from './catalogue/animals.json';
import body from './catalogue/body.json';
import clothes from './catalogue/clothes.json';
import colours from './catalogue/colours.json';
import core from './catalogue/core.json';
import describing from './catalogue/describing.json';
import feelings from './catalogue/feelings.json';
import food from './catalogue/food.json';
import fruit from './catalogue/fruit.json';
import home from './catalogue/home.json';
import letters from './catalogue/letters.json';
import nature from './catalogue/nature.json';
import people from './catalogue/people.json';
import places from './catalogue/places.json';
import play from './catalogue/play.json';
import routines from './catalogue/routines.json';
import school from './catalogue/school.json';
import senses from './catalogue/senses.json';
import sport from './catalogue/sport.json';
import stories from './catalogue/stories.json';
import time from './catalogue/time.json';
import travel from './catalogue/travel.json';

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
  ['Feelings', feelings],
  ['Senses', senses],
  ['Food and drink', food],
  ['Fruit and vegetables', fruit],
  ['People', people],
  ['Body and health', body],
  ['Doing words', actions],
  ['Describing words', describing],
  ['Play', play],
  ['Places', places],
  ['Clothes', clothes],
  ['At home', home],
  ['At school', school],
  ['Getting about', travel],
  ['Animals', animals],
  ['Nature and weather', nature],
  ['Sport and music', sport],
  ['Stories and parties', stories],
  ['Time', time],
  ['Colours and shapes', colours],
  ['Numbers and letters', letters],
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
