import type { CheckInPlace } from '../tracker';

export type TrackerRoutes = {
  Tracker: undefined;
  /** A new check-in, unless given one to edit. */
  CheckIn: CheckInPlace | undefined;
  CheckInSearch: undefined;
  TrackerCharts: undefined;
  TrackerPatterns: undefined;
};
