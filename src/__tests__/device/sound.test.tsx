import { sound } from '@/services/device/phone/sound';

import { pass } from './doubles/app';
import { audio, loudness } from './doubles/expoAudio';

jest.mock('expo-audio', () => require('./doubles/expoAudio').expoAudio);

function play(source: string, volume = 1) {
  const events = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  sound.play(source, volume, events);
  return { ...events, player: [...audio.players].at(-1)! };
}

afterEach(() => sound.stop());

test('tiles are heard with the silent switch on', async () => {
  audio.silentSwitch = true;
  await sound.prepare();
  expect(loudness()).toBe('full');
});

test('a clip plays at the given volume, and its end does not cut off the speech after it', async () => {
  const { player, onStart, onEnd } = play('file:///juice.m4a', 0.4);
  await pass();
  expect(player.volume).toBe(0.4);
  expect(onStart).toHaveBeenCalled();

  player.reachEnd();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(loudness()).toBe('full');
  expect(player.released).toBe(true);
});

test('a damaged clip reports an error, and not an end', async () => {
  const { onEnd, onError } = play('file:///damaged.m4a');
  await pass();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('each clip replaces the last, and no player is left behind', async () => {
  const first = play('file:///one.m4a');
  const second = play('file:///two.m4a');
  await pass();
  expect(first.player.playing).toBe(false);
  expect(first.onError).not.toHaveBeenCalled();
  expect([...audio.players]).toEqual([second.player]);

  sound.stop();
  expect(audio.players.size).toBe(0);
});

test('without the native module, the system volume is unknown', () => {
  expect(sound.systemVolume()).toBeNull();
});
