import type { AudioRecorder, RecordingOptions } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { Recorder } from '../Device';
import { setAudioMode } from './audioMode';

/** Lets the system's own time limit go first. */
const LIMIT_GRACE_MS = 200;
const REPORT_WAIT_MS = 3000;

interface DrivenRecorder extends Recorder {
  /** For a recorder that has been released, which will never report. */
  abandon(): void;
}

/** Sees that every recording comes to an end, and that the app is as loud afterwards as before. */
export function driveRecorder(native: AudioRecorder, options: RecordingOptions): DrivenRecorder {
  let phase: 'idle' | 'preparing' | 'calledOff' | 'recording' | 'ending' = 'idle';
  let fail: (error: Error) => void = () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Outside a recording, iOS ignores a stop and Android reports the previous file again.
  async function stop(): Promise<void> {
    if (phase === 'preparing') phase = 'calledOff';
    if (phase !== 'recording') return;
    phase = 'ending';
    clearTimeout(timer);
    timer = setTimeout(() => fail(new Error('The recorder did not report')), REPORT_WAIT_MS);
    await native.stop();
  }
  const askToStop = (): void => void stop().catch(fail);

  async function capture(maxSeconds: number, onStart: () => void): Promise<string> {
    const calledOff = phase === 'calledOff';
    let reports: { remove(): void } | undefined;
    try {
      return await new Promise((resolve, reject) => {
        fail = reject;
        reports = native.addListener('recordingStatusUpdate', (status) => {
          if (!status.isFinished) return;
          if (status.url && !status.hasError && !calledOff) resolve(status.url);
          else reject(new Error(status.error ?? 'Nothing was recorded'));
        });
        // In a browser, expo-audio's limit outlives a stop and then throws.
        native.record({ forDuration: Platform.select({ native: maxSeconds }) });
        phase = 'recording';
        timer = setTimeout(askToStop, maxSeconds * 1000 + LIMIT_GRACE_MS);
        // A prepared recorder lets go of the microphone only by starting and stopping.
        if (calledOff) askToStop();
        else onStart();
      });
    } finally {
      phase = 'ending';
      clearTimeout(timer);
      reports?.remove();
    }
  }

  return {
    async record(maxSeconds, onStart) {
      if (phase !== 'idle') throw new Error('Already recording');
      phase = 'preparing';
      // In the background both systems only pause, and iOS resumes without the time limit.
      const leaving = AppState.addEventListener('change', (state) => {
        if (state !== 'active') askToStop();
      });
      try {
        await setAudioMode('recording');
        // Without the options, iOS records over its previous file.
        await native.prepareToRecordAsync(options);
        return await capture(maxSeconds, onStart);
      } finally {
        phase = 'idle';
        leaving.remove();
        await setAudioMode('playing');
      }
    },
    stop: askToStop,
    abandon() {
      askToStop();
      fail(new Error('The recording was abandoned'));
    },
  };
}
