export type CalmRoutes = {
  CalmDown: undefined;
};
