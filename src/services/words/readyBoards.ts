import { libraryPath } from '@/services/pictures/paths';

export interface ReadyWord {
  label: string;
  imagePath: string;
  position: number;
}

export interface ReadyBoard {
  /** The family's copy keeps this id, so it is known to be added even after a change of name. */
  id: string;
  name: string;
  about: string;
  imagePath: string;
  columns: number;
  rows: number;
  words: ReadyWord[];
}

/** A label that is also its picture's id, a label with the id of its picture, or a gap. */
type Slot = string | [label: string, picture: string] | null;

function wordsAt(slot: Slot, position: number): ReadyWord[] {
  if (slot === null) return [];
  const [label, picture] =
    typeof slot === 'string' ? [slot, slot.toLowerCase().replace('’', '').replace(' ', '-')] : slot;
  return [{ label, imagePath: libraryPath(picture), position }];
}

function board(
  id: string,
  { picture, ...cover }: { name: string; about: string; picture: string },
  rows: Slot[][],
): ReadyBoard {
  return {
    id: `ready-${id}`,
    ...cover,
    imagePath: libraryPath(picture),
    columns: rows[0]?.length ?? 1,
    rows: rows.length,
    words: rows.flat().flatMap(wordsAt),
  };
}

/**
 * Sentences run from left to right. Each topic's top row starts one, in the places that the sample
 * board taught, so that a child can say a whole thing without changing board.
 */
export const READY_BOARDS: ReadyBoard[] = [
  // Project Core's Universal Core vocabulary (CC BY 4.0). Five columns keep it usable on a phone.
  board(
    'core',
    { name: 'Core words', about: 'The small words that are useful all day.', picture: 'want' },
    [
      ['I', 'want', 'go', 'more', 'not'],
      ['you', 'like', 'help', 'good', 'stop'],
      ['it', 'get', 'look', 'different', ['finished', 'all-done']],
      ['that', 'make', 'open', 'same', null],
      ['he', 'put', 'turn', 'all', null],
      ['she', 'can', 'do', 'some', null],
      ['in', 'on', 'up', 'here', null],
      ['what', 'where', 'who', 'when', 'why'],
    ],
  ),
  board(
    'feelings',
    { name: 'Feelings', about: 'Name a feeling and ask for what helps.', picture: 'happy' },
    [
      [['I am', 'i'], ['I need', 'want'], 'help', 'not'],
      ['happy', 'excited', 'calm', 'silly'],
      ['sad', 'worried', 'scared', 'lonely'],
      ['angry', 'frustrated', 'confused', 'bored'],
      ['tired', 'sick', ['a hug', 'hug'], ['a break', 'break']],
    ],
  ),
  board(
    'food',
    { name: 'Food and drink', about: 'Choose a meal, a snack or a drink.', picture: 'apple' },
    [
      ['I', 'want', 'more', 'all done'],
      ['eat', 'drink', 'like', 'don’t like'],
      ['water', 'milk', 'juice', 'yoghurt'],
      ['apple', 'banana', 'biscuit', 'crisps'],
      ['toast', 'sandwich', 'pasta', 'pizza'],
    ],
  ),
  board('people', { name: 'People', about: 'Ask for someone and say hello.', picture: 'family' }, [
    ['I', 'want', 'who', 'where'],
    ['Mum', 'Dad', 'brother', 'sister'],
    ['Grandma', 'Grandad', 'auntie', 'uncle'],
    ['baby', 'friend', 'teacher', 'doctor'],
    ['hello', 'goodbye', 'please', 'thank you'],
  ]),
  board('play', { name: 'Play', about: 'Pick a game and take turns.', picture: 'ball' }, [
    ['I', 'want', 'more', 'all done'],
    ['play', 'jump', 'tickle', 'stop'],
    ['ball', 'blocks', 'bubbles', 'my turn'],
    ['book', 'music', 'tablet', 'your turn'],
    ['swing', 'slide', 'teddy', 'puzzle'],
  ]),
  board('places', { name: 'Places', about: 'Say where to go, at home or out.', picture: 'home' }, [
    ['I', 'want', 'go', 'where'],
    ['home', 'school', 'park', 'shop'],
    ['kitchen', 'living room', 'bedroom', 'toilet'],
    ['garden', ['pool', 'swimming-pool'], 'soft play', 'library'],
    ['car', 'bus', 'beach', 'zoo'],
  ]),
  board('body', { name: 'Body and pain', about: 'Show where it hurts.', picture: 'hurt' }, [
    [['my', 'mine'], ['hurts', 'hurt'], 'help', 'stop'],
    ['head', 'eye', 'ear', 'nose'],
    ['mouth', 'tooth', 'throat', 'tummy'],
    ['arm', 'hand', 'leg', 'foot'],
    ['back', 'medicine', 'itchy', 'sick'],
  ]),
  board('clothes', { name: 'Clothes', about: 'Choose what to wear.', picture: 't-shirt' }, [
    ['I', 'want', 'help', 'not'],
    [['put on', 'get-dressed'], ['take off', 'get-undressed'], 'wet', 'don’t like'],
    ['T-shirt', 'jumper', 'coat', 'hat'],
    ['trousers', 'shorts', 'dress', 'pyjamas'],
    ['pants', 'socks', 'shoes', 'wellies'],
  ]),
  board(
    'senses',
    { name: 'Senses', about: 'Say what is too much, and what would help.', picture: 'too-loud' },
    [
      ['I', 'want', 'help', 'stop'],
      ['too loud', 'too bright', 'too busy', 'don’t like'],
      ['too hot', 'too cold', 'smelly', 'don’t touch'],
      ['quiet', 'dark', 'itchy', 'go away'],
      ['headphones', 'blanket', ['a squeeze', 'squeeze'], ['a break', 'break']],
    ],
  ),
];
