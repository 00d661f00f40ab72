import chimeAsset from '@assets/generated/chime.wav';

import type { Device, PlaybackEvents } from '@/services/device/Device';
import type { Settings } from '@/types/family';
import type { Word } from '@/types/talk';

import { isSameSound, soundOf, takeNext, type QueuedSound } from './sounds';
import { gainFor } from './volume';

/** A player reports twice a second while it plays, so this much silence means that it is stuck. */
const PLAYER_PATIENCE_MS = 2000;
const SPEECH_PATIENCE_MS = 3000;
const SPEECH_MS_PER_CHARACTER = 150;

export interface Voice {
  /** Says a word now, or after whatever is being said. */
  say(word: Word): void;
  /** Says these words in place of whatever is being said. */
  sayAll(words: readonly Word[]): void;
  /** As `sayAll`, but plays the word's clip in either voice mode, for the editors. */
  preview(word: Word): void;
  chime(): void;
  silence(): void;
}

interface Playing {
  sound: QueuedSound;
  started: boolean;
  watchdog?: ReturnType<typeof setTimeout>;
}

/** The one owner of all sound: speech, clips and the chime play in turn, and never overlap. */
export function createVoice(
  device: Pick<Device, 'speech' | 'sound' | 'files'>,
  settings: () => Settings,
  onFault: (area: 'speech' | 'clip') => void,
): Voice {
  let waiting: QueuedSound[] = [];
  let playing: Playing | null = null;

  function cutOff({ sound, watchdog }: Playing): void {
    clearTimeout(watchdog);
    try {
      (sound.kind === 'speech' ? device.speech : device.sound).stop();
    } catch {
      // An engine that cannot even stop must not hold up the words behind it.
    }
  }

  function finish(turn: Playing, outcome: 'ended' | 'failed' | 'stuck'): void {
    if (playing !== turn) return;
    playing = null;
    clearTimeout(turn.watchdog);
    if (outcome === 'stuck') cutOff(turn);
    const { sound } = turn;
    const unheard = outcome === 'failed' || (outcome === 'stuck' && !turn.started);
    if (unheard && sound.kind === 'clip') waiting.unshift({ kind: 'speech', text: sound.text });
    playNext();
    if (unheard) onFault(sound.kind === 'speech' ? 'speech' : 'clip');
  }

  function patienceFor(sound: QueuedSound): number {
    if (sound.kind !== 'speech') return PLAYER_PATIENCE_MS;
    return (
      SPEECH_PATIENCE_MS + (sound.text.length * SPEECH_MS_PER_CHARACTER) / settings().speechRate
    );
  }

  // Speech starts before the first await, and so inside the handler of the tap.
  async function start(turn: Playing, events: PlaybackEvents): Promise<void> {
    const { sound } = turn;
    const { volumeCap, speechRate, voiceId } = settings();
    const volume = gainFor(volumeCap, volumeCap < 100 ? device.sound.systemVolume() : null);
    if (sound.kind === 'speech') {
      device.speech.speak(sound.text, { rate: speechRate, volume, voiceId }, events);
      return;
    }
    const source = sound.kind === 'clip' ? await device.files.uri(sound.path) : chimeAsset;
    if (playing === turn) device.sound.play(source, volume, events);
  }

  function playNext(): void {
    if (playing) return;
    const [sound, rest] = takeNext(waiting);
    if (!sound) return;
    waiting = rest;
    const turn: Playing = { sound, started: false };
    playing = turn;

    const watch = (): void => {
      clearTimeout(turn.watchdog);
      turn.watchdog = setTimeout(() => finish(turn, 'stuck'), patienceFor(sound));
    };
    const onError = (): void => finish(turn, 'failed');
    watch();
    start(turn, {
      onStart() {
        turn.started = true;
        if (playing === turn) watch();
      },
      onEnd: () => finish(turn, 'ended'),
      onError,
    }).catch(onError);
  }

  function enqueue(sound: QueuedSound): void {
    if (!waiting.some((other) => isSameSound(other, sound))) waiting.push(sound);
    playNext();
  }

  function startOver(sounds: QueuedSound[]): void {
    const interrupted = playing;
    playing = null;
    if (interrupted) cutOff(interrupted);
    waiting = sounds;
    playNext();
  }

  return {
    say: (word) => enqueue(soundOf(word, settings().voiceMode)),
    sayAll: (words) => startOver(words.map((word) => soundOf(word, settings().voiceMode))),
    preview: (word) => startOver([soundOf(word, 'recorded')]),
    chime: () => enqueue({ kind: 'chime' }),
    silence: () => startOver([]),
  };
}
