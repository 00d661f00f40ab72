import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useMemo } from 'react';

import type { Microphone, Recorder } from '../Device';
import { driveRecorder } from './recorder';

function useRecorder(): Recorder {
  const native = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const recorder = useMemo(() => driveRecorder(native, RecordingPresets.HIGH_QUALITY), [native]);
  useEffect(() => recorder.abandon, [recorder]);
  return recorder;
}

export const microphone: Microphone = {
  askPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
