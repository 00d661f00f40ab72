import { setAudioModeAsync } from 'expo-audio';

/** iOS replaces the whole mode on each call, and plays quietly while recording is allowed. */
export function setAudioMode(use: 'playing' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: use === 'recording',
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
