import { explainSaveFailure, Refusal } from '@/services/records/saveFailure';
import { RecordUnavailable } from '@/services/records/troubles';

/** `outcome` says what did not happen, for a failure that brings no words of its own. */
export function explainTransferFailure(error: unknown, outcome: string): string {
  if (error instanceof Refusal || error instanceof RecordUnavailable)
    return explainSaveFailure(error);
  return `${outcome} The storage may be full. Free some space and try again.`;
}
