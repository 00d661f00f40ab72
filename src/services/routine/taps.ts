/** Children tap twice. A second tap this soon after the first is part of it. */
export const DOUBLE_TAP_MS = 400;

/** The cards hold still this long after a tick, so that a second tap cannot tick the next step. */
export const SETTLE_MS = 900;
