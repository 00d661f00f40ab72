import { screen } from '@testing-library/react-native';

import { settingsRecord } from '@/services/family/records';
import { routineRecord, ticksRecord } from '@/services/routine/records';

import { savedLabels, saveSteps, setSubscribed, stepsInView } from '../../../test/arrangeRoutine';
import {
  control,
  hasControl,
  launchApp,
  setPresence,
  tap,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

const SAMPLE = ['Wake up', 'Get dressed', 'Breakfast', 'Brush teeth'];
const MORNING = ['Wake up', 'Toilet', 'Get dressed', 'Breakfast', 'Brush teeth'];
const BEDTIME = ['Bath', 'Pyjamas', 'Brush teeth', 'Story', 'Bed'];

async function openEditor(options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await unlock();
  await tap('Routine');
  return phone;
}

const isOn = (title) => !!screen.queryByRole('heading', { name: title });

describe('steps', () => {
  test('a step is saved with all that it can have, and deleted with its files', async () => {
    const phone = await openEditor();
    await tap('Add step');
    await type('Label', '  Feed   the cat ');
    await tap('Take photo', 'Record');
    await wait(1000);
    await tap(
      'Stop',
      'New category',
      'Weekend',
      'Monday',
      'Add a time',
      'Length: more',
      'Length: more',
    );
    await type('Category name', 'Jobs');
    await type('Time', '2027-03-01T16:45');
    await tap('Save');

    const { steps, categories } = await phone.saved(routineRecord);
    expect(categories.map(({ name }) => name)).toEqual(['Morning', 'Jobs']);
    expect(steps[4]).toMatchObject({
      label: 'Feed the cat',
      categoryId: categories[1].id,
      weekdays: [0, 1, 6],
      time: '16:45',
      minutes: 2,
      position: 4,
    });
    expect(phone.disk.files.get(steps[4].imagePath)).toBe('a photo, squared');
    expect(phone.disk.files.get(steps[4].audioPath)).toBe('a recording');

    await tap('Feed the cat', 'Delete step', 'Delete');
    expect(await savedLabels(phone)).toEqual(SAMPLE);
    expect(phone.disk.everything()).not.toMatch(/a photo|a recording/);
    expect(hasControl('Add step')).toBe(true);
  });

  test('a new step says where it has gone, which may be out of view', async () => {
    await openEditor({ family: 'premium' });
    await tap('Add step');
    await type('Label', 'Medicine');
    await tap('Morning', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Added after “Shoes on”.');
  });

  test('steps that could not be read can be tried again', async () => {
    const phone = await launchApp({ family: 'demo' });
    phone.disk.beforeRead = (target) => {
      if (target.includes('routine')) throw new Error('EIO');
    };
    await unlock();
    await tap('Routine');
    expect(screen.getByText('These steps could not be read')).toBeTruthy();
    expect(control('Add step')).toBeDisabled();
    phone.disk.beforeRead = () => {};
    await tap('Try again');
    expect(SAMPLE.filter(hasControl)).toEqual(SAMPLE);
  });

  test('a step needs a label and a day, and a new category needs a name', async () => {
    const phone = await openEditor();
    await tap('Add step', 'Weekend', 'Saturday', 'Sunday', 'New category', 'Save');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      expect.stringMatching(/^Type a label/),
      expect.stringMatching(/^Type a name/),
      'Choose at least one day.',
    ]);
    expect(await savedLabels(phone)).toEqual(SAMPLE);
  });

  test('the demo offers three minutes at most, and a sixth step opens Subscription', async () => {
    await openEditor();
    await tap('Add step', 'Length: more', 'Length: more', 'Length: more');
    expect(control('Length: more')).toBeDisabled();
    await type('Label', 'Shoes');
    await tap('Save', 'Add step');
    expect(isOn('Subscription')).toBe(true);
  });

  test('a half-filled step is waiting after the app has ended', async () => {
    const phone = await openEditor();
    await tap('Breakfast');
    await type('Label', 'Porridge');
    await setPresence(phone, 'background');
    await launchApp({ phone });
    await unlock();
    await tap('Save');
    expect((await savedLabels(phone))[2]).toBe('Porridge');
  });

  test('a step is moved without dragging, and the child sees the new order', async () => {
    const phone = await openEditor();
    await tap('Move Breakfast', 'Move up', 'Done', 'Back', 'Back to Kid mode', 'Routine');
    expect(stepsInView()).toEqual(['Wake up', 'Breakfast', 'Get dressed', 'Brush teeth']);
    expect((await phone.saved(routineRecord)).steps.map(({ position }) => position)).toEqual([
      0, 1, 2, 3,
    ]);
  });

  test('after a lapse, later steps are read-only but can be deleted, and a length is kept', async () => {
    const phone = await openEditor({
      family: 'premium',
      before: (phone) => setSubscribed(phone, false),
    });
    expect([hasControl('Move Shoes on'), hasControl('Move School')]).toEqual([true, false]);
    await tap('School');
    expect(hasControl('Save')).toBe(false);
    await tap('Delete step', 'Delete', 'Get dressed');
    await type('Label', 'Clothes on');
    await tap('Save');
    const { steps } = await phone.saved(routineRecord);
    expect(steps).toHaveLength(14);
    expect(steps[1]).toMatchObject({ label: 'Clothes on', minutes: 10 });
  });
});

