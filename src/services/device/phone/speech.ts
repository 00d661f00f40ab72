import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech, SpeechVoice } from '../Device';

/** With no engine, the list of voices never arrives. */
const ENGINE_WAIT_MS = 5000;

let offlineVoices: SpeechVoice[] = [];
let homeLanguage = 'en-US';

function remember(voices: Voice[]): SpeechVoice[] {
  offlineVoices = voices
    .filter(({ identifier }) => !identifier.includes('-network'))
    .map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  return offlineVoices;
}

function voiceOptions(voiceId: string | null): { voice?: string; language: string } {
  const chosen = offlineVoices.find(({ id }) => id === voiceId);
  if (Platform.OS !== 'android') {
    return { voice: chosen?.id, language: chosen?.language ?? homeLanguage };
  }
  // Android's own default may be a network voice, and it misreads a language with a region.
  const voice =
    chosen ??
    offlineVoices.find(({ language }) => language === homeLanguage) ??
    offlineVoices.find(({ language }) => language.startsWith('en'));
  return { voice: voice?.id, language: voice?.language.split(/[-_]/)[0] ?? 'en' };
}

export const speech: Speech = {
  speak(text, { rate, volume, voiceId }, { onStart, onEnd, onError }) {
    speak(text, {
      ...voiceOptions(voiceId),
      rate,
      volume,
      onStart,
      onDone: onEnd,
      onStopped: onEnd,
      onError,
    });
  },
  stop: () => void stop().catch(() => {}),
  voices() {
    const english = getLocales().find(({ languageCode }) => languageCode === 'en');
    homeLanguage = english?.languageTag ?? homeLanguage;
    return new Promise((resolve) => {
      const wait = setTimeout(() => resolve(offlineVoices), ENGINE_WAIT_MS);
      void getAvailableVoicesAsync()
        .then(remember, () => offlineVoices)
        .then(resolve)
        .finally(() => clearTimeout(wait));
    });
  },
};
