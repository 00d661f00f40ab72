import { useState } from 'react';

import { explainTransferFailure } from '@/services/transfer/explain';
import { Cancelled, createJob, type Job, type JobProgress } from '@/services/transfer/job';

import { useBurrow } from './useBurrow';
import { useOnLeaving } from './useOnLeaving';

export interface Running extends JobProgress {
  title: string;
  cancel(): void;
}

export interface Transfer {
  running: Running | null;
  /** Why the last run failed, in words for the parent. */
  problem: string | null;
  /** Gives undefined where the work failed or was cancelled. Leaving the screen cancels it. */
  run<T>(title: string, work: (job: Job) => Promise<T>): Promise<T | undefined>;
  fail(error: unknown): undefined;
}

/** Runs the long steps of an import, a backup or a restore. `outcome` opens a failure's message. */
export function useTransfer(area: 'import' | 'backup', outcome: string): Transfer {
  const { device, unlockWatch, noteFault } = useBurrow();
  const [running, setRunning] = useState<Running | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const onLeaving = useOnLeaving();

  function fail(error: unknown): undefined {
    if (error instanceof Cancelled) return;
    setProblem(explainTransferFailure(error, outcome));
    noteFault(area, error);
  }

  async function run<T>(title: string, work: (job: Job) => Promise<T>): Promise<T | undefined> {
    const stopper = new AbortController();
    const cancel = (): void => stopper.abort();
    const show = (progress: JobProgress): void => setRunning({ ...progress, title, cancel });
    // On a screen already left the work still starts, so that it clears up what it was handed.
    onLeaving(cancel);
    setProblem(null);
    show({ fraction: 0, canCancel: true });
    // A phone that dozes off would lock the app, and so cancel the work.
    const letSleep = device.system.keepAwake(area);
    try {
      return await unlockWatch.whileBusy(() => work(createJob(stopper.signal, show)));
    } catch (error) {
      return fail(error);
    } finally {
      letSleep();
      setRunning(null);
    }
  }

  return { running, problem, run, fail };
}
