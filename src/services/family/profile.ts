import { z } from 'zod';

import { newId } from '@/services/ids';
import type { Edit } from '@/services/records/transaction';
import { routineRecord } from '@/services/routine/records';
import { boardsRecord, tilesRecord } from '@/services/talk/records';
import { lineOfText } from '@/services/text';

import { profileRecord } from './records';
import { sampleBoard, sampleRoutine } from './samples';

export const profileForm = z.object({
  name: lineOfText(40, 'Type your child’s name.'),
  photoPath: z.string().nullable(),
});

export type ProfileValues = z.infer<typeof profileForm>;

export function saveProfile({ name, photoPath }: ProfileValues): Edit {
  return (transaction) =>
    transaction.update(profileRecord, (profile) => ({
      id: newId(),
      createdAt: new Date().toISOString(),
      ...profile,
      name,
      photoPath: transaction.claim(photoPath),
    }));
}

/** Ends first run. The profile and the samples are one commit, so they are seeded just once. */
export function welcomeChild(child: ProfileValues, withSamples: boolean): Edit {
  return async (transaction) => {
    await saveProfile(child)(transaction);
    if (!withSamples || (await transaction.read(boardsRecord)).length > 0) return;
    const { board, tiles } = sampleBoard();
    await transaction.write(boardsRecord, [board]);
    await transaction.write(tilesRecord(board.id), tiles);
    await transaction.update(routineRecord, (routine) =>
      routine.steps.length > 0 ? routine : sampleRoutine(),
    );
  };
}
