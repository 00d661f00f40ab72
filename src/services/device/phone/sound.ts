import { createAudioPlayer } from 'expo-audio';

import type { Sound } from '../Device';
import { setAudioMode } from './audioMode';
import { nativeExtras } from './nativeExtras';

let releasePlayer: (() => void) | null = null;

function stop(): void {
  const release = releasePlayer;
  releasePlayer = null;
  release?.();
}

export const sound: Sound = {
  prepare: () => setAudioMode('playing'),
  play(source, volume, events) {
    stop();
    // Without this, the end of a clip cuts off the speech that follows it on iOS.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error || status.didJustFinish) stop();
      if (status.error) events.onError();
      else if (status.didJustFinish) events.onEnd();
      else if (status.playing) events.onStart();
    });
    releasePlayer = () => {
      updates.remove();
      player.pause();
      // Android keeps hold of a released player unless it is removed first.
      player.remove();
      player.release();
    };
    player.volume = volume;
    player.play();
  },
  stop,
  systemVolume: () => nativeExtras?.systemVolume() ?? null,
};
