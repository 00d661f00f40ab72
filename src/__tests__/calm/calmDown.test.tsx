import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { eraseContent } from '@/services/family/erase';
import { createBurrow } from '@/store/createBurrow';

import { mediaFile, saveSettings, saveTileChanges } from '../../../test/arrange';
import { saveStepChanges, setSubscribed } from '../../../test/arrangeRoutine';
import { phoneWith } from '../../../test/fakePhone';
import {
  control,
  hasControl,
  launchApp,
  sentence,
  setPresence,
  tap,
  unlock,
  wait,
} from '../../../test/launchApp';

const HOUR_MS = 3_600_000;
const QUICK_WORDS = ['help', 'stop', 'break', 'yes', 'no'];

const timeLeft = () => screen.getByRole('timer').props['aria-label'];
const lengths = () => screen.getAllByRole('button', { name: /^\d+ minutes?$/ }).length;
const withTimedStep = (phone) => saveStepChanges(phone, 'Breakfast', { minutes: 1 });

async function startTimer() {
  const phone = await launchApp({ family: 'demo' });
  await tap('Calm Down', 'Timer', '1 minute');
  return phone;
}

async function openBreathing(settings = {}) {
  const phone = await launchApp({
    family: 'demo',
    before: (phone) => setSubscribed(phone, true).then(() => saveSettings(phone, settings)),
  });
  await tap('Calm Down', 'Breathing');
  return phone;
}

async function breathe(phases) {
  for (let phase = 0; phase < phases; phase++) await wait(4000);
}

