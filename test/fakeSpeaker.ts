import type { PlaybackEvents, Sound, Speech, SpeechStyle } from '@/services/device/Device';

const SOUND_MS = 400;

export interface Heard extends Partial<SpeechStyle> {
  /** The spoken text, "clip:<the file's text>" or "chime". */
  what: string;
  volume: number;
  fate: 'playing' | 'whole' | 'cut off';
  overlapped: boolean;
}

/** Speech and a player that take `SOUND_MS` for anything, and note what a listener would hear. */
export function createFakeSpeaker(fileAt: (uri: string) => string | Uint8Array | undefined) {
  const speaker = {
    log: [] as Heard[],
    /** Speech callbacks are not guaranteed on a phone. */
    callsBack: true,
    prepared: false,
    systemVolume: null as number | null,
    voices: [
      { id: 'en-gb-a', name: 'Fern', language: 'en-GB' },
      { id: 'en-us-b', name: 'Reed', language: 'en-US' },
    ],
  };

  function channel() {
    let stop = () => {};
    return {
      stop: () => stop(),
      play(details: Omit<Heard, 'fate' | 'overlapped'>, events: PlaybackEvents) {
        const overlapped = speaker.log.at(-1)?.fate === 'playing';
        const heard: Heard = { ...details, fate: 'playing', overlapped };
        speaker.log.push(heard);
        const end = (fate: Heard['fate']) => {
          if (heard.fate !== 'playing') return;
          heard.fate = fate;
          if (speaker.callsBack) setTimeout(events.onEnd, 0);
        };
        if (speaker.callsBack) setTimeout(events.onStart, 0);
        setTimeout(() => end('whole'), SOUND_MS);
        stop = () => end('cut off');
      },
    };
  }

  const engine = channel();
  const player = channel();

  const speech: Speech = {
    speak: (what, style, events) => engine.play({ what, ...style }, events),
    stop: engine.stop,
    voices: async () => speaker.voices,
  };

  const sound: Sound = {
    prepare: async () => void (speaker.prepared = true),
    play(source, volume, events) {
      if (typeof source !== 'string') return player.play({ what: 'chime', volume }, events);
      const content = fileAt(source);
      if (!content?.length) setTimeout(events.onError, 0);
      else player.play({ what: `clip:${Buffer.from(content)}`, volume }, events);
    },
    stop: player.stop,
    systemVolume: () => speaker.systemVolume,
  };

  return { speaker, speech, sound };
}