describe('days', () => {
  const before = (phone) =>
    saveSteps(phone, [
      { label: 'Swimming', weekdays: [1] },
      { label: 'Park', weekdays: [0] },
      { label: 'Bed' },
    ]);

  test('any weekday can be looked at', async () => {
    await openEditor({ before });
    await tap('By day', 'Sunday');
    expect(['Swimming', 'Park', 'Bed'].filter(hasControl)).toEqual(['Park', 'Bed']);
  });

  test('cancelled swimming is gone today and back next week', async () => {
    const phone = await openEditor({ before });
    await tap('Today', 'Skip Swimming today', 'Skip Bed today', 'Bring back Bed today');
    await tap('Back', 'Back to Kid mode', 'Routine');
    expect(stepsInView()).toEqual(['Bed']);
    jest.setSystemTime(new Date(2027, 2, 8, 8));
    await setPresence(phone, 'active');
    expect(stepsInView()).toEqual(['Swimming', 'Bed']);
  });

  test('clearing today’s ticks leaves those of other days', async () => {
    jest.setSystemTime(new Date(2027, 2, 3, 8));
    const phone = await launchApp({ family: 'premium' });
    const earlier = await phone.saved(ticksRecord('2027-03'));
    expect(earlier.length).toBeGreaterThan(0);
    await tap('Routine', 'Wake up', 'Home');
    await unlock();
    await tap('Routine', 'Today', 'Clear today’s ticks', 'Clear ticks');
    expect(await phone.saved(ticksRecord('2027-03'))).toEqual(earlier);
  });
});

describe('categories', () => {
  test('one is added with a colour, under a name of its own', async () => {
    const phone = await openEditor();
    await tap('Categories', 'Add category', 'Purple');
    await type('Name', ' morning ');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/already have/);
    await type('Name', 'Bedtime');
    await tap('Save');
    expect((await phone.saved(routineRecord)).categories[1]).toMatchObject({
      name: 'Bedtime',
      color: '#EDE9FE',
    });
  });

  test('all the steps of one are kept to school days at once', async () => {
    const phone = await openEditor({ before: (phone) => setSubscribed(phone, true) });
    await tap('Ready-made', 'Add Leaving home', 'Categories', 'Leaving home', 'Weekdays', 'Save');
    await tap('Morning', 'Purple', 'Save');
    const { steps } = await phone.saved(routineRecord);
    expect(steps.map(({ weekdays }) => weekdays.join(''))).toEqual([
      ...Array(4).fill('0123456'),
      ...Array(5).fill('12345'),
    ]);
  });

  test('deleting one leaves its steps with no category', async () => {
    const phone = await openEditor();
    await tap('Categories', 'Morning', 'Delete category', 'Delete');
    expect(screen.getByText('No categories yet')).toBeTruthy();
    expect(await phone.saved(routineRecord)).toMatchObject({
      categories: [],
      steps: SAMPLE.map((label) => ({ label, categoryId: null })),
    });
  });
});

