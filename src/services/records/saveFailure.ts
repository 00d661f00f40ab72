import { RecordUnavailable } from './troubles';

/** Thrown by an edit that declines, with a message written for the parent. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** Tells the parent why something was not saved, and what to do about it. */
export function explainSaveFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof RecordUnavailable)) {
    return 'That was not saved. The storage on this device may be full. Free some space and try again.';
  }
  return error.trouble === 'newer'
    ? 'That was not saved. This was made with a newer Dayburrow. Update the app to change it.'
    : 'That was not saved, because what is already there could not be read. Close Dayburrow, open it and try again.';
}
