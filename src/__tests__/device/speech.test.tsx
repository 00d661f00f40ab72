import type { SpeechOptions } from 'expo-speech';

import type { Speech } from '@/services/device/Device';

import { afresh, isAndroid, pass, setAppState } from './doubles/app';

const VOICES = [
  ['en-gb-a-network', 'en-GB'],
  ['en-gb-c-local', 'en-GB'],
  ['en-gb-b-local', 'en-GB'],
  ['en-us-a-local', 'en-US'],
  ['pl-pl-a-local', 'pl-PL'],
].map(([identifier, language]) => ({ identifier, name: identifier, language }));

function launch({ startUpMs = 0, voices = VOICES } = {}) {
  const engine = {
    voices,
    notDownloaded: [] as unknown[],
    spoken: [] as (SpeechOptions & { text: string })[],
  };
  const expoSpeech = {
    maxSpeechInputLength: 4000,
    getAvailableVoicesAsync: () =>
      new Promise((resolve) => setTimeout(() => resolve(engine.voices), startUpMs)),
    speak(text: string, options: SpeechOptions) {
      const isGone = options.voice && !engine.voices.some((v) => v.identifier === options.voice);
      // A refused call reaches none of the callbacks.
      if (text.length > 4000 || (isGone && !isAndroid)) return;
      if (engine.voices.length === 0 || engine.notDownloaded.includes(options.voice)) {
        setTimeout(() => options.onError?.(new Error()));
      } else {
        engine.spoken.push({ text, ...options });
        setTimeout(options.onDone as () => void, 300);
      }
    },
    stop: () => Promise.reject(new Error('No engine')),
  };
  const speech: Speech = afresh(() => require('@/services/device/phone/speech').speech, {
    'expo-speech': expoSpeech,
    'expo-localization': { getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }] },
  });
  const listed = speech.voices();
  function say(text: string, voiceId: string | null = null) {
    const events = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
    speech.speak(text, { rate: 0.9, volume: 0.5, voiceId }, events);
    return events;
  }
  return { engine, speech, listed, say };
}

test('a word is spoken at once, offline, in the phone’s own English', async () => {
  const { engine, say } = launch();
  await pass();
  const { onEnd } = say('juice');
  const voice = isAndroid ? { voice: 'en-gb-b-local', language: 'en' } : { language: 'en-GB' };
  expect(engine.spoken).toMatchObject([{ text: 'juice', rate: 0.9, volume: 0.5, ...voice }]);
  await pass(300);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a network voice is neither offered nor used', async () => {
  const { engine, listed, say } = launch();
  await pass();
  say('juice', 'en-gb-a-network');
  expect(await listed).toHaveLength(VOICES.length - 1);
  expect(engine.spoken[0]!.voice).not.toBe('en-gb-a-network');
});

test('a word tapped before the list has arrived is spoken in the chosen voice', async () => {
  const { engine, say } = launch({ startUpMs: 800 });
  say('sok', 'pl-pl-a-local');
  await pass(800);
  expect(engine.spoken).toMatchObject([
    { voice: 'pl-pl-a-local', language: isAndroid ? 'pl' : 'pl-PL' },
  ]);
});

test('a word that was waiting for the list is not spoken after a stop', async () => {
  const { engine, speech, say } = launch({ startUpMs: 800 });
  say('sok', 'pl-pl-a-local');
  speech.stop();
  await pass(800);
  expect(engine.spoken).toEqual([]);
});

test('a list that never comes holds up neither the word nor the parent', async () => {
  const { engine, listed, say } = launch({ startUpMs: 1e9 });
  say('juice', 'en-gb-b-local');
  await pass(2000);
  expect(engine.spoken).toHaveLength(1);
  await pass(3000);
  expect(await listed).toEqual([]);
});

test('tiles still speak after the chosen voice is deleted in the system’s settings', async () => {
  const { engine, say } = launch();
  await pass();
  engine.voices = VOICES.slice(0, -1);
  await setAppState('active');
  say('juice', 'pl-pl-a-local');
  expect(engine.spoken).toHaveLength(1);
});

test('more text than the engine takes is cut, not refused', async () => {
  const { engine, say } = launch();
  await pass();
  say('more '.repeat(1000));
  expect(engine.spoken[0]!.text).toHaveLength(4000);
});

test('with no engine the list is empty, and a word reports one error', async () => {
  const { listed, say } = launch({ voices: [] });
  await pass();
  const { onError } = say('juice');
  await pass(10);
  expect(await listed).toEqual([]);
  expect(onError).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('a voice that is listed but was never downloaded gives way to one that works', async () => {
    const { engine, say } = launch();
    engine.notDownloaded = ['pl-pl-a-local', 'en-gb-b-local'];
    await pass();
    const { onError } = say('juice', 'pl-pl-a-local');
    await pass(10);
    expect(engine.spoken).toMatchObject([{ voice: 'en-us-a-local' }]);
    expect(onError).not.toHaveBeenCalled();
  });
}