describe('ready-made routines', () => {
  test('with room, one is added in one tap', async () => {
    const phone = await openEditor({ before: (phone) => setSubscribed(phone, true) });
    await tap('Ready-made', 'Add Bedtime');
    expect(await savedLabels(phone)).toEqual([...SAMPLE, ...BEDTIME]);
    expect(hasControl('Pyjamas')).toBe(true);
  });

  test('they make a day that runs from waking to bed, whichever is added first', async () => {
    const phone = await openEditor({
      before: (phone) => setSubscribed(phone, true).then(() => saveSteps(phone, [])),
    });
    for (const title of ['Bedtime', 'Toilet', 'Morning', 'Leaving home', 'Washing hands'])
      await tap('Ready-made', `Add ${title}`);
    const firstSteps = (await savedLabels(phone)).filter((_, place) => place % 5 === 0);
    expect(firstSteps).toEqual(['Wake up', 'Toilet', 'Trousers down', 'Tap on', 'Bath']);
  });

  test('Morning fills out the sample, keeps its ticks and changes, and is not offered twice', async () => {
    const phone = await launchApp({ family: 'demo' });
    await tap('Routine', 'Wake up', 'Home');
    await unlock();
    await tap('Routine', 'Breakfast');
    await type('Label', 'Porridge');
    await tap('Save', 'Ready-made', 'Add Morning', 'Ready-made');
    expect(screen.getByText('Added')).toBeTruthy();
    expect(['Add Morning', 'Add Sample'].filter(hasControl)).toEqual([]);
    expect((await phone.saved(routineRecord)).steps).toMatchObject(
      MORNING.map((label) => ({ label: label.replace('Breakfast', 'Porridge'), isSample: false })),
    );
    await tap('Back', 'Back', 'Back to Kid mode', 'Routine');
    expect(control('Wake up')).toBeChecked();
  });

  test('one that is not wanted goes again in one deletion', async () => {
    const phone = await openEditor({ before: (phone) => setSubscribed(phone, true) });
    const before = await phone.saved(routineRecord);
    await tap('Ready-made', 'Add Bedtime', 'Categories', 'Bedtime');
    await tap('Delete with its 5 steps', 'Delete');
    expect(await phone.saved(routineRecord)).toEqual(before);
    expect(isOn('Categories')).toBe(true);
  });

  test('in the demo one replaces the sample if the parent agrees, and a second adds nothing', async () => {
    const phone = await openEditor();
    await tap('Ready-made', 'Add Bedtime', 'Cancel');
    expect(await savedLabels(phone)).toEqual(SAMPLE);
    await tap('Add Bedtime', 'Replace', 'Ready-made', 'Add Toilet');
    expect(isOn('Subscription')).toBe(true);
    expect(await savedLabels(phone)).toEqual(BEDTIME);
    expect((await phone.saved(routineRecord)).categories).toMatchObject([{ name: 'Bedtime' }]);
  });

  test('a sample step that the parent has changed is never replaced', async () => {
    const phone = await openEditor({ before: (phone) => setSubscribed(phone, true) });
    await tap('Breakfast', 'Weekdays', 'Save', 'Ready-made', 'Replace the sample with Bedtime');
    expect(await savedLabels(phone)).toEqual(['Breakfast', ...BEDTIME]);
  });

  test('on a full disk nothing is added and the sample stays', async () => {
    const phone = await openEditor();
    phone.disk.full = true;
    await tap('Ready-made', 'Add Bedtime', 'Replace');
    expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
    expect(await savedLabels(phone)).toEqual(SAMPLE);
  });

  test('the sample comes back when the parent asks', async () => {
    const phone = await openEditor({ before: (phone) => saveSteps(phone, []) });
    await tap('Ready-made', 'Add Sample', 'Ready-made');
    expect(await savedLabels(phone)).toEqual(SAMPLE);
    expect(hasControl('Add Sample')).toBe(false);
  });
});

test('the parent’s choices for the routine and for breathing are saved', async () => {
  const phone = await openEditor();
  await tap(
    'Routine and breathing options',
    'First, Then',
    'Cycles: more',
    'Spoken cue',
    'Gentle buzz',
  );
  expect(await phone.saved(settingsRecord)).toMatchObject({
    routineView: 'firstThen',
    breathingCycles: 5,
    breathingVoice: false,
    breathingHaptic: false,
  });
});
