/** How long work may hold the thread before the screen gets a turn. */
const TURN_MS = 30;
/** Each report renders the screen, so progress is reported only once it has moved this far. */
const LEAST_PROGRESS = 0.02;

export class Cancelled extends Error {
  override name = 'Cancelled';
}

/** What an import, a backup or a restore uses to show its progress and to be stopped. */
export interface Job {
  /** Called between pieces of work, perhaps with the fraction done. Throws once cancelled. */
  breathe(fraction?: number): Promise<void>;
  /** Called before the step that makes the change. It is the last chance to cancel. */
  enterLastStep(): Promise<void>;
}

export interface JobProgress {
  fraction: number;
  canCancel: boolean;
}

export function createJob(signal?: AbortSignal, onProgress?: (progress: JobProgress) => void): Job {
  let turnBegan = Date.now();
  let done = 0;
  let reported = 0;

  function stopIfCancelled(): void {
    if (signal?.aborted) throw new Cancelled();
  }

  function report(fraction: number): void {
    if (Math.abs(fraction - reported) < LEAST_PROGRESS) return;
    reported = fraction;
    onProgress?.({ fraction, canCancel: true });
  }

  return {
    async breathe(fraction = done) {
      done = fraction;
      // A phone's file calls finish at once, so awaiting them alone would never let a tap in.
      if (Math.abs(Date.now() - turnBegan) >= TURN_MS) {
        report(fraction);
        await new Promise((resolve) => setTimeout(resolve, 0));
        turnBegan = Date.now();
      }
      stopIfCancelled();
    },
    async enterLastStep() {
      stopIfCancelled();
      onProgress?.({ fraction: 1, canCancel: false });
    },
  };
}

const PIECE_BYTES = 128 * 1024;

/** Hands bytes over a piece at a time, so that a large file never freezes the screen. */
export async function inPieces(
  bytes: Uint8Array,
  job: Job,
  take: (piece: Uint8Array) => unknown,
): Promise<void> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    take(bytes.subarray(at, at + PIECE_BYTES));
    await job.breathe();
  }
}
