import type { SpeechVoice } from '@/services/device/Device';
import { splitWords } from '@/services/pictures/words';

export interface ListedVoice {
  /** Null leaves the choice to the app. */
  id: string | null;
  name: string;
  detail: string;
}

const AUTOMATIC: ListedVoice = {
  id: null,
  name: 'Automatic',
  detail: 'This device’s usual English voice',
};

const table = (pairs: string): Map<string, string> =>
  new Map(pairs.split(/,\s+/).map((pair) => [pair.slice(0, 2), pair.slice(3)]));

// Hermes has no Intl.DisplayNames. Whatever is missing here is shown by its code.
const LANGUAGES = table(`ar Arabic, bg Bulgarian, bn Bengali, ca Catalan, cs Czech, cy Welsh,
  da Danish, de German, el Greek, en English, es Spanish, fa Persian, fi Finnish, fr French,
  gu Gujarati, he Hebrew, hi Hindi, hr Croatian, hu Hungarian, id Indonesian, it Italian,
  ja Japanese, ko Korean, lt Lithuanian, ms Malay, nb Norwegian, nl Dutch, pa Punjabi, pl Polish,
  pt Portuguese, ro Romanian, ru Russian, sk Slovak, sv Swedish, ta Tamil, th Thai, tr Turkish,
  uk Ukrainian, ur Urdu, vi Vietnamese, zh Chinese`);

const REGIONS = table(`AU Australia, BE Belgium, BR Brazil, CA Canada, CN China, ES Spain,
  FR France, GB UK, HK Hong Kong, IE Ireland, IN India, MX Mexico, NG Nigeria, NL Netherlands,
  NZ New Zealand, PT Portugal, TW Taiwan, US US, ZA South Africa`);

function languageName(tag: string): string {
  const [code = '', place = ''] = tag.split(/[-_]/);
  const language = LANGUAGES.get(code.toLowerCase());
  const region = REGIONS.get(place.toUpperCase());
  return language && region ? `${language} (${region})` : (language ?? tag);
}

/** Android names a voice by a code, such as "en-gb-x-gba-local". */
const isCode = (name: string): boolean => /^[a-z]{2,3}[-_]\S+$/.test(name);

/** The automatic choice, then the English voices, then the rest by language. */
export function listVoices(voices: SpeechVoice[]): ListedVoice[] {
  const sortKey = ({ name, detail }: ListedVoice): string =>
    `${detail.startsWith('English') ? 0 : 1} ${detail} ${name}`;
  const listed = [...new Map(voices.map((voice) => [voice.id, voice])).values()]
    .map(({ id, name, language }) => ({ id, name, detail: languageName(language) }))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map((voice, index) => (isCode(voice.name) ? { ...voice, name: `Voice ${index + 1}` } : voice));
  return [AUTOMATIC, ...listed];
}

/** A saved voice that the device no longer has speaks as the automatic one does. */
export function chosenVoice(listed: ListedVoice[], voiceId: string | null): ListedVoice {
  return listed.find(({ id }) => id === voiceId) ?? AUTOMATIC;
}

export function findVoices(listed: ListedVoice[], typed: string): ListedVoice[] {
  const words = splitWords(typed);
  return listed.filter(({ name, detail }) => {
    const described = splitWords(`${name} ${detail}`);
    return words.every((word) => described.some((other) => other.startsWith(word)));
  });
}
