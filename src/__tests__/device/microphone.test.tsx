import { renderHook } from '@testing-library/react-native';

import { microphone } from '@/services/device/phone/microphone';

import { pass, setAppState } from './doubles/app';
import { audio, loudness } from './doubles/expoAudio';

jest.mock('expo-audio', () => require('./doubles/expoAudio').expoAudio);

const FIRST_FILE = 'file:///cache/recording-1.m4a';
const SECOND_FILE = 'file:///cache/recording-2.m4a';

function mount() {
  const { result, unmount } = renderHook(microphone.useRecorder);
  function record() {
    const take = { outcome: 'pending', onStart: jest.fn() };
    result.current.record(10, take.onStart).then(
      (uri) => (take.outcome = uri),
      () => (take.outcome = 'failed'),
    );
    return take;
  }
  async function stop() {
    result.current.stop();
    await pass(10);
  }
  return { record, stop, unmount };
}

test('after a recording, tiles are as loud as before, even with the silent switch on', async () => {
  audio.silentSwitch = true;
  const { record, stop } = mount();
  const take = record();
  await pass(2000);
  expect(take.onStart).toHaveBeenCalledTimes(1);
  expect(audio.mode.allowsRecording).toBe(true);

  await stop();
  expect(take.outcome).toBe(FIRST_FILE);
  expect(loudness()).toBe('full');
});

test('a recording ends by itself at the limit', async () => {
  const take = mount().record();
  await pass(9990);
  expect(take.outcome).toBe('pending');
  await pass(20);
  expect(take.outcome).toBe(FIRST_FILE);
});

test('leaving the app ends the recording and keeps it, and coming back does not resume it', async () => {
  const take = mount().record();
  await pass(2000);
  await setAppState('background');
  await setAppState('active');
  expect(take.outcome).toBe(FIRST_FILE);
  expect(audio.recorder.state).toBe('idle');
});

test('a recording that a phone call has paused still ends', async () => {
  const take = mount().record();
  await pass(2000);
  audio.recorder.interrupt();
  await pass(8500);
  expect(take.outcome).toBe(FIRST_FILE);
});

test('a stop before it began gives no silent clip, and the next recording works', async () => {
  const { record, stop } = mount();
  const first = record();
  await stop();
  expect(first.outcome).toBe('failed');
  expect(first.onStart).not.toHaveBeenCalled();

  const second = record();
  await pass(1000);
  await stop();
  expect(second.outcome).toBe(SECOND_FILE);
});

test('a spare stop does not end the next recording with the previous file', async () => {
  const { record, stop } = mount();
  record();
  await pass(11_000);
  void stop();
  const second = record();
  await pass(1000);
  expect(second.outcome).toBe('pending');
});

test('a second request leaves the running recording alone', async () => {
  const { record } = mount();
  const [first, second] = [record(), record()];
  await pass(1000);
  expect([first.outcome, second.outcome]).toEqual(['pending', 'failed']);
  expect(audio.mode.allowsRecording).toBe(true);
});

test.each([
  ['while it is being prepared', false],
  ['mid-recording', true],
])('a recorder released %s fails at once and leaves the app loud', async (_when, hasBegun) => {
  const { record, unmount } = mount();
  const take = record();
  if (hasBegun) await pass(2000);
  unmount();
  await pass();
  expect(take.outcome).toBe('failed');
  expect(loudness()).toBe('full');
});

test.each(['microphoneFails', 'losesReports'] as const)(
  'the fault %s ends the recording and leaves the app loud',
  async (fault) => {
    audio[fault] = true;
    const take = mount().record();
    await pass(14_000);
    expect(take.outcome).toBe('failed');
    expect(loudness()).toBe('full');
  },
);

test('the permission is a plain yes or no', async () => {
  expect(await microphone.askPermission()).toBe(true);
  audio.microphoneFails = true;
  expect(await microphone.askPermission()).toBe(false);
});
