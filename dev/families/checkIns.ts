import type { Edit } from '@/services/records/transaction';

import type { LivedIn } from './names';

export function growCheckIns(_family: LivedIn): Edit {
  return async () => {};
}
