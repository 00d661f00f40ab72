import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync } from 'expo-speech';
import { AppState, Platform } from 'react-native';

import type { SpeechVoice } from '../Device';

/** A stuck engine never sends its list. */
const LIST_WAIT_MS = 5000;
/** Less than the voice queue gives a word before it moves on. */
const FIRST_WORD_WAIT_MS = 2000;
/** The English that engines come with. */
const BUILT_IN = 'en-US';

export interface VoiceOption {
  voice?: string;
  language: string;
}

let offline: SpeechVoice[] | undefined;
let homeLanguage = BUILT_IN;
let reading: Promise<void> | undefined;

async function read(): Promise<void> {
  const english = getLocales().find(({ languageCode }) => languageCode === 'en');
  homeLanguage = english?.languageTag ?? BUILT_IN;
  try {
    offline = (await getAvailableVoicesAsync())
      .filter(({ identifier }) => !identifier.includes('-network'))
      .map(({ identifier, name, language }) => ({ id: identifier, name, language }))
      // Android lists them in no fixed order, and the child's voice must be the same each day.
      .sort((one, other) => (one.id < other.id ? -1 : 1));
  } catch {
    offline ??= [];
  }
}

function refresh(): Promise<void> {
  // A voice can be deleted while the app is away, and iOS says nothing in a voice that is gone.
  if (!reading) AppState.addEventListener('change', (state) => state === 'active' && refresh());
  return (reading = read());
}

function atMost(ms: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const wait = setTimeout(resolve, ms);
    void work.then(resolve).finally(() => clearTimeout(wait));
  });
}

export async function listVoices(): Promise<SpeechVoice[]> {
  await atMost(LIST_WAIT_MS, refresh());
  return offline ?? [];
}

/** Calls back at once, unless the choice of voice hangs on a list that is still on its way. */
export function whenVoiceIsKnown(voiceId: string | null, then: () => void): void {
  if (offline || (!voiceId && Platform.OS !== 'android')) then();
  else void atMost(FIRST_WORD_WAIT_MS, reading ?? refresh()).then(then);
}

/** Best first. Android also lists voices that were never downloaded, and those fail. */
export function voicesToTry(voiceId: string | null): VoiceOption[] {
  const chosen = offline?.find(({ id }) => id === voiceId);
  if (Platform.OS !== 'android') {
    return [{ voice: chosen?.id, language: chosen?.language ?? homeLanguage }];
  }
  // Android's own default may be a network voice, and it misreads a language with a region.
  const spares = [homeLanguage, BUILT_IN, 'en'].map((wanted) =>
    offline?.find(({ language }) => language.startsWith(wanted)),
  );
  const options = [...new Set([chosen, ...spares])]
    .filter((voice) => !!voice)
    .map(({ id, language }) => ({ voice: id, language: language.replace(/-.*/, '') }));
  return options.length > 0 ? options : [{ language: 'en' }];
}
