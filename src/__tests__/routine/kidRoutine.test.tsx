import { act, screen, within } from '@testing-library/react-native';

import { ticksRecord } from '@/services/routine/records';
import { SETTLE_MS } from '@/services/routine/taps';

import { mediaFile, saveSettings } from '../../../test/arrange';
import {
  saveStepChanges,
  saveSteps,
  setSubscribed,
  stepsInView,
} from '../../../test/arrangeRoutine';
import {
  control,
  hasControl,
  launchApp,
  setPresence,
  tap,
  touch,
  wait,
} from '../../../test/launchApp';

const SAMPLE = ['Wake up', 'Get dressed', 'Breakfast', 'Brush teeth'];
const MARCH = ticksRecord('2027-03');

async function openRoutine(options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await tap('Routine');
  return phone;
}

const currentStep = () =>
  stepsInView().find((label) => control(label).props.accessibilityHint.startsWith('Now'));

async function tick(...labels) {
  for (const label of labels) {
    await tap(label);
    await wait(SETTLE_MS);
  }
}

describe('ticking', () => {
  test('the chime and the haptic come inside the handler of the tap', async () => {
    const phone = await openRoutine();
    expect(stepsInView()).toEqual(SAMPLE);
    const step = control('Wake up');
    const finger = { identifier: 0, pageX: 0, pageY: 0 };
    act(() => {
      touch(step, 'onTouchStart', [finger], [finger]);
      touch(step, 'onTouchEnd', [finger], []);
      expect([phone.heard(), phone.world.haptics]).toEqual([['chime'], 1]);
    });
    await wait();
    expect(screen.getByRole('progressbar', { name: '1 of 4 done' })).toBeTruthy();

    await openRoutine({ phone });
    expect(control('Wake up')).toBeChecked();
    expect(currentStep()).toBe('Get dressed');
  });

  test('a run of taps stores one completion, and no card moves until it ends', async () => {
    const phone = await openRoutine();
    for (let taps = 0; taps < 5; taps++) {
      await tap('Wake up');
      await wait(400);
      expect(currentStep()).toBe('Wake up');
    }
    await wait(SETTLE_MS);
    expect(currentStep()).toBe('Get dressed');
    expect(control('Wake up')).toBeChecked();
    expect(phone.heard()).toEqual(['chime']);
    expect(await phone.saved(MARCH)).toHaveLength(1);
  });

  test('tick, undo and tick again leaves the step done with one completion', async () => {
    const phone = await openRoutine();
    expect(control('Undo')).toBeDisabled();
    await tap('Wake up', 'Undo');
    expect(control('Wake up')).not.toBeChecked();
    await tap('Wake up');
    expect(control('Wake up')).toBeChecked();
    expect(await phone.saved(MARCH)).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('a missed tick does not hold up the day, and Undo takes back the latest tick', async () => {
    await openRoutine();
    await tick('Breakfast', 'Wake up');
    expect(currentStep()).toBe('Brush teeth');
    await tick('Brush teeth');
    expect(screen.getByRole('img', { name: 'All done' })).toBeTruthy();
    await tick('Undo', 'Undo');
    expect(screen.queryByRole('img', { name: 'All done' })).toBeNull();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
    expect(control('Breakfast')).toBeChecked();
  });

  test('a double tap on Undo takes back one tick', async () => {
    await openRoutine();
    await tap('Wake up', 'Get dressed', 'Undo', 'Undo');
    expect(control('Get dressed')).not.toBeChecked();
    expect(control('Wake up')).toBeChecked();
  });

  test('a tick that cannot be saved is taken back, with a message', async () => {
    const phone = await openRoutine();
    phone.disk.full = true;
    await tap('Wake up');
    expect(control('Wake up')).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
  });

  test('hearing a step plays its clip or its label, and ticks nothing', async () => {
    const phone = await openRoutine({
      before: (phone) =>
        saveStepChanges(phone, 'Breakfast', { audioPath: mediaFile(phone, 'toast') }),
    });
    await tick('Hear Wake up', 'Hear Breakfast');
    expect(phone.heard()).toEqual(['Wake up', 'clip:toast']);
    expect(phone.disk.writes).toEqual([]);
  });

  test('First, Then shows two steps, and a tap on Then only says it', async () => {
    const phone = await openRoutine({
      before: (phone) => saveSettings(phone, { routineView: 'firstThen' }),
    });
    expect(SAMPLE.filter(hasControl)).toEqual(['Wake up', 'Get dressed']);
    await tick('Get dressed', 'Wake up');
    expect(phone.heard()).toEqual(['Get dressed', 'chime']);
    expect(SAMPLE.filter(hasControl)).toEqual(['Get dressed', 'Breakfast']);
    await tick(...SAMPLE.slice(1));
    expect(stepsInView()).toEqual([]);
    expect(screen.getByRole('img', { name: 'All done' })).toBeTruthy();
  });
});

describe('the day', () => {
  const withMondaySwim = (phone) =>
    saveSteps(phone, [{ label: 'Swim', weekdays: [1] }, { label: 'Tea' }, { label: 'Bed' }]);

  test('a Monday step is gone on Tuesday and unticked on the next Monday', async () => {
    const phone = await openRoutine({ before: withMondaySwim });
    await tick('Swim');
    for (const [day, steps] of [
      [2, ['Tea', 'Bed']],
      [8, ['Swim', 'Tea', 'Bed']],
    ]) {
      await setPresence(phone, 'background');
      jest.setSystemTime(new Date(2027, 2, day, 8));
      await setPresence(phone, 'active');
      expect(stepsInView()).toEqual(steps);
    }
    expect(control('Swim')).not.toBeChecked();
  });

  test('a screen left open starts again at midnight, into a new month', async () => {
    jest.setSystemTime(new Date(2027, 1, 28, 23, 59, 50));
    const phone = await openRoutine({ before: withMondaySwim });
    await tap('Tea');
    await wait(9999);
    expect(control('Tea')).toBeChecked();
    await wait(1);
    expect(stepsInView()).toEqual(['Swim', 'Tea', 'Bed']);
    expect(control('Tea')).not.toBeChecked();
    await tap('Swim');
    expect(await phone.saved(MARCH)).toMatchObject([{ date: '2027-03-01' }]);
  });

  test.each([
    [true, '19:05 · Morning'],
    [false, '7:05 pm · Morning'],
  ])('with a 24-hour clock %s, a step shows "%s"', async (uses24HourClock, detail) => {
    await openRoutine({
      before(phone) {
        phone.world.uses24HourClock = uses24HourClock;
        return saveStepChanges(phone, 'Wake up', { time: '19:05' });
      },
    });
    expect(within(control('Wake up')).getByText(detail)).toBeTruthy();
  });

  test('with no steps there is a picture and a kind word', async () => {
    await openRoutine({ before: (phone) => saveSteps(phone, []) });
    expect(screen.getByText('No steps yet — ask a grown-up to add some.')).toBeTruthy();
    expect(screen.getByLabelText('A rabbit waiting')).toBeTruthy();
  });

  test('steps that cannot be read are not taken for no steps', async () => {
    const phone = await launchApp({ family: 'demo' });
    phone.disk.beforeRead = (target) => {
      if (target.endsWith('routine')) throw new Error('EIO');
    };
    await tap('Routine', 'help');
    expect(screen.getByText(/won’t open/)).toBeTruthy();
    expect(phone.heard()).toEqual(['help']);
  });

  test.each([
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ])('every step is reached by taps alone at $width by $height', async (size) => {
    await openRoutine({ family: 'premium', size });
    const seen = new Set(stepsInView());
    while (!control('Later steps').props['aria-disabled']) {
      await tap('Later steps');
      stepsInView().forEach((label) => seen.add(label));
    }
    expect(seen.size).toBe(14);
    await tap('Earlier steps');
    await tick(stepsInView().at(-1));
    expect(currentStep()).toBeDefined();
  });

  test('after a lapse the first five steps show, and a long timer runs for three minutes', async () => {
    await openRoutine({ family: 'premium', before: (phone) => setSubscribed(phone, false) });
    expect(stepsInView()).toEqual([...SAMPLE, 'Shoes on']);
    expect(hasControl('Later steps')).toBe(false);
    await tap('Start timer for Get dressed');
    expect(screen.getByRole('timer', { name: '3:00 left' })).toBeTruthy();
  });
});

describe('what a tick costs', () => {
  test('it renders no step whose look stays the same', async () => {
    await openRoutine();
    // Each render of a step hands its view a new element to draw.
    const faces = () => SAMPLE.map((label) => control(label).props.children);
    const before = faces();
    await tick('Wake up');
    expect(faces().map((face, index) => face !== before[index])).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('five years of history add no read and no written byte', async () => {
    const written = [];
    for (const family of ['premium', 'large']) {
      const { disk } = await openRoutine({ family });
      await tick('Wake up');
      written.push(disk.writes.reduce((sum, { bytes }) => sum + bytes, 0));
      const months = disk.reads.flatMap((target) => target.match(/ticks\.[\d-]+/) ?? []);
      expect(new Set(months)).toEqual(new Set([MARCH.key]));
    }
    expect(written[0]).toBeGreaterThan(0);
    expect(written[1]).toBe(written[0]);
  });
});
