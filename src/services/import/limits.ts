import { Refusal } from '@/services/records/saveFailure';
import { MAX_COLUMNS, MAX_SLOTS } from '@/services/talk/records';
import { MB } from '@/services/transfer/bytes';

const SMALLER_SET = 'Export fewer boards at a time.';
const SMALLER_BOARD = 'Make it smaller in the other app and export it again.';

const LIMITS = {
  fileBytes: [250 * MB, `This file is larger than the 250 MB that can be imported. ${SMALLER_SET}`],
  unpackedBytes: [
    500 * MB,
    `This file unpacks to more than the 500 MB that can be imported. ${SMALLER_SET}`,
  ],
  partBytes: [50 * MB, `One board, picture or sound in this file is over 50 MB. ${SMALLER_BOARD}`],
  boards: [500, `This file has more than the 500 boards that can be imported. ${SMALLER_SET}`],
  buttons: [50_000, `This file has more than 50,000 buttons. ${SMALLER_SET}`],
  columns: [
    MAX_COLUMNS,
    `A board in this file is over ${MAX_COLUMNS} buttons wide. ${SMALLER_BOARD}`,
  ],
  slots: [MAX_SLOTS, `A board in this file has over ${MAX_SLOTS} places. ${SMALLER_BOARD}`],
  // It keeps a board's record under the 2 MB that Android can read.
  lettersOnBoard: [300_000, `A board in this file holds too much text. ${SMALLER_BOARD}`],
} as const;

export function holdTo(limit: keyof typeof LIMITS, amount: number): void {
  const [most, message] = LIMITS[limit];
  if (amount > most) throw new Refusal(message);
}
