import { hasRoom, type Plan } from '@/services/billing/plan';
import { sampleRoutine } from '@/services/family/samples';
import { libraryPath } from '@/services/pictures/paths';
import type { Edit } from '@/services/records/transaction';
import { WORD_CLASSES } from '@/services/talk/wordClasses';
import type { Routine, RoutineStep } from '@/types/routine';

import { newStep } from './blanks';
import { findOrAdd, type CategoryValues } from './categories';
import { insertedAt, placeFor } from './order';
import { routineRecord } from './records';
import { needRoom } from './steps';

type ReadyStep = Pick<RoutineStep, 'label' | 'imagePath' | 'minutes' | 'isSample'>;

export interface ReadyRoutine {
  title: string;
  category: CategoryValues;
  steps: ReadyStep[];
}

const MORNING = 'Morning';

function ready(
  title: string,
  color: string,
  steps: [label: string, picture: string, minutes?: number][],
): ReadyRoutine {
  return {
    title,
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
  ready('Bedtime', WORD_CLASSES.questions.fill, [
    ['Bath', 'bath'],
    ['Pyjamas', 'pyjamas'],
    ['Brush teeth', 'brush-teeth', 2],
    ['Story', 'story'],
    ['Bed', 'bed'],
  ]),
  ready('Toilet', WORD_CLASSES.actions.fill, [
    ['Trousers down', 'trousers-down'],
    ['Sit on toilet', 'sit-on-toilet'],
    ['Wipe', 'wipe'],
    ['Trousers up', 'trousers-up'],
    ['Flush', 'flush'],
  ]),
  ready('Washing hands', WORD_CLASSES.describing.fill, [
    ['Tap on', 'tap-on'],
    ['Soap', 'soap'],
    ['Rub hands', 'rub-hands'],
    ['Rinse', 'rinse-hands'],
    ['Dry hands', 'dry-hands'],
  ]),
  ready('Leaving home', WORD_CLASSES.things.fill, [
    ['Toilet', 'toilet'],
    ['Shoes on', 'shoes'],
    ['Coat on', 'coat'],
    ['Get bag', 'bag'],
    ['Time to go', 'door'],
  ]),
];

/** The sample routine, for a family that has none of it left. */
export function missingSample({ steps }: Routine): ReadyRoutine[] {
  if (steps.some((step) => step.isSample)) return [];
  const sample = sampleRoutine();
  return sample.categories.map((category) => ({
    title: 'Sample',
    category,
    steps: sample.steps.map(({ label, imagePath, minutes, isSample }) => ({
      label,
      imagePath,
      minutes,
      isSample,
    })),
  }));
}

/** A category goes with the sample only if nothing else was in it. */
function withoutSample({ categories, steps }: Routine): Routine {
  const own = steps.filter((step) => !step.isSample);
  const isUsed = (id: string, by: RoutineStep[]): boolean =>
    by.some((step) => step.categoryId === id);
  return {
    categories: categories.filter(({ id }) => isUsed(id, own) || !isUsed(id, steps)),
    steps: own,
  };
}

export type Way = 'alongside' | 'replacingSample';

/** The ways in which the whole of a ready-made routine fits. */
export function waysToAdd(
  { steps: added }: ReadyRoutine,
  routine: Routine,
  plan: Plan,
): Record<Way, boolean> {
  const present = routine.steps.length;
  const own = withoutSample(routine).steps.length;
  return {
    alongside: hasRoom(plan, 'steps', present, added.length),
    replacingSample: own < present && hasRoom(plan, 'steps', own, added.length),
  };
}

export function addReadyRoutine(
  { category, steps: added }: ReadyRoutine,
  way: Way,
  plan: Plan,
): Edit {
  return (transaction) =>
    transaction.update(routineRecord, (saved) => {
      const kept = way === 'replacingSample' ? withoutSample(saved) : saved;
      needRoom(plan, kept.steps.length, added.length);
      const { categoryId, categories } = findOrAdd(category, kept.categories);
      const opensDay =
        category.name === MORNING && kept.steps.every((step) => step.categoryId !== categoryId);
      const place = opensDay ? 0 : placeFor({ categoryId, time: null }, kept.steps);
      const steps = added.map((step) => newStep({ ...step, categoryId }));
      return { categories, steps: insertedAt(place, steps, kept.steps) };
    });
}
