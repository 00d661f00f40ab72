declare global {
  interface WindowEventMap {
    spoken: CustomEvent<string>;
  }
}

interface Utterance {
  text: string;
  onstart?(event: object): void;
  onend?(event: object): void;
}

/** Runs in the page. Headless Chromium has no voice, so this one fires a "spoken" event instead. */
export function giveVoice(): void {
  const voice = {
    name: 'Fern',
    voiceURI: 'Fern',
    lang: 'en-GB',
    localService: true,
    default: true,
  };
  Object.assign(window, { SpeechSynthesisUtterance: class {} });
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => [voice],
      cancel() {},
      speak(utterance: Utterance) {
        dispatchEvent(new CustomEvent('spoken', { detail: utterance.text }));
        setTimeout(() => utterance.onstart?.({}));
        setTimeout(() => utterance.onend?.({}), 50);
      },
    },
  });
}
