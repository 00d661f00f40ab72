import { useEffect, useEffectEvent, useState } from 'react';

import type { PickedDocument } from '@/services/device/Device';
import type { Job } from '@/services/transfer/job';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
import { useOnLeaving } from './useOnLeaving';
import { useOuting } from './useOuting';
import type { Transfer } from './useTransfer';

interface Reading<T> {
  title: string;
  read(file: PickedDocument, job: Job): Promise<T>;
  release?(found: T): Promise<void>;
}

/**
 * Opens the file picker on arrival, and again on `choose`, and reads what is picked. The file and
 * what was found in it are let go when another is picked or the screen is left.
 */
export function usePickedFile<T>(
  transfer: Transfer,
  { title, read, release }: Reading<T>,
): { found: T | undefined; choose(): void } {
  const { documents } = useBurrow().device;
  const outing = useOuting();
  const onLeaving = useOnLeaving();
  const [held, setHeld] = useState<{ found: T; letGo(): void }>();

  const [choose] = useOneAtATime(async () => {
    const file = await outing(() => documents.pick()).catch(transfer.fail);
    if (!file) return;
    held?.letGo();
    setHeld(undefined);
    onLeaving(null);

    const found = await transfer.run(title, (job) => read(file, job));
    const letGo = (): void => void Promise.allSettled([file.close(), found && release?.(found)]);
    if (!found) return letGo();
    setHeld({ found, letGo });
    onLeaving(letGo);
  });

  const chooseOnArrival = useEffectEvent(() => choose());
  useEffect(() => chooseOnArrival(), []);

  return { found: held?.found, choose };
}
