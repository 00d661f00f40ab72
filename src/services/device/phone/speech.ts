import { maxSpeechInputLength, speak, stop } from 'expo-speech';

import type { Speech } from '../Device';
import { listVoices, voicesToTry, whenVoiceIsKnown, type VoiceOption } from './voices';

let stops = 0;

export const speech: Speech = {
  speak(text, { rate, volume, voiceId }, { onStart, onEnd, onError }) {
    const stopsBefore = stops;

    function tryNext([option, ...others]: VoiceOption[]): void {
      if (stops !== stopsBefore) return onEnd();
      if (!option) return onError();
      // expo-speech drops the promise of a refused call, so it must be given nothing to refuse.
      speak(text.slice(0, maxSpeechInputLength), {
        ...option,
        rate,
        volume,
        onStart,
        onDone: onEnd,
        onStopped: onEnd,
        onError: () => tryNext(others),
      });
    }

    whenVoiceIsKnown(voiceId, () => tryNext(voicesToTry(voiceId)));
  },
  stop() {
    stops += 1;
    stop().catch(() => {});
  },
  voices: listVoices,
};
