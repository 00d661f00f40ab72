export type RoutineRoutes = {
  RoutineEditor: undefined;
};