describe('the timer', () => {
  test('it runs two taps after Calm Down opens, keeps the screen awake and ends softly', async () => {
    const phone = await startTimer();
    jest.setSystemTime(Date.now() + 58_000);
    await wait(1000);
    expect([timeLeft(), phone.world.keptAwake, phone.heard()]).toEqual(['0:01 left', 1, []]);
    await wait(1000);
    expect([phone.world.keptAwake, phone.heard()]).toEqual([0, ['chime']]);
    expect(screen.getByText('All done')).toBeTruthy();
    expect(screen.queryByRole('alert')).toBeNull();
    await tap('OK', 'Timer');
    expect(lengths()).toBe(3);
  });

  test('premium offers one to ten minutes', async () => {
    await openBreathing();
    await tap('Back', 'Timer');
    expect(lengths()).toBe(10);
  });

  test('it pauses, goes on and stops, but not for the second half of a double tap', async () => {
    const phone = await startTimer();
    await tap('Stop timer');
    await wait(2000);
    await tap('Pause', 'Pause');
    await wait(120_000);
    expect([timeLeft(), phone.world.keptAwake]).toEqual(['0:58 left', 0]);
    await tap('Go on');
    await wait(1000);
    expect([timeLeft(), phone.world.keptAwake]).toEqual(['0:57 left', 1]);
    await tap('Stop timer');
    await wait(120_000);
    expect([phone.heard(), phone.world.keptAwake]).toEqual([[], 0]);
  });

  test('it runs on while the child talks, and its end waits for the word being said', async () => {
    const phone = await startTimer();
    await tap('Talk');
    await wait(59_900);
    await tap('juice');
    await wait(1000);
    expect(phone.speaker.log).toMatchObject([
      { what: 'juice', fate: 'whole' },
      { what: 'chime', overlapped: false },
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent('The timer has finished.');
    expect(sentence()).toEqual(['juice']);
  });

  test('time in the background counts, and an end there is heard on return', async () => {
    const phone = await startTimer();
    await setPresence(phone, 'background');
    jest.setSystemTime(Date.now() + 19_000);
    await setPresence(phone, 'active');
    await wait(1000);
    expect(timeLeft()).toBe('0:40 left');

    await tap('Home');
    await setPresence(phone, 'background');
    await wait(120_000);
    expect(phone.heard()).toEqual([]);
    await setPresence(phone, 'active');
    expect([phone.heard(), phone.world.keptAwake]).toEqual([['chime'], 0]);
  });

  test('a clock put back an hour costs it a second at most', async () => {
    const phone = await startTimer();
    await wait(5000);
    jest.setSystemTime(Date.now() - HOUR_MS);
    await wait(1000);
    expect(timeLeft()).toBe('0:55 left');
    await tap('Home');
    await wait(55_000);
    expect([phone.heard(), phone.world.keptAwake]).toEqual([['chime'], 0]);
  });

  test('a step’s timer is found again from its step, and a tick ends it', async () => {
    const phone = await launchApp({ family: 'demo', before: withTimedStep });
    await tap('Routine', 'Start timer for Breakfast', 'Back');
    await wait(3000);
    await tap('Show timer for Breakfast');
    expect(timeLeft()).toBe('0:57 left');
    await tap('Back', 'Breakfast');
    await wait(60_000);
    expect([phone.heard(), phone.world.keptAwake]).toEqual([['chime'], 0]);
  });

  test.each([
    ['a break', ['Calm Down', 'Timer', '1 minute'], 'Timer'],
    ['a step', ['Routine', 'Start timer for Breakfast'], 'Start timer for Breakfast'],
  ])('for %s, Again runs the same time at once and Stop leads back', async (_, taps, start) => {
    const phone = await launchApp({ family: 'demo', before: withTimedStep });
    await tap(...taps);
    jest.setSystemTime(Date.now() + 59_000);
    await wait(1000);
    await tap('Again');
    await wait(1000);
    expect(timeLeft()).toBe('0:59 left');
    await tap('Stop timer');
    expect([hasControl(start), phone.world.keptAwake]).toEqual([true, 0]);
  });

  test('it is dropped when its step is deleted', async () => {
    const phone = await launchApp({ family: 'demo', before: withTimedStep });
    await tap('Routine', 'Start timer for Breakfast', 'Home');
    await unlock();
    await tap('Routine', 'Breakfast', 'Delete step');
    expect(phone.world.keptAwake).toBe(1);
    await tap('Delete');
    expect(phone.world.keptAwake).toBe(0);
    await wait(60_000);
    expect(phone.heard()).toEqual([]);
  });

  test('it is dropped when all content is deleted', async () => {
    const phone = await phoneWith('demo');
    const { store, records } = createBurrow(phone.device);
    await store.getState().open();
    store.getState().startTimer(1, null);
    await records.commit(eraseContent({ files: phone.device.files, keepCheckIns: false }));
    await wait(60_000);
    expect([store.getState().timer, phone.heard(), phone.world.keptAwake]).toEqual([null, [], 0]);
  });
});

describe('box breathing', () => {
  test('each phase is cued every four seconds, for as many breaths as the child chooses', async () => {
    const phone = await openBreathing();
    expect(screen.getByText('4 breaths')).toBeTruthy();
    await tap('Fewer breaths', 'Fewer breaths', 'Fewer breaths');
    expect(control('Fewer breaths')).toBeDisabled();
    await tap('Start');
    expect(phone.world.keptAwake).toBe(1);
    await breathe(4);
    expect(phone.heard()).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Hold', 'chime']);
    expect([phone.world.haptics, phone.world.keptAwake]).toEqual([4, 0]);
    expect(screen.getByText('All done')).toBeTruthy();
    expect(phone.disk.writes).toEqual([]);
  });

  test('the parent sets the cycles, and can turn the voice and the haptic off', async () => {
    const phone = await openBreathing({
      breathingCycles: 10,
      breathingVoice: false,
      breathingHaptic: false,
    });
    expect(control('More breaths')).toBeDisabled();
    await tap('Start');
    await breathe(2);
    expect(screen.getByText('Breathe out')).toBeTruthy();
    expect(screen.getByRole('img', { name: 'Breath 1 of 10' })).toBeTruthy();
    expect([phone.heard(), phone.world.haptics]).toEqual([[], 0]);
  });

  test.each([
    [false, ['3 breaths', 'Breathe in', 'Hold']],
    [true, ['3 breaths']],
  ])('with the spoken cue %s, a screen reader says %j', async (breathingVoice, said) => {
    await openBreathing({ breathingVoice });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await tap('Fewer breaths', 'Start');
    await breathe(1);
    expect(announce.mock.calls.flat()).toEqual(said);
  });

  test('it never talks over a child who has gone to Talk', async () => {
    const phone = await openBreathing();
    await tap('Start', 'Talk');
    await breathe(3);
    expect([phone.heard(), phone.world.keptAwake]).toEqual([['Breathe in'], 0]);
  });

  test('it waits in the background, and goes on with a breath in', async () => {
    const phone = await openBreathing();
    await tap('Start');
    await breathe(1);
    await setPresence(phone, 'background');
    await wait(120_000);
    await setPresence(phone, 'active');
    expect(screen.getByText('Paused')).toBeTruthy();
    await tap('Go on');
    expect(phone.heard()).toEqual(['Breathe in', 'Hold', 'Breathe in']);
  });
});

test.each([
  ['the timer', ['Back', 'Timer', '1 minute']],
  ['the square', ['Start']],
])('%s renders nothing from frame to frame', async (_, taps) => {
  await openBreathing();
  await tap(...taps);
  const allProps = () => screen.UNSAFE_root.findAll(() => true).map(({ props }) => props);
  await wait(100);
  const before = new Set(allProps());
  await wait(800);
  expect(allProps().filter((props) => !before.has(props)).length).toBe(0);
});

describe('the quick words', () => {
  test.each(['Routine', 'Calm Down'])(
    'on %s they speak and stay out of the strip',
    async (place) => {
      const phone = await launchApp({
        family: 'demo',
        before: (phone) =>
          saveTileChanges(phone, 'help', { label: 'Help!', audioPath: mediaFile(phone, 'help') }),
      });
      await tap(place);
      for (const word of QUICK_WORDS) {
        await tap(word);
        await wait(500);
      }
      expect(phone.heard()).toEqual(['clip:help', ...QUICK_WORDS.slice(1)]);
      await tap('Talk');
      expect(sentence()).toEqual([]);
    },
  );

  test('they honour the touch aids', async () => {
    const phone = await launchApp({
      family: 'demo',
      before: (phone) => saveSettings(phone, { ignoreRepeatsMs: 1000 }),
    });
    await tap('Calm Down', 'no', 'no', 'no', 'yes');
    await wait(2000);
    expect(phone.heard()).toEqual(['no', 'yes']);
  });
});

test('in the demo breathing is a lock picture, and no screen speaks of buying', async () => {
  await launchApp({ family: 'demo', before: withTimedStep });
  for (const name of [
    'Routine',
    'Start timer for Breakfast',
    'Home',
    'Calm Down',
    'Timer',
    '3 minutes',
    'Back',
  ]) {
    await tap(name);
    const selling = /buy|subscri|premium|upgrade|unlock|demo|price/i;
    expect([
      ...screen.queryAllByText(selling),
      ...screen.queryAllByLabelText(selling),
    ]).toHaveLength(0);
  }
  expect(hasControl(/Breathing/)).toBe(false);
  await tap(screen.getByRole('img', { name: 'Breathing, locked' }));
  expect(screen.getByRole('heading', { name: 'Calm Down' })).toBeTruthy();
});
