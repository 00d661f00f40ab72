import { sampleRoutine } from '@/services/family/samples';
import { libraryPath } from '@/services/pictures/paths';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import type { RoutineStep } from '@/types/routine';

import type { CategoryValues } from './categories';
import { BEDTIME } from './order';

export type ReadyStep = Pick<RoutineStep, 'label' | 'imagePath' | 'minutes' | 'isSample'>;

export interface ReadyRoutine {
  title: string;
  category: CategoryValues;
  steps: ReadyStep[];
  /** The name of the category that it comes straight after, where the day has that. */
  follows?: string;
}

export const MORNING = 'Morning';
const TOILET = 'Toilet';

function ready(
  title: string,
  color: string,
  steps: [label: string, picture: string, minutes?: number][],
  follows?: string,
): ReadyRoutine {
  return {
    title,
    follows,
    category: { name: title, color },
    steps: steps.map(([label, picture, minutes = null]) => ({
      label,
      imagePath: libraryPath(picture),
      minutes,
      isSample: false,
    })),
  };
}

/** None is longer than the demo allows, so any of them can take the sample's place. */
export const READY_ROUTINES = [
  ready(MORNING, WORD_CLASSES.people.fill, [
    ['Wake up', 'wake-up'],
    ['Toilet', 'toilet'],
    ['Get dressed', 'get-dressed'],
    ['Breakfast', 'breakfast'],
    ['Brush teeth', 'brush-teeth', 2],
  ]),
  ready(BEDTIME, WORD_CLASSES.questions.fill, [
    ['Bath', 'bath'],
    ['Pyjamas', 'pyjamas'],
    ['Brush teeth', 'brush-teeth', 2],
    ['Story', 'story'],
    ['Bed', 'bed'],
  ]),
  ready(TOILET, WORD_CLASSES.actions.fill, [
    ['Trousers down', 'trousers-down'],
    ['Sit on toilet', 'sit-on-toilet'],
    ['Wipe', 'wipe'],
    ['Trousers up', 'trousers-up'],
    ['Flush', 'flush'],
  ]),
  ready(
    'Washing hands',
    WORD_CLASSES.describing.fill,
    [
      ['Tap on', 'tap-on'],
      ['Soap', 'soap'],
      ['Rub hands', 'rub-hands'],
      ['Rinse', 'rinse-hands'],
      ['Dry hands', 'dry-hands'],
    ],
    TOILET,
  ),
  ready(
    'Leaving home',
    WORD_CLASSES.things.fill,
    [
      ['Toilet', 'toilet'],
      ['Shoes on', 'shoes'],
      ['Coat on', 'coat'],
      ['Get bag', 'bag'],
      ['Time to go', 'door'],
    ],
    MORNING,
  ),
];

/** The first run's steps, on offer like the others. */
export function readySample(): ReadyRoutine[] {
  const { categories, steps } = sampleRoutine();
  return categories.map((category) => ({
    title: 'Sample',
    category,
    steps: steps.map(({ label, imagePath, minutes, isSample }) => ({
      label,
      imagePath,
      minutes,
      isSample,
    })),
  }));
}
