import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PickedDocument } from '@/services/device/Device';
import type { Job } from '@/services/transfer/job';

import { useBurrow } from './useBurrow';
import { useOneAtATime } from './useOneAtATime';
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
  const [found, setFound] = useState<T>();
  const visit = useRef<{ isOver: boolean; letGo?(): Promise<void> }>({ isOver: false });

  const [choose] = useOneAtATime(async () => {
    const file = await outing(() => documents.pick()).catch(transfer.fail);
    if (!file) return;
    const { current } = visit;
    void current.letGo?.();
    current.letGo = undefined;
    setFound(undefined);

    const result = await transfer.run(title, (job) => read(file, job));
    async function letGo(): Promise<void> {
      await Promise.allSettled([file?.close(), result && release?.(result)]);
    }
    if (!result || current.isOver) return letGo();
    current.letGo = letGo;
    setFound(result);
  });

  const chooseOnArrival = useEffectEvent(() => choose());
  useEffect(() => {
    const { current } = visit;
    current.isOver = false;
    chooseOnArrival();
    return () => {
      current.isOver = true;
      void current.letGo?.();
    };
  }, []);

  return { found, choose };
}
