import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { useEffect, useMemo } from 'react';

import type { Microphone, Recorder } from '../Device';
import { setAudioMode } from './audioMode';

function untilFinished(recorder: AudioRecorder): Promise<string> {
  return new Promise((resolve, reject) => {
    const updates = recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished && !status.hasError) return;
      updates.remove();
      const uri = status.url ?? recorder.uri;
      if (uri && !status.hasError) resolve(uri);
      else reject(new Error(status.error ?? 'The recorder made no file'));
    });
  });
}

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  // A recorder that is released mid-recording never reports, and would leave the app quiet.
  useEffect(() => () => void setAudioMode('playing').catch(() => {}), []);

  return useMemo(
    () => ({
      async record(maxSeconds, onStart) {
        try {
          await setAudioMode('recording');
          await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
          const finished = untilFinished(recorder);
          recorder.record({ forDuration: maxSeconds });
          onStart();
          return await finished;
        } finally {
          await setAudioMode('playing');
        }
      },
      stop: () => void recorder.stop().catch(() => {}),
    }),
    [recorder],
  );
}

export const microphone: Microphone = {
  askPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
