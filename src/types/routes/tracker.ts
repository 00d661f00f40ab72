export type TrackerRoutes = {
  Tracker: undefined;
};
