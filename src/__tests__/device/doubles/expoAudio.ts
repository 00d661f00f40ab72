import type { AudioMode, AudioPlayerOptions } from 'expo-audio';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isAndroid } from './app';

const atLaunch = () => ({
  mode: {} as Partial<AudioMode>,
  sessionDropped: false,
  silentSwitch: false,
  microphoneFails: false,
  losesReports: false,
  /** The players that the native module holds. */
  players: new Set<Player>(),
  recorder: undefined as unknown as Recorder,
});

export const audio = atLaunch();
beforeEach(() => void Object.assign(audio, atLaunch()));

/** How speech or a clip would sound now. */
export function loudness() {
  if (isAndroid) return 'full';
  if (audio.sessionDropped || (audio.silentSwitch && !audio.mode.playsInSilentMode)) return 'mute';
  return audio.mode.allowsRecording ? 'quiet' : 'full';
}

class SharedObject {
  released = false;
  private listeners = new Set<(status: object) => void>();

  addListener(_event: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emit(status: object) {
    if (!this.released) [...this.listeners].forEach((listener) => listener(status));
  }
  release() {
    this.released = true;
  }
  protected reach() {
    if (this.released) throw new Error('The shared object was released');
  }
}

class Player extends SharedObject {
  volume = 1;
  playing = false;

  constructor(
    readonly source: string | number,
    private options: AudioPlayerOptions = {},
  ) {
    super();
    audio.players.add(this);
  }
  play() {
    this.playing = !String(this.source).includes('damaged');
    setTimeout(() => this.emit(this.playing ? { playing: true } : { error: 'Cannot decode' }));
  }
  pause() {
    this.reach();
    this.playing = false;
    audio.sessionDropped = !this.options.keepAudioSessionActive;
  }
  reachEnd() {
    this.pause();
    this.emit({ didJustFinish: true });
  }
  remove() {
    this.reach();
    audio.players.delete(this);
  }
  release() {
    if (!isAndroid) this.remove();
    super.release();
  }
}

class Recorder extends SharedObject {
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private files = 0;
  private startedAt = 0;
  private limit?: ReturnType<typeof setTimeout>;

  constructor() {
    super();
    audio.recorder = this;
    AppState.addEventListener('change', (app) => {
      if (app === 'background') this.interrupt();
      if (app === 'active' && this.state === 'paused') this.state = 'recording';
    });
  }
  async prepareToRecordAsync(options?: object) {
    this.reach();
    if (audio.microphoneFails) throw new Error('Failed to prepare');
    if (isAndroid && this.state !== 'idle') throw new Error('Already prepared');
    if (isAndroid || options) this.files += 1;
    this.state = 'prepared';
  }
  record({ forDuration }: { forDuration?: number }) {
    this.reach();
    this.state = 'recording';
    this.startedAt = Date.now();
    if (forDuration) this.limit = setTimeout(() => this.stop(), forDuration * 1000);
  }
  interrupt() {
    if (this.state === 'recording') this.state = 'paused';
    if (!isAndroid) clearTimeout(this.limit);
  }
  stop() {
    this.reach();
    if (isAndroid || this.state === 'recording' || this.state === 'paused') {
      // Android's recorder fails if it is stopped before any sound has reached it.
      const hasError = isAndroid && (this.state === 'prepared' || Date.now() === this.startedAt);
      const url = hasError ? null : `file:///cache/recording-${this.files}.m4a`;
      clearTimeout(this.limit);
      this.state = 'idle';
      if (!audio.losesReports) setTimeout(() => this.emit({ isFinished: true, hasError, url }));
    }
    return Promise.resolve();
  }
  release() {
    clearTimeout(this.limit);
    this.state = 'idle';
    super.release();
  }
}

export const expoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: async () => ({ granted: !audio.microphoneFails }),
  setAudioModeAsync: async (mode: Partial<AudioMode>) => void (audio.mode = mode),
  createAudioPlayer: (source: string, options?: AudioPlayerOptions) => new Player(source, options),
  useAudioRecorder() {
    const [recorder] = useState(() => new Recorder());
    useEffect(() => () => recorder.release(), [recorder]);
    return recorder;
  },
};
